import { Button } from '../../components/Button';
import { useAction } from '../../hooks/useAction';
import { useSetRsvpMutation } from './eventApi';

export function RsvpButton({ event, ...buttonProps }) {
  const [setRsvp] = useSetRsvpMutation();
  const [sendRsvp, isSending] = useAction(() => setRsvp({ eventId: event.id, isAttending: true }).unwrap(), {
    successMessage: 'See you there!',
  });
  return (
    <Button
      label="RSVP"
      aria-label={`RSVP to ${event.title}`}
      isBusy={isSending}
      onPress={sendRsvp}
      {...buttonProps}
    />
  );
}

export function WithdrawRsvpButton({ event, ...buttonProps }) {
  const [setRsvp] = useSetRsvpMutation();
  const [withdrawRsvp, isWithdrawing] = useAction(
    () => setRsvp({ eventId: event.id, isAttending: false }).unwrap(),
    {
      successMessage: 'RSVP withdrawn',
      // Without a capacity the user can always RSVP again, so nothing is lost.
      confirmation: event.capacity !== null && {
        title: 'Give up your spot?',
        message: 'A neighbor can take it right away.',
        confirmLabel: 'Give up my spot',
        cancelLabel: 'Keep my spot',
        isDestructive: true,
      },
    },
  );
  return (
    <Button
      label="Can’t make it"
      variant="neutral"
      isBusy={isWithdrawing}
      onPress={withdrawRsvp}
      {...buttonProps}
    />
  );
}
