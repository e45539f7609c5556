import { canUndoCheckIn } from '@fanlight/contracts/visitors';
import { isAfter } from 'date-fns';
import { Button } from '../../components/Button';
import { useAction } from '../../hooks/useAction';
import { useBuilding } from '../../hooks/useAppContext';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { formatClockTime } from '../../utils/timeFormat';
import { useCheckInVisitorMutation, useUndoCheckInMutation } from './visitorApi';

const CLOCK_INTERVAL_MS = 10_000;

function CheckInButton({ visitor, isEarly, isCompact }) {
  const { timeZone } = useBuilding();
  const [checkInVisitor] = useCheckInVisitorMutation();
  const [runCheckIn, isCheckingIn] = useAction(() => checkInVisitor(visitor.id).unwrap(), {
    successMessage: `${visitor.name} is checked in`,
    confirmation: isEarly && {
      title: 'Check in early?',
      message: `${visitor.name} is not expected until ${formatClockTime(visitor.windowStart, timeZone)}.`,
      confirmLabel: 'Check in now',
    },
  });
  return (
    <Button
      label="Check in"
      aria-label={`Check in ${visitor.name}`}
      variant={isEarly && isCompact ? 'tinted' : 'primary'}
      isCompact={isCompact}
      isBusy={isCheckingIn}
      onPress={runCheckIn}
    />
  );
}

function UndoCheckInButton({ visitor, isCompact }) {
  const [undoCheckIn] = useUndoCheckInMutation();
  const [runUndo, isUndoing] = useAction(() => undoCheckIn(visitor.id).unwrap(), {
    successMessage: 'Check-in undone',
    confirmation: {
      title: 'Undo this check-in?',
      message: `We will tell the resident that ${visitor.name} has not arrived.`,
      confirmLabel: 'Undo check-in',
    },
  });
  return (
    <Button
      label={isCompact ? 'Undo' : 'Undo check-in'}
      aria-label={`Undo check-in of ${visitor.name}`}
      variant="tinted"
      isCompact={isCompact}
      isBusy={isUndoing}
      onPress={runUndo}
    />
  );
}

/** Returns `{ button, isEarly }`. `button` is the desk's action on `visitor` right now, or null when it has none. */
export function useDeskAction(visitor, { isCompact = false } = {}) {
  const now = useCurrentTime(CLOCK_INTERVAL_MS);
  if (visitor?.status === 'expected') {
    const isEarly = isAfter(visitor.windowStart, now);
    return {
      isEarly,
      button: <CheckInButton key={visitor.id} visitor={visitor} isEarly={isEarly} isCompact={isCompact} />,
    };
  }
  if (visitor && canUndoCheckIn(visitor, now)) {
    return {
      isEarly: false,
      button: <UndoCheckInButton key={visitor.id} visitor={visitor} isCompact={isCompact} />,
    };
  }
  return { isEarly: false, button: null };
}
