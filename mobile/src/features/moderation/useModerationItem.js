import { isManager } from '@fanlight/contracts/roles';
import { useCurrentUser } from '../session/sessionSlice';
import { useModerationDecisions } from './useModerationDecisions';
import { useReportTarget } from './useReportTarget';

/**
 * A menu item for `target`, which is `{ targetType, id, hidden, author }`.
 * A manager hides or restores it. Anyone else reports it.
 */
export function useModerationItem(target) {
  const user = useCurrentUser();
  const [reportTarget] = useReportTarget(target);
  const { hideTarget, restoreTarget } = useModerationDecisions(target);
  const { targetType, hidden } = target;

  if (!isManager(user)) {
    return { label: `Report ${targetType}`, icon: 'flag-outline', tone: 'warning', onSelect: reportTarget };
  }
  return hidden
    ? { label: `Restore ${targetType}`, icon: 'eye-outline', tone: 'success', onSelect: restoreTarget }
    : { label: `Hide ${targetType}`, icon: 'eye-off-outline', tone: 'warning', onSelect: hideTarget };
}
