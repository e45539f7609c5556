import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { AppText, Caption } from '../../components/AppText';
import { IconCircle } from '../../components/IconCircle';
import { PressArea } from '../../components/PressArea';
import { useBuilding } from '../../hooks/useAppContext';
import { colors, spacing } from '../../styles/tokens';
import { joinDetails } from '../../utils/textFormat';
import { formatClockTime } from '../../utils/timeFormat';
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

export function InboxRow({ notification }) {
  const dispatch = useDispatch();
  const { timeZone } = useBuilding();
  const isUnread = !notification.readAt;

  return (
    <PressArea onPress={() => dispatch(openNotification(notification))} style={styles.row}>
      <UnreadMark isUnread={isUnread}>
        <IconCircle icon="bell-outline" {...ICONS_BY_CATEGORY[notification.category]} />
      </UnreadMark>
      <View style={styles.text}>
        <AppText variant={isUnread ? 'bodyStrong' : 'body'} numberOfLines={2}>
          {notification.title}
        </AppText>
        {/* Without a record to open, this row is the only place to read the text. */}
        <Caption numberOfLines={notification.targetType ? 2 : undefined}>{notification.body}</Caption>
        <AppText variant="label" color={isUnread ? colors.primary : colors.secondaryText} style={styles.time}>
          {joinDetails(isUnread && 'New', formatClockTime(notification.createdAt, timeZone))}
        </AppText>
      </View>
    </PressArea>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1 },
  time: { marginTop: spacing.xs },
});
