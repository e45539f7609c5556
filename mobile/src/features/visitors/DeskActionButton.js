import { Button } from '../../components/Button';
import { useAction } from '../../hooks/useAction';
import { useBuilding } from '../../hooks/useAppContext';
import { formatClockTime } from '../../utils/timeFormat';
import { useCheckInVisitorMutation, useUndoCheckInMutation } from './visitorApi';

function CheckInButton({ visitor, isEarly, isCompact }) {
  const { timeZone } = useBuilding();
  const [checkInVisitor] = useCheckInVisitorMutation();
  const [runCheckIn, isCheckingIn] = useAction(() => checkInVisitor(visitor.id).unwrap(), {
    successMessage: `${visitor.name} is checked in`,
    waitsForRefetch: true,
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

/** Checks in an expected `visitor`, or undoes their check-in. */
export function DeskActionButton({ visitor, isEarly, isCompact = false }) {
  if (visitor.status === 'expected') {
    return <CheckInButton visitor={visitor} isEarly={isEarly} isCompact={isCompact} />;
  }
  return <UndoCheckInButton visitor={visitor} isCompact={isCompact} />;
}
