import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useBuilding } from '../../hooks/useAppContext';
import { radii, spacing, tones } from '../../styles/tokens';
import { formatInZone } from '../../utils/timeFormat';

export function DateTile({ date, tone }) {
  const { timeZone } = useBuilding();
  const { text, fill } = tones[tone];
  return (
    <View style={[styles.tile, { backgroundColor: fill }]}>
      <AppText variant="label" color={text} maxFontSizeMultiplier={1.3} style={styles.month}>
        {formatInZone(date, timeZone, 'MMM')}
      </AppText>
      <AppText variant="title" color={text} maxFontSizeMultiplier={1.3}>
        {formatInZone(date, timeZone, 'd')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 52,
    alignItems: 'center',
    padding: spacing.xs,
    paddingTop: spacing.sm,
    borderRadius: radii.control,
  },
  month: { textTransform: 'uppercase' },
});
