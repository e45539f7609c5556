import { addCalendarMonths } from '@fanlight/contracts/calendarDates';
import { format, parseISO } from 'date-fns';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { colors } from '../../styles/tokens';

/** `value` and `lastMonth` are `YYYY-MM` strings. */
export function MonthStepper({ value, lastMonth, onChange }) {
  const isLastMonth = value >= lastMonth;
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        label="Previous month"
        fill={colors.neutralFill}
        onPress={() => onChange(addCalendarMonths(value, -1))}
      />
      <AppText variant="heading" align="center" aria-live="polite" style={styles.label}>
        {format(parseISO(value), 'MMMM yyyy')}
      </AppText>
      <IconButton
        icon="chevron-right"
        label="Next month"
        fill={colors.neutralFill}
        color={isLastMonth ? colors.icon : colors.text}
        disabled={isLastMonth}
        onPress={() => onChange(addCalendarMonths(value, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
});
