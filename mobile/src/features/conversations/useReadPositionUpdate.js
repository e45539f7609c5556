import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { useIsOffline } from '../../hooks/useAppContext';
import { useCurrentUser } from '../session/sessionSlice';
import { conversationApi } from './conversationApi';
import { cacheReadPosition } from './messageCache';

function subscribeToAppState(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** After a failure the messages stay unread, which needs no error message. */
function saveReadPosition(id, sequence) {
  return async (dispatch) => {
    const { data } = await dispatch(
      conversationApi.endpoints.markConversationRead.initiate({ id, sequence }, { track: false }),
    );
    if (data) {
      dispatch(cacheReadPosition({ conversationId: id, sequence }));
    }
  };
}

/** Marks the received `messages`, which are newest first, as read while the user can see the thread. */
export function useReadPositionUpdate(conversation, messages) {
  const dispatch = useDispatch();
  const user = useCurrentUser();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  const sequence = messages?.find((message) => message.senderId !== user.id)?.sequence ?? 0;
  const shouldSave =
    isFocused && appState !== 'background' && !isOffline && sequence > conversation.lastReadSequence;

  useEffect(() => {
    if (shouldSave) {
      dispatch(saveReadPosition(conversation.id, sequence));
    }
  }, [dispatch, shouldSave, conversation.id, sequence]);
}
