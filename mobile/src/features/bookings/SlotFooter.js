import { getCancelDeadline } from '@fanlight/contracts/bookings';
import { useNavigation } from '@react-navigation/native';
import { isAfter } from 'date-fns';
import { Button } from '../../components/Button';
import { ActionSummary } from '../../components/layout/ActionSummary';
import { Notice } from '../../components/Notice';
import { useAction } from '../../hooks/useAction';
import { useBuilding } from '../../hooks/useAppContext';
import { formatCost } from '../../utils/moneyFormat';
import { formatDayAndTimeInSentence } from '../../utils/timeFormat';
import { useBookSlotMutation } from './bookingApi';
import { formatBookedDayAndHours } from './bookingLabels';

function CancelDeadlineNotice({ deadline, now }) {
  const { timeZone } = useBuilding();
  if (isAfter(now, deadline)) {
    return <Notice tone="warning" message="This starts soon, so it cannot be cancelled" />;
  }
  return (
    <Notice
      tone="success"
      message={`Free to cancel until ${formatDayAndTimeInSentence(deadline, timeZone)}`}
    />
  );
}

/** The terms of the selected `slot` and the button that books it. `restriction` is why the user cannot book. */
export function SlotFooter({ amenity, slot, restriction, now }) {
  const navigation = useNavigation();
  const { currency, timeZone } = useBuilding();
  const [bookSlot] = useBookSlotMutation();
  const [confirmSlot, isBooking] = useAction(async () => {
    const booking = await bookSlot({ amenityId: amenity.id, start: slot.start }).unwrap();
    navigation.navigate('Booking', { id: booking.id, isNew: true });
  });

  if (restriction) {
    return <Notice message={restriction.message} />;
  }
  return (
    <>
      {slot && <CancelDeadlineNotice deadline={getCancelDeadline(amenity, slot.start)} now={now} />}
      <ActionSummary
        title={formatCost(amenity.feeCents, currency)}
        caption={slot ? formatBookedDayAndHours(slot, timeZone) : 'Choose a start time'}
      >
        <Button
          label={amenity.feeCents === 0 ? 'Book now' : 'Book and pay'}
          disabled={!slot}
          isBusy={isBooking}
          onPress={confirmSlot}
        />
      </ActionSummary>
    </>
  );
}
