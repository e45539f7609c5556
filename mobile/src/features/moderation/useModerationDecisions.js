import { useAction } from '../../hooks/useAction';
import { useModerateTargetMutation } from './moderationApi';

/** A manager's actions on a post or listing. */
export function useModerationDecisions({ targetType, id, hidden, author }) {
  const [moderateTarget] = useModerateTargetMutation();
  const sendDecision = (decision) => moderateTarget({ targetType, id, decision }).unwrap();

  const [hideTarget] = useAction(() => sendDecision('hide'), {
    successMessage: 'Hidden from neighbors',
    confirmation: {
      title: `Hide this ${targetType}?`,
      message: `${author.name} will see that it is under review. You can restore or remove it in Reports.`,
      confirmLabel: 'Yes, hide it',
    },
  });
  const [restoreTarget, isRestoring] = useAction(() => sendDecision('restore'), {
    successMessage: hidden ? 'Visible to neighbors again' : 'Reports dismissed',
  });
  const [removeTarget, isRemoving] = useAction(() => sendDecision('remove'), {
    successMessage: `The ${targetType} was removed`,
    confirmation: {
      title: `Remove this ${targetType}?`,
      message: `We will tell ${author.name} that management took it down. This cannot be undone.`,
      confirmLabel: `Remove ${targetType}`,
      isDestructive: true,
    },
  });

  return { hideTarget, restoreTarget, isRestoring, removeTarget, isRemoving };
}
