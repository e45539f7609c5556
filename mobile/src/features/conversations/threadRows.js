import { differenceInMinutes } from 'date-fns';
import { joinDetails } from '../../utils/textFormat';
import { formatClockTime, formatDayLabel } from '../../utils/timeFormat';

// Messages that follow each other within this interval share one timestamp.
const TIMESTAMP_INTERVAL_MINUTES = 10;

/**
 * Returns the rows of a thread, oldest first: `day` separators, `message` bubbles and `timestamp` captions.
 * Captions are rows of their own, so a new message changes the props of no earlier bubble.
 * `messages` is newest first, and `queuedItems` are the conversation's outbox items.
 */
export function buildThreadRows({ messages, queuedItems, hasEarlierPage, isGroup, userId, timeZone, now }) {
  const orderedMessages = [...messages].reverse();
  const dayLabels = orderedMessages.map((message) => formatDayLabel(message.sentAt, timeZone, now));
  const rows = [];

  orderedMessages.forEach(({ id, senderId, sender, text, sentAt }, index) => {
    const isOwn = senderId === userId;
    const hasSender = isGroup && !isOwn;
    const startsDay = dayLabels[index] !== dayLabels[index - 1];
    const endsDay = dayLabels[index] !== dayLabels[index + 1];
    const startsRun = startsDay || senderId !== orderedMessages[index - 1].senderId;

    // The list anchors its scroll position to the top row, which must survive the next page.
    if (startsDay && !(index === 0 && hasEarlierPage)) {
      rows.push({ type: 'day', key: `day-${id}`, text: dayLabels[index] });
    }
    rows.push({
      type: 'message',
      key: id,
      text,
      isOwn,
      sender: hasSender ? sender : null,
      startsRun,
    });
    if (
      endsDay ||
      differenceInMinutes(orderedMessages[index + 1].sentAt, sentAt) >= TIMESTAMP_INTERVAL_MINUTES
    ) {
      const caption = joinDetails(formatClockTime(sentAt, timeZone), isOwn && 'Sent');
      rows.push({ type: 'timestamp', key: `timestamp-${id}`, text: caption, isOwn, isIndented: hasSender });
    }
  });

  const unsentItems = queuedItems.filter((item) => !messages.some((message) => message.id === item.id));
  const todayLabel = formatDayLabel(now, timeZone, now);
  if (unsentItems.length > 0 && dayLabels.at(-1) !== todayLabel) {
    rows.push({ type: 'day', key: `day-${unsentItems[0].id}`, text: todayLabel });
  }
  for (const item of unsentItems) {
    rows.push({ type: 'message', key: item.id, text: item.payload.text, isOwn: true, queuedItem: item });
  }
  return rows;
}
