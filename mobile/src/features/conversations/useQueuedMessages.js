import { shallowEqual, useSelector } from 'react-redux';
import { selectOutboxItems } from '../outbox/outboxSlice';

/** Returns the conversation's pending and failed outbox items, oldest first. */
export function useQueuedMessages(conversationId) {
  return useSelector(
    (state) => selectOutboxItems(state).filter((item) => item.payload.conversationId === conversationId),
    shallowEqual,
  );
}
