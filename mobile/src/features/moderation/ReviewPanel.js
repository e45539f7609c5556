import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { useBuilding } from '../../hooks/useAppContext';
import { radii, spacing, tones } from '../../styles/tokens';
import { formatCount, joinDetails } from '../../utils/textFormat';
import { formatAge } from '../../utils/timeFormat';
import { Byline } from '../people/Byline';
import { ReportedContent } from './ReportedContent';
import { useModerationDecisions } from './useModerationDecisions';

const TARGET_TYPE_LABELS = { post: 'Post', listing: 'Listing' };

function ReasonList({ reasons }) {
  if (reasons.length === 0) {
    return <Notice tone="neutral" icon="eye-off-outline" message="Hidden by a manager" />;
  }
  return (
    <View style={styles.reasons}>
      {reasons.map(({ reason, count }) => (
        <View key={reason} style={styles.reasonRow}>
          <Icon name="flag-outline" size={18} color={tones.warning.text} />
          <AppText variant="captionStrong" color={tones.warning.text} style={styles.reasonLabel}>
            {reason ?? 'No reason given'}
          </AppText>
          <AppText variant="caption" color={tones.warning.text}>
            {formatCount(count, 'report')}
          </AppText>
        </View>
      ))}
    </View>
  );
}

/** One post or listing of the review queue. */
export function ReviewPanel({ target }) {
  const { timeZone } = useBuilding();
  const { restoreTarget, isRestoring, removeTarget, isRemoving } = useModerationDecisions(target);

  return (
    <Panel>
      <Byline
        person={target.author}
        detail={joinDetails(TARGET_TYPE_LABELS[target.targetType], formatAge(target.createdAt, timeZone))}
      />
      <ReportedContent target={target} />
      <ReasonList reasons={target.reasons} />
      <View style={styles.buttons}>
        <Button
          isCompact
          label={target.hidden ? 'Restore' : 'Keep'}
          icon={target.hidden ? 'eye-outline' : 'check'}
          variant="neutral"
          isBusy={isRestoring}
          disabled={isRemoving}
          onPress={restoreTarget}
          style={styles.button}
        />
        <Button
          isCompact
          label="Remove"
          icon="trash-can-outline"
          variant="tinted"
          isBusy={isRemoving}
          disabled={isRestoring}
          onPress={removeTarget}
          style={styles.button}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  reasons: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: tones.warning.fill,
  },
  reasonRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  reasonLabel: { flex: 1 },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
