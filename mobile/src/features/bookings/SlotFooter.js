import { getCancelDeadline } from '@fanlight/contracts/bookings';
import { useNavigation } from '@react-navigation/native';
import { isAfter } from 'date-fns';
import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useAction } from '../../hooks/useAction';
import { useBuilding } from '../../hooks/useAppContext';
import { spacing } from '../../styles/tokens';
import { formatDayAndTimeInSentence } from '../../utils/timeFormat';
import { formatFee } from '../amenities/amenityLabels';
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
      <View style={styles.row}>
        <View style={styles.summary}>
          <AppText variant="title">{formatFee(amenity.feeCents, currency)}</AppText>
          <Caption>{slot ? formatBookedDayAndHours(slot, timeZone) : 'Choose a start time'}</Caption>
        </View>
        <Button
          label={amenity.feeCents === 0 ? 'Book now' : 'Book and pay'}
          disabled={!slot}
          isBusy={isBooking}
          onPress={confirmSlot}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: { flex: 1 },
  button: { minWidth: '45%', maxWidth: '55%' },
});
