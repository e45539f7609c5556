import { cancellationSchema } from '@fanlight/contracts/bookings';
import { FormScreen } from '../../components/forms/FormScreen';
import { SuggestionField } from '../../components/forms/SuggestionField';
import { announceSuccess } from '../../components/toasts';
import { useCancelAmenityBookingMutation } from '../../features/bookings/bookingApi';
import { BookingTile } from '../../features/bookings/BookingTile';
import { CancellationEffects } from '../../features/bookings/CancellationEffects';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useSaveForm } from '../../hooks/useSaveForm';

const REASON_SUGGESTIONS = ['Urgent repair', 'Bad weather', 'As you asked'];

/** A manager cancels someone else's `params.booking`. */
export function BookingCancellationScreen({ route }) {
  const closeScreen = useCloseScreen();
  const { booking } = route.params;
  const [cancelAmenityBooking] = useCancelAmenityBookingMutation();
  const form = useSaveForm({
    schema: cancellationSchema,
    defaultValues: { reason: '' },
    onSave: ({ reason }) => cancelAmenityBooking({ id: booking.id, reason }).unwrap(),
    onSaved() {
      announceSuccess('Booking cancelled');
      closeScreen();
    },
  });

  return (
    <FormScreen title="Cancel booking" form={form} submitLabel="Cancel and notify" submitVariant="danger">
      <BookingTile booking={booking} />
      <SuggestionField
        form={form}
        name="reason"
        label="Reason"
        isOptional
        multiline
        placeholder="Pick one below or type your own"
        suggestions={REASON_SUGGESTIONS}
      />
      <CancellationEffects booking={booking} />
    </FormScreen>
  );
}
