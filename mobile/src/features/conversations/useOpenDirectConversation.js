import { useNavigation } from '@react-navigation/native';
import { useAction } from '../../hooks/useAction';
import { useStartConversationMutation } from './conversationApi';

/** Returns `[openConversation, isOpening]`. The plain thread with `person` replaces the current screen. */
export function useOpenDirectConversation(person) {
  const navigation = useNavigation();
  const [startConversation] = useStartConversationMutation();
  return useAction(async () => {
    const conversation = await startConversation({ memberIds: [person.id] }).unwrap();
    if (navigation.isFocused()) {
      navigation.replace('Thread', { id: conversation.id, conversation });
    }
  });
}
