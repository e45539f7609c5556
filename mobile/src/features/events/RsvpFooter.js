import { Button } from '../../components/Button';
import { ActionSummary } from '../../components/layout/ActionSummary';
import { useBuilding } from '../../hooks/useAppContext';
import { formatDayAndTime } from '../../utils/timeFormat';
import { formatAvailability, getRsvpState } from './eventLabels';
import { RsvpButton, WithdrawRsvpButton } from './RsvpButtons';

export function RsvpFooter({ event }) {
  const { timeZone } = useBuilding();
  const rsvpState = getRsvpState(event);
  return (
    <ActionSummary
      title={event.isAttending ? 'You’re going' : formatAvailability(event)}
      caption={formatDayAndTime(event.start, timeZone)}
    >
      {rsvpState === 'open' && <RsvpButton event={event} />}
      {rsvpState === 'attending' && <WithdrawRsvpButton event={event} />}
      {rsvpState === 'full' && <Button label="Event full" disabled />}
    </ActionSummary>
  );
}
