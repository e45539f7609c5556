import { getZonedInstant } from '@fanlight/contracts/calendarDates';
import { useController } from 'react-hook-form';
import { DateTimeButton } from '../../components/forms/DateTimeField';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { useBuilding } from '../../hooks/useAppContext';
import { formatInZone } from '../../utils/timeFormat';

// The picker needs a date. No zone changed its clocks on this one, so every time of day exists.
const REFERENCE_DATE = '2025-01-15';

/** A time of day, held in the form as `HH:mm`. */
export function ClockTimeField({ form, name, label, hint, style }) {
  const { timeZone } = useBuilding();
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error} style={style}>
      <DateTimeButton
        label={label}
        mode="time"
        value={getZonedInstant(REFERENCE_DATE, field.value, timeZone)}
        onChange={(instant) => field.onChange(formatInZone(instant, timeZone, 'HH:mm'))}
        isInvalid={fieldState.invalid}
      />
    </FieldFrame>
  );
}
