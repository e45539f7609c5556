import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { useBuilding } from '../../hooks/useAppContext';
import { colors, radii, spacing, tones } from '../../styles/tokens';
import { joinDetails } from '../../utils/textFormat';
import { formatDayAndTime } from '../../utils/timeFormat';
import { useCurrentUser } from '../session/sessionSlice';
import { REQUEST_STATUS_PILLS } from './requestLabels';

function TimelineEntry({ entry, isLatest }) {
  const user = useCurrentUser();
  const { timeZone } = useBuilding();
  const { label, tone } = REQUEST_STATUS_PILLS[entry.status];
  const actorName = entry.byId === user.id ? 'You' : entry.byName;

  return (
    <View accessible role="listitem" style={styles.entry}>
      <View style={styles.track}>
        <View style={[styles.marker, isLatest && { borderColor: tones[tone].text }]} />
        {!isLatest && <View style={styles.connector} />}
      </View>
      <View style={[styles.text, !isLatest && styles.earlierText]}>
        <AppText variant="bodyStrong">{label}</AppText>
        <Caption>{joinDetails(actorName, formatDayAndTime(entry.at, timeZone))}</Caption>
      </View>
    </View>
  );
}

export function RequestTimeline({ history }) {
  return (
    <Panel role="list" style={styles.timeline}>
      {history.map((entry, index) => (
        <TimelineEntry key={index} entry={entry} isLatest={index === history.length - 1} />
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  timeline: { gap: 0 },
  entry: { flexDirection: 'row', gap: spacing.md },
  track: { alignItems: 'center', gap: 3, paddingTop: 3 },
  marker: { width: 16, height: 16, borderWidth: 5, borderColor: colors.icon, borderRadius: radii.pill },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  text: { flex: 1 },
  earlierText: { paddingBottom: 14 },
});
