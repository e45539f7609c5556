import { useNavigation } from '@react-navigation/native';
import { ItemRow } from '../../components/ItemRow';
import { useBuilding } from '../../hooks/useAppContext';
import { SCENE_LABELS } from '../scenes/sceneLabels';
import { formatBookedHours, getBookingPill } from './bookingLabels';

/** The user's own booking, under a heading that names the day. */
export function BookingRow({ booking }) {
  const navigation = useNavigation();
  const { timeZone } = useBuilding();
  return (
    <ItemRow
      icon={SCENE_LABELS[booking.amenityScene].icon}
      title={booking.amenityName}
      subtitle={formatBookedHours(booking, timeZone)}
      status={getBookingPill(booking)}
      onPress={() => navigation.navigate('Booking', { id: booking.id })}
    />
  );
}
