import { isManager } from '@fanlight/contracts/roles';
import { Notice } from '../../components/Notice';
import { useAction } from '../../hooks/useAction';
import { useBuilding } from '../../hooks/useAppContext';
import { joinDetails } from '../../utils/textFormat';
import { formatDayAndTimeRange } from '../../utils/timeFormat';
import { useCurrentUser } from '../session/sessionSlice';
import { useDeleteClosureMutation } from './amenityApi';

export function ClosureNotice({ closure }) {
  const user = useCurrentUser();
  const { timeZone } = useBuilding();
  const [deleteClosure] = useDeleteClosureMutation();
  const [reopenPeriod] = useAction(() => deleteClosure(closure.id).unwrap(), {
    successMessage: 'Open for booking again',
    confirmation: {
      title: 'Reopen these times?',
      message: 'Residents can book them again. Cancelled bookings stay cancelled.',
      confirmLabel: 'Yes, reopen',
    },
  });
  return (
    <Notice
      tone="warning"
      icon="calendar-lock-outline"
      message={joinDetails(
        `Closed: ${formatDayAndTimeRange(closure.start, closure.end, timeZone)}`,
        closure.reason,
      )}
      action={isManager(user) && { label: 'Reopen', onPress: reopenPeriod }}
    />
  );
}
