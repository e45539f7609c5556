import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText';
import { CountBadge } from '../../components/CountBadge';
import { Icon } from '../../components/Icon';
import { Panel } from '../../components/Panel';
import { StatusPill } from '../../components/StatusPill';
import { useBuilding } from '../../hooks/useAppContext';
import { colors, spacing } from '../../styles/tokens';
import { joinDetails } from '../../utils/textFormat';
import { formatClockTime, formatDayLabel } from '../../utils/timeFormat';
import { useCurrentUser } from '../session/sessionSlice';
import { ConversationAvatar } from './ConversationAvatar';
import { describeLastMessage, getConversationTitle } from './conversationLabels';
import { useQueuedMessages } from './useQueuedMessages';

const AVATAR_SIZE = 48;

function getQueuePill(queuedItems) {
  if (queuedItems.some((item) => item.state === 'failed')) {
    return { label: 'Not sent', tone: 'danger' };
  }
  return queuedItems.length > 0 ? { label: 'Pending', icon: 'clock-outline' } : null;
}

function formatTimeOrDay(instant, timeZone) {
  const dayLabel = formatDayLabel(instant, timeZone);
  return dayLabel === 'Today' ? formatClockTime(instant, timeZone) : dayLabel;
}

export function ConversationCard({ conversation }) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { timeZone } = useBuilding();
  const { id, listing, unreadCount } = conversation;
  const queuedItems = useQueuedMessages(id);
  const queuePill = getQueuePill(queuedItems);
  const isUnread = unreadCount > 0;
  const title = getConversationTitle(conversation);
  const time = formatTimeOrDay(conversation.lastMessageAt, timeZone);
  const preview = queuePill
    ? `You: ${queuedItems.at(-1).payload.text}`
    : describeLastMessage(conversation, user.id);

  return (
    <Panel
      aria-label={joinDetails(
        title,
        listing?.title,
        isUnread && `${unreadCount} unread`,
        preview,
        queuePill?.label,
        time,
      )}
      onPress={() => navigation.navigate('Thread', { id, conversation })}
      style={styles.card}
    >
      <ConversationAvatar conversation={conversation} size={AVATAR_SIZE} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <AppText variant="bodyStrong" numberOfLines={1} style={styles.text}>
            {title}
          </AppText>
          <Caption color={isUnread ? colors.primary : colors.secondaryText}>{time}</Caption>
        </View>
        {listing && (
          <View style={[styles.line, styles.listingLine]}>
            <Icon name="tag-outline" size={14} color={colors.primary} />
            <AppText variant="captionStrong" color={colors.primary} numberOfLines={1} style={styles.text}>
              {listing.title}
            </AppText>
          </View>
        )}
        <View style={styles.line}>
          <AppText
            variant={isUnread ? 'captionStrong' : 'caption'}
            color={isUnread ? colors.text : colors.secondaryText}
            numberOfLines={1}
            style={styles.text}
          >
            {preview}
          </AppText>
          {queuePill && <StatusPill {...queuePill} />}
          <CountBadge count={unreadCount} />
        </View>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  lines: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  listingLine: { gap: spacing.xs },
  text: { flex: 1 },
});
