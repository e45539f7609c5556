import { isValidStatusTransition } from '@fanlight/contracts/requests';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { TextButton } from '../../components/TextButton';
import { useAction } from '../../hooks/useAction';
import { spacing } from '../../styles/tokens';
import { useChangeRequestStatusMutation } from './requestApi';

const ACTION_OPTIONS_BY_STATUS = {
  in_progress: { successMessage: 'Marked in progress' },
  on_hold: { successMessage: 'Request put on hold' },
  completed: {
    successMessage: 'Request completed',
    confirmation: {
      title: 'Is the work finished?',
      message: 'The resident will be told. A completed request cannot be reopened.',
      confirmLabel: 'Yes, complete it',
    },
  },
  cancelled: {
    successMessage: 'Request cancelled',
    confirmation: {
      title: 'Cancel this request?',
      message: 'Staff will not come to look at it.',
      confirmLabel: 'Yes, cancel it',
      cancelLabel: 'Keep request',
      isDestructive: true,
    },
  },
};

function useStatusChange(request, status) {
  const [changeRequestStatus] = useChangeRequestStatusMutation();
  return useAction(
    () => changeRequestStatus({ id: request.id, status }).unwrap(),
    ACTION_OPTIONS_BY_STATUS[status],
  );
}

function TransitionButton({ request, status, ...buttonProps }) {
  const [changeStatus, isChanging] = useStatusChange(request, status);
  if (!isValidStatusTransition(request.status, status)) {
    return null;
  }
  return (
    <Button isCompact isBusy={isChanging} onPress={changeStatus} style={styles.button} {...buttonProps} />
  );
}

/** The steps that staff can take on an open request. */
export function RequestStatusButtons({ request }) {
  const startProps =
    request.status === 'on_hold' ? { label: 'Resume', variant: 'tinted' } : { label: 'Start work' };
  return (
    <View style={styles.buttons}>
      <TransitionButton request={request} status="in_progress" icon="play-outline" {...startProps} />
      <TransitionButton
        request={request}
        status="on_hold"
        icon="pause"
        label="Put on hold"
        variant="tinted"
      />
      <TransitionButton request={request} status="completed" icon="check" label="Complete" />
    </View>
  );
}

export function CancelRequestButton({ request }) {
  const [cancelRequest, isCancelling] = useStatusChange(request, 'cancelled');
  return <TextButton label="Cancel request" tone="danger" disabled={isCancelling} onPress={cancelRequest} />;
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
