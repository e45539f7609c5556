import { getDayRange } from '@fanlight/contracts/buildingTime';
import { canUndoCheckIn } from '@fanlight/contracts/visitors';
import { isAfter, isBefore } from 'date-fns';
import { useBuilding } from '../../hooks/useAppContext';
import { useCurrentTime } from '../../hooks/useCurrentTime';

const CLOCK_INTERVAL_MS = 10_000;

/** Returns `{ isEarly, isForLaterDay, hasAction }` for `visitor` at the current time. */
export function useDeskState(visitor) {
  const { timeZone } = useBuilding();
  const now = useCurrentTime(CLOCK_INTERVAL_MS);
  const isExpected = visitor.status === 'expected';
  const isEarly = isExpected && isAfter(visitor.windowStart, now);
  const isForLaterDay = isEarly && !isBefore(visitor.windowStart, getDayRange(now, timeZone).end);
  return { isEarly, isForLaterDay, hasAction: isExpected ? !isForLaterDay : canUndoCheckIn(visitor, now) };
}
