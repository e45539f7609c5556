import { closureSchema } from '@fanlight/contracts/amenities';
import { getCalendarDate } from '@fanlight/contracts/buildingTime';
import { addCalendarDays } from '@fanlight/contracts/calendarDates';
import { getOpeningPeriod } from '@fanlight/contracts/slots';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { DateTimeRangeFields } from '../../components/forms/DateTimeField';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { announceSuccess } from '../../components/toasts';
import { useCloseAmenityMutation, useListAffectedBookingsQuery } from '../../features/amenities/amenityApi';
import { AffectedBookings } from '../../features/bookings/AffectedBookings';
import { useBuilding } from '../../hooks/useAppContext';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useSaveForm } from '../../hooks/useSaveForm';
import { formatCount } from '../../utils/textFormat';

const PREVIEW_MISSING_ERROR = {
  status: null,
  code: 'preview_missing',
  message: 'Please review the affected bookings first.',
};

function buildDefaultValues(amenity, timeZone) {
  const tomorrow = addCalendarDays(getCalendarDate(new Date(), timeZone), 1);
  return { ...getOpeningPeriod(amenity, tomorrow, timeZone), reason: '' };
}

export function AmenityClosureScreen({ route }) {
  const closeScreen = useCloseScreen();
  const { amenity } = route.params;
  const { timeZone } = useBuilding();
  const [defaultValues] = useState(() => buildDefaultValues(amenity, timeZone));
  const [closeAmenity] = useCloseAmenityMutation();
  const form = useSaveForm({
    schema: closureSchema,
    defaultValues,
    onSave: saveClosure,
    onSaved() {
      announceSuccess('Closed for that period');
      closeScreen();
    },
  });
  const [start, end] = useWatch({ control: form.control, name: ['start', 'end'] });
  const previewQuery = useListAffectedBookingsQuery({
    amenityId: amenity.id,
    start: start.toISOString(),
    end: end.toISOString(),
  });
  const bookingCount = previewQuery.currentData?.totals.bookingCount ?? 0;

  async function saveClosure(values) {
    if (!previewQuery.currentData) {
      throw PREVIEW_MISSING_ERROR;
    }
    await closeAmenity({ id: amenity.id, ...values }).unwrap();
  }

  return (
    <FormScreen
      title={`Close ${amenity.name}`}
      form={form}
      submitLabel={
        bookingCount > 0
          ? `Close and cancel ${formatCount(bookingCount, 'booking')}`
          : 'Close for this period'
      }
      submitVariant={bookingCount > 0 ? 'danger' : 'primary'}
    >
      <DateTimeRangeFields form={form} startName="start" startLabel="From" endName="end" endLabel="Until" />
      <TextField
        form={form}
        name="reason"
        label="Reason"
        isOptional
        placeholder="Repairs"
        hint="Residents see this."
      />
      <AffectedBookings query={previewQuery} />
    </FormScreen>
  );
}
