import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { AppText, Caption } from '../../components/AppText';
import { IconCircle } from '../../components/IconCircle';
import { PressArea } from '../../components/PressArea';
import { StatusPill } from '../../components/StatusPill';
import { useBuilding } from '../../hooks/useAppContext';
import { colors, spacing } from '../../styles/tokens';
import { joinDetails } from '../../utils/textFormat';
import { formatClockTime } from '../../utils/timeFormat';
import { URGENT_PILL } from '../updates/updateLabels';
import { openNotification } from './notificationThunks';
import { UnreadMark } from './UnreadMark';

const ICONS_BY_CATEGORY = {
  account: { icon: 'account-circle-outline', tone: 'neutral' },
  bookings: { icon: 'calendar-check-outline', tone: 'success' },
  community: { icon: 'account-group-outline', tone: 'primary' },
  management: { icon: 'clipboard-check-outline', tone: 'warning' },
  messages: { icon: 'message-outline', tone: 'info' },
  packages: { icon: 'package-variant-closed', tone: 'warning' },
  requests: { icon: 'wrench-outline', tone: 'info' },
  updates: { icon: 'bullhorn-outline', tone: 'primary' },
  visitors: { icon: 'account-check-outline', tone: 'success' },
};

const URGENT_ICON = { icon: 'alert-outline', tone: 'danger' };

export function InboxRow({ notification }) {
  const dispatch = useDispatch();
  const { timeZone } = useBuilding();
  const isUnread = !notification.readAt;
  const iconProps = notification.urgent ? URGENT_ICON : ICONS_BY_CATEGORY[notification.category];

  return (
    <PressArea onPress={() => dispatch(openNotification(notification))} style={styles.row}>
      <UnreadMark isUnread={isUnread}>
        <IconCircle icon="bell-outline" {...iconProps} />
      </UnreadMark>
      <View style={styles.text}>
        <AppText variant={isUnread ? 'bodyStrong' : 'body'} numberOfLines={2}>
          {notification.title}
        </AppText>
        {/* Without a record to open, this row is the only place to read the text. */}
        <Caption numberOfLines={notification.targetType ? 2 : undefined}>{notification.body}</Caption>
        <View style={styles.footer}>
          <AppText variant="label" color={isUnread ? colors.primary : colors.secondaryText}>
            {joinDetails(isUnread && 'New', formatClockTime(notification.createdAt, timeZone))}
          </AppText>
          {notification.urgent && <StatusPill {...URGENT_PILL} />}
        </View>
      </View>
    </PressArea>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
});
