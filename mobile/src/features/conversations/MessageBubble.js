import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { PersonAvatar } from '../../components/PersonAvatar';
import { colors, spacing, tones } from '../../styles/tokens';
import { OutboxStatus } from '../outbox/OutboxStatus';

const AVATAR_SIZE = 32;
/** How far a received bubble in a group is moved in by the avatar. */
export const AVATAR_INDENT = AVATAR_SIZE + spacing.sm;
const BUBBLE_RADIUS = 20;
const TAIL_RADIUS = 6;

const COLORS_BY_STATE = {
  received: { text: colors.text, fill: colors.surface },
  sent: { text: colors.inverseText, fill: colors.primary },
  pending: { text: colors.text, fill: colors.primarySoft },
  failed: { text: colors.text, fill: tones.danger.fill },
};

/** `senderName` is set for other people's messages in a group, and shows where `startsRun`. */
export const MessageBubble = memo(function MessageBubble({
  text,
  isOwn,
  senderName,
  senderAvatarUrl,
  startsRun,
  queuedItem,
}) {
  const bubbleColors = COLORS_BY_STATE[queuedItem?.state ?? (isOwn ? 'sent' : 'received')];
  const hasSender = Boolean(senderName);

  return (
    <View style={[styles.row, isOwn && styles.ownRow]}>
      {hasSender && (
        <View style={styles.avatar}>
          {startsRun && (
            <PersonAvatar person={{ name: senderName, avatarUrl: senderAvatarUrl }} size={AVATAR_SIZE} />
          )}
        </View>
      )}
      <View style={[styles.column, isOwn && styles.ownColumn]}>
        <View
          style={[
            styles.bubble,
            isOwn ? styles.ownBubble : styles.receivedBubble,
            { backgroundColor: bubbleColors.fill },
          ]}
        >
          {hasSender && startsRun && (
            <AppText variant="captionStrong" color={colors.primary} numberOfLines={1}>
              {senderName}
            </AppText>
          )}
          <AppText selectable aria-label={isOwn ? `You: ${text}` : undefined} color={bubbleColors.text}>
            {text}
          </AppText>
        </View>
        {queuedItem && <OutboxStatus item={queuedItem} />}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: 3 },
  ownRow: { justifyContent: 'flex-end' },
  avatar: { width: AVATAR_SIZE },
  column: { maxWidth: '80%', gap: spacing.xs },
  ownColumn: { alignItems: 'flex-end' },
  bubble: { maxWidth: '100%', paddingHorizontal: 14, paddingVertical: 9, borderRadius: BUBBLE_RADIUS },
  ownBubble: { borderBottomRightRadius: TAIL_RADIUS },
  receivedBubble: {
    borderBottomLeftRadius: TAIL_RADIUS,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
});
