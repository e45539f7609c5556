import { isManager } from '@fanlight/contracts/roles';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Button } from '../../components/Button';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TextButton } from '../../components/TextButton';
import { bookingApi } from '../../features/bookings/bookingApi';
import { BookingDetails } from '../../features/bookings/BookingDetails';
import { getBookingPhase, isBookingActive } from '../../features/bookings/bookingLabels';
import { BookingStatusPanel } from '../../features/bookings/BookingStatusPanel';
import { CancelOwnBookingButton } from '../../features/bookings/CancelOwnBookingButton';
import { PayFeeButton } from '../../features/bookings/PayFeeButton';
import { useCurrentUser } from '../../features/session/sessionSlice';
import { useCachedQuery } from '../../hooks/useCachedQuery';

function OwnerButton({ booking, navigation }) {
  const phase = getBookingPhase(booking);
  if (phase === 'unpaid') {
    return <PayFeeButton booking={booking} />;
  }
  if (phase === 'confirmed') {
    return <Button label="Done" onPress={navigation.popToTop} />;
  }
  return (
    <Button
      label="Book again"
      icon="calendar-plus"
      onPress={() => navigation.popTo('Amenity', { id: booking.amenityId })}
    />
  );
}

function LoadedBooking({ booking, isNew, navigation, onRefresh }) {
  const user = useCurrentUser();
  const phase = getBookingPhase(booking);
  const [initialPhase] = useState(phase);
  const isOwner = booking.userId === user.id;
  const isActive = isBookingActive(booking);
  const isJustConfirmed = isOwner && phase === 'confirmed' && (isNew || initialPhase === 'unpaid');
  const hasFooter = isOwner && (phase !== 'confirmed' || isJustConfirmed);

  useEffect(() => {
    if (isJustConfirmed) {
      notificationAsync(NotificationFeedbackType.Success);
      AccessibilityInfo.announceForAccessibility('Booking confirmed');
    }
  }, [isJustConfirmed]);

  return (
    <Screen title="Booking" footer={hasFooter && <OwnerButton booking={booking} navigation={navigation} />}>
      <ScrollContent onRefresh={onRefresh}>
        <BookingStatusPanel booking={booking} isJustConfirmed={isJustConfirmed} onRefresh={onRefresh} />
        <BookingDetails booking={booking} isOwner={isOwner} />
        {isActive && isOwner && <CancelOwnBookingButton booking={booking} />}
        {isActive && !isOwner && isManager(user) && (
          <TextButton
            label="Cancel booking"
            tone="danger"
            onPress={() => navigation.navigate('BookingCancellation', { booking })}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

/** `params.isNew` marks a booking that the user has just made. */
export function BookingScreen({ navigation, route }) {
  const { id, isNew = false } = route.params;
  const query = useCachedQuery(bookingApi.endpoints.getBooking, id);
  return (
    <QueryScreen title="Booking" query={query}>
      {(booking) => (
        <LoadedBooking
          key={id}
          booking={booking}
          isNew={isNew}
          navigation={navigation}
          onRefresh={query.refetch}
        />
      )}
    </QueryScreen>
  );
}
