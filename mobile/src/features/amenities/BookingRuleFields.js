import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { TextField } from '../../components/forms/TextField';
import { SectionHeading } from '../../components/SectionHeading';
import { useBuilding } from '../../hooks/useAppContext';
import { spacing } from '../../styles/tokens';
import { ClockTimeField } from './ClockTimeField';

function NumberField(fieldProps) {
  return <TextField inputMode="numeric" selectTextOnFocus style={styles.column} {...fieldProps} />;
}

/** The hours, capacity, fee and limits of the amenity form. */
export function BookingRuleFields({ form }) {
  const { currency } = useBuilding();
  const [openTime, closeTime] = useWatch({ control: form.control, name: ['openTime', 'closeTime'] });
  return (
    <>
      <SectionHeading title="Hours and slots" />
      <View style={styles.row}>
        <ClockTimeField form={form} name="openTime" label="Opens" style={styles.column} />
        <ClockTimeField
          form={form}
          name="closeTime"
          label="Closes"
          hint={closeTime <= openTime && 'The next day'}
          style={styles.column}
        />
      </View>
      <View style={styles.row}>
        <NumberField form={form} name="slotMinutes" label="Slot length" hint="In minutes" />
        <NumberField form={form} name="capacity" label="Capacity" hint="Bookings per slot" />
      </View>
      <SectionHeading title="Fee and limits" />
      <View style={styles.row}>
        <NumberField
          form={form}
          name="feeCents"
          label="Fee"
          hint={`${currency} per slot`}
          placeholder="Free"
          inputMode="decimal"
        />
        <NumberField form={form} name="cancelHours" label="Cancel by" hint="Hours before the start" />
      </View>
      <View style={styles.row}>
        <NumberField form={form} name="maxActivePerUser" label="Limit per person" hint="Upcoming bookings" />
        <NumberField form={form} name="maxAdvanceDays" label="Book ahead" hint="Days in advance" />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
});
