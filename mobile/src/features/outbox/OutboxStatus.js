import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Caption } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { TextButton } from '../../components/TextButton';
import { useAction } from '../../hooks/useAction';
import { colors, spacing, tones } from '../../styles/tokens';
import { deleteOutboxItem, retryOutboxItem } from './outboxThunks';

function StatusLine({ icon, color, text }) {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={14} color={color} style={styles.icon} />
      <Caption color={color} style={styles.text}>
        {text}
      </Caption>
    </View>
  );
}

function FailureStatus({ item }) {
  const dispatch = useDispatch();
  const [retryItem] = useAction(() => dispatch(retryOutboxItem(item.id)));
  const [deleteItem] = useAction(() => dispatch(deleteOutboxItem(item.id)), {
    confirmation: {
      title: `Delete this ${item.type}?`,
      message: 'It was not sent, and will be removed from this phone.',
      confirmLabel: 'Yes, delete it',
      cancelLabel: 'Keep it',
      isDestructive: true,
    },
  });

  return (
    <View>
      <StatusLine icon="alert-circle-outline" color={tones.danger.text} text={item.errorMessage} />
      <View style={styles.actions}>
        <TextButton label="Delete" tone="neutral" onPress={deleteItem} />
        <TextButton label="Retry" onPress={retryItem} />
      </View>
    </View>
  );
}

/** The send state of an outbox item: Pending, or why it failed with Retry and Delete. */
export function OutboxStatus({ item }) {
  if (item.state === 'failed') {
    return <FailureStatus key={item.id} item={item} />;
  }
  return <StatusLine icon="clock-outline" color={colors.secondaryText} text="Pending" />;
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.xs },
  icon: { marginTop: 2 },
  text: { flexShrink: 1 },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.lg },
});
