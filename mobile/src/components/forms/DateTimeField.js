import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useBuilding, useDeviceAdapters } from '../../hooks/useAppContext';
import { spacing } from '../../styles/tokens';
import { formatClockTime, formatDayLabel } from '../../utils/timeFormat';
import { FieldFrame } from './FieldFrame';
import { PickerButton } from './PickerButton';

/** Opens the platform's picker for the day (`mode="date"`) or the time of the Date `value`, in the building's zone. */
export function DateTimeButton({ label, mode, value, onChange, isInvalid, style, ...pickerProps }) {
  const { DateTimePicker } = useDeviceAdapters();
  const { timeZone } = useBuilding();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerButton
        label={label}
        icon={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'}
        text={mode === 'date' ? formatDayLabel(value, timeZone) : formatClockTime(value, timeZone)}
        isInvalid={isInvalid}
        onPress={() => setIsOpen(true)}
        style={style}
      />
      {isOpen && (
        <DateTimePicker
          title={label}
          mode={mode}
          value={value}
          timeZone={timeZone}
          onConfirm={onChange}
          onClose={() => setIsOpen(false)}
          {...pickerProps}
        />
      )}
    </>
  );
}

/** A day and a time, held in the form as one Date. `onChange(value, previousValue)` runs after a change. */
export function DateTimeField({ form, name, label, hint, minimumDate, maximumDate, onChange }) {
  const { field, fieldState } = useController({ control: form.control, name });

  function handleChange(value) {
    const previousValue = field.value;
    field.onChange(value);
    onChange?.(value, previousValue);
  }

  const buttonProps = { value: field.value, onChange: handleChange, isInvalid: fieldState.invalid };
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <View style={styles.row}>
        <DateTimeButton
          label={`${label} date`}
          mode="date"
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          style={styles.date}
          {...buttonProps}
        />
        <DateTimeButton label={`${label} time`} mode="time" style={styles.time} {...buttonProps} />
      </View>
    </FieldFrame>
  );
}

/** Start and end fields. Moving the start moves the end with it, which keeps the duration. */
export function DateTimeRangeFields({ form, startName, endName, startLabel, endLabel, maximumStartDate }) {
  const [minimumDate] = useState(() => new Date());

  function moveEnd(start, previousStart) {
    const end = new Date(form.getValues(endName).getTime() + (start - previousStart));
    form.setValue(endName, end, { shouldDirty: true, shouldValidate: form.formState.isSubmitted });
  }

  return (
    <>
      <DateTimeField
        form={form}
        name={startName}
        label={startLabel}
        minimumDate={minimumDate}
        maximumDate={maximumStartDate}
        onChange={moveEnd}
      />
      <DateTimeField form={form} name={endName} label={endLabel} minimumDate={minimumDate} />
    </>
  );
}

const styles = StyleSheet.create({
  // With large text the time moves below the date.
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  date: { flexGrow: 1 },
  time: { minWidth: 128 },
});
