import { useNavigation } from '@react-navigation/native';
import { isPast } from 'date-fns';
import { ItemRow } from '../../components/ItemRow';
import { PersonAvatar } from '../../components/PersonAvatar';
import { RowGroup } from '../../components/RowGroup';
import { useBuilding } from '../../hooks/useAppContext';
import { formatCost } from '../../utils/moneyFormat';
import { formatDayAndTime } from '../../utils/timeFormat';
import { formatUnit } from '../people/peopleLabels';
import { SCENE_LABELS } from '../scenes/sceneLabels';
import { formatBookedDayAndHours, getBookingPhase, REFUND_PILLS } from './bookingLabels';

function describePayment({ status, paymentId, refundStatus, unitLabel }) {
  const accountName = `${formatUnit(unitLabel)}’s account`;
  if (refundStatus) {
    const verb = refundStatus === 'pending' ? 'Going back' : 'Returned';
    return { subtitle: `${verb} to ${accountName}`, status: REFUND_PILLS[refundStatus] };
  }
  if (paymentId) {
    return { subtitle: `Charged to ${accountName}` };
  }
  return {
    subtitle: status === 'pending_payment' ? `The fee goes on ${accountName}` : 'Nothing was charged',
  };
}

export function BookingDetails({ booking, isOwner }) {
  const navigation = useNavigation();
  const { currency, timeZone } = useBuilding();
  return (
    <RowGroup>
      {!isOwner && (
        <ItemRow
          leading={<PersonAvatar person={booking.user} />}
          title={booking.user.name}
          subtitle={formatUnit(booking.unitLabel)}
        />
      )}
      <ItemRow
        icon={SCENE_LABELS[booking.amenityScene].icon}
        title={booking.amenityName}
        subtitle={formatBookedDayAndHours(booking, timeZone)}
        onPress={() => navigation.navigate('Amenity', { id: booking.amenityId }, { pop: true })}
      />
      {booking.feeCents > 0 && (
        <ItemRow
          icon="receipt-text-outline"
          title={formatCost(booking.feeCents, currency)}
          {...describePayment(booking)}
        />
      )}
      {getBookingPhase(booking) === 'confirmed' && (
        <ItemRow
          icon="calendar-clock-outline"
          title={isPast(booking.cancelDeadline) ? 'Cancellation closed' : 'Free to cancel until'}
          subtitle={formatDayAndTime(booking.cancelDeadline, timeZone)}
        />
      )}
    </RowGroup>
  );
}
