import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useBuilding } from '../../hooks/useAppContext';
import { colors, spacing } from '../../styles/tokens';
import { DateTile } from './DateTile';
import { formatCountdown, isEventClosed } from './eventLabels';

export function EventHeading({ event }) {
  const { timeZone } = useBuilding();
  const isClosed = isEventClosed(event);
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        {!isClosed && (
          <AppText variant="control" color={colors.primary}>
            {formatCountdown(event, timeZone)}
          </AppText>
        )}
        <AppText role="heading" variant="display">
          {event.title}
        </AppText>
      </View>
      <DateTile date={event.start} tone={isClosed ? 'neutral' : 'primary'} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  text: { flex: 1, alignSelf: 'center' },
});
