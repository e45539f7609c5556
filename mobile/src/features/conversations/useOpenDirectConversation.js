import { useNavigation } from '@react-navigation/native';
import { useAction } from '../../hooks/useAction';
import { useStartConversationMutation } from './conversationApi';

/** Returns `[openConversation, isOpening]` for the plain thread with `person`. */
export function useOpenDirectConversation(person, { replacesScreen = true } = {}) {
  const navigation = useNavigation();
  const [startConversation] = useStartConversationMutation();
  return useAction(async () => {
    const conversation = await startConversation({ memberIds: [person.id] }).unwrap();
    // The user can have left the screen during the request.
    if (navigation.isFocused()) {
      const openScreen = replacesScreen ? navigation.replace : navigation.navigate;
      openScreen('Thread', { id: conversation.id, conversation });
    }
  });
}
