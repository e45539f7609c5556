import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText';
import { IconCircle } from '../../components/IconCircle';
import { ItemRow } from '../../components/ItemRow';
import { Panel } from '../../components/Panel';
import { useBuilding } from '../../hooks/useAppContext';
import { spacing } from '../../styles/tokens';
import { joinDetails } from '../../utils/textFormat';
import { formatDayAndTime } from '../../utils/timeFormat';
import { DashedDivider } from './DashedDivider';
import { PassCode } from './PassCode';
import { VisitorAvatar } from './VisitorAvatar';
import { VISITOR_STATUS_PILLS } from './visitorLabels';

const OUTCOMES_BY_STATUS = {
  checked_in: { icon: 'check-bold', tone: 'success', title: 'Arrived' },
  cancelled: { icon: 'cancel', tone: 'neutral', title: 'This pass was cancelled' },
  expired: { icon: 'clock-alert-outline', tone: 'neutral', title: 'This pass has expired' },
};

function describeHost({ type, hostName, unitLabel }) {
  if (!hostName) {
    return joinDetails('Walk-in', unitLabel);
  }
  return joinDetails(`${type === 'guest' ? 'Guest of' : 'Delivery for'} ${hostName}`, unitLabel);
}

function PassOutcome({ visitor }) {
  const { timeZone } = useBuilding();
  const { icon, tone, title } = OUTCOMES_BY_STATUS[visitor.status];
  return (
    <View style={styles.outcome}>
      <IconCircle icon={icon} tone={tone} size={72} />
      <AppText variant="title" align="center" style={styles.outcomeTitle}>
        {title}
      </AppText>
      <Caption>
        {visitor.checkedInAt ? formatDayAndTime(visitor.checkedInAt, timeZone) : 'Its code no longer works'}
      </Caption>
    </View>
  );
}

export function PassTicket({ visitor, codeHint }) {
  return (
    <Panel style={styles.ticket}>
      <ItemRow
        leading={<VisitorAvatar visitor={visitor} />}
        title={visitor.name}
        subtitle={describeHost(visitor)}
        status={VISITOR_STATUS_PILLS[visitor.status]}
      />
      <DashedDivider />
      {visitor.status === 'expected' ? (
        <PassCode passCode={visitor.passCode} hint={codeHint} />
      ) : (
        <PassOutcome visitor={visitor} />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  ticket: { gap: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.xl },
  outcome: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.xl },
  outcomeTitle: { marginTop: spacing.sm },
});
