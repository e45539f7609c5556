// Thunks that apply live events to the query cache. An event that cannot be applied exactly causes a refetch.
import { findListItem, patchQueryData } from '../../api/cachePatches';
import { selectCurrentUser } from '../session/sessionSlice';
import { conversationApi } from './conversationApi';

const { endpoints, util } = conversationApi;

function selectListedConversation(state, conversationId) {
  return findListItem(endpoints.listConversations.select()(state).data, conversationId);
}

function getLastSequence(conversation) {
  return conversation.lastMessage?.sequence ?? 0;
}

function addMessageToThread(message) {
  const { conversationId } = message;

  function insertMessage(data) {
    if (!findListItem(data, message.id)) {
      data.pages[0].items = [message, ...data.pages[0].items].sort(
        (first, second) => second.sequence - first.sequence,
      );
    }
  }

  return async (dispatch, getState) => {
    await dispatch(patchQueryData('listMessages', conversationId, insertMessage));
    const { data, isError } = endpoints.listMessages.select(conversationId)(getState());
    const previousMessage = data?.pages[0].items.find(({ sequence }) => sequence < message.sequence);
    const hasGap = data !== undefined && message.sequence !== (previousMessage?.sequence ?? 0) + 1;
    if (hasGap || isError) {
      dispatch(util.invalidateTags([{ type: 'Message', id: conversationId }]));
    }
  };
}

function addMessageToList({ id, conversationId, sequence, senderId, sender, text, sentAt }) {
  return (dispatch, getState) => {
    const listedConversation = selectListedConversation(getState(), conversationId);
    const unreadIncrement = senderId === selectCurrentUser(getState())?.id ? 0 : 1;

    function moveConversationToTop(data) {
      const conversation = findListItem(data, conversationId);
      if (!conversation || sequence <= getLastSequence(conversation)) {
        return;
      }
      conversation.lastMessage = { id, sequence, senderId, senderName: sender.name, text };
      conversation.lastMessageAt = sentAt;
      conversation.unreadCount += unreadIncrement;
      data.pages[0].unreadCount += unreadIncrement;
      for (const page of data.pages) {
        page.items = page.items.filter((item) => item.id !== conversationId);
      }
      data.pages[0].items.unshift(conversation);
    }

    dispatch(patchQueryData('listConversations', undefined, moveConversationToTop));
    if (!listedConversation || sequence > getLastSequence(listedConversation) + 1) {
      dispatch(util.invalidateTags(['Conversation']));
    }
  };
}

/** Resolves once the message is in its thread. A message that is already cached changes nothing. */
export function cacheMessage(message) {
  return (dispatch) => {
    dispatch(addMessageToList(message));
    return dispatch(addMessageToThread(message));
  };
}

/** Records that the user has read the conversation up to `sequence`, on this device or another. */
export function cacheReadPosition({ conversationId, sequence }) {
  function clearUnreadCount(data) {
    const conversation = findListItem(data, conversationId);
    if (conversation && sequence >= getLastSequence(conversation)) {
      data.pages[0].unreadCount -= conversation.unreadCount;
      conversation.unreadCount = 0;
      conversation.lastReadSequence = sequence;
    }
  }

  function advanceReadPosition(conversation) {
    conversation.lastReadSequence = Math.max(conversation.lastReadSequence, sequence);
  }

  return (dispatch, getState) => {
    const listedConversation = selectListedConversation(getState(), conversationId);
    dispatch(patchQueryData('getConversation', conversationId, advanceReadPosition));
    dispatch(patchQueryData('listConversations', undefined, clearUnreadCount));
    if (!listedConversation || sequence < getLastSequence(listedConversation)) {
      dispatch(util.invalidateTags(['Conversation']));
    }
  };
}
