import { cancellationSchema } from '@fanlight/contracts/bookings';
import { formatMoney } from '@fanlight/contracts/money';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { ItemRow } from '../../components/ItemRow';
import { RowGroup } from '../../components/RowGroup';
import { announceSuccess } from '../../components/toasts';
import { SCENE_DETAILS } from '../../features/amenities/amenityLabels';
import { useCancelAmenityBookingMutation } from '../../features/bookings/bookingApi';
import { ResidentBookingRow } from '../../features/bookings/ResidentBookingRow';
import { useBuilding } from '../../hooks/useAppContext';
import { useSaveForm } from '../../hooks/useSaveForm';

/** A manager cancels someone else's `params.booking`. */
export function BookingCancellationScreen({ navigation, route }) {
  const { booking } = route.params;
  const { currency } = useBuilding();
  const [cancelAmenityBooking] = useCancelAmenityBookingMutation();
  const form = useSaveForm({
    schema: cancellationSchema,
    defaultValues: { reason: '' },
    onSave: ({ reason }) => cancelAmenityBooking({ id: booking.id, reason }).unwrap(),
    onSaved() {
      announceSuccess('Booking cancelled');
      navigation.goBack();
    },
  });

  return (
    <FormScreen title="Cancel booking" form={form} submitLabel="Cancel and notify" submitVariant="danger">
      <RowGroup>
        <ResidentBookingRow booking={booking} />
        <ItemRow
          icon={SCENE_DETAILS[booking.amenityScene].icon}
          title={booking.amenityName}
          subtitle={
            booking.paymentId
              ? `${formatMoney(booking.feeCents, currency)} will be refunded`
              : 'Nothing to refund'
          }
        />
      </RowGroup>
      <TextField
        form={form}
        name="reason"
        label="Reason"
        isOptional
        multiline
        placeholder="We need the space for an urgent repair."
        hint={`${booking.user.name} sees this in the notification.`}
      />
    </FormScreen>
  );
}
