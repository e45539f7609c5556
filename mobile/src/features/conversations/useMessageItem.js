import { useNavigation } from '@react-navigation/native';
import { useAction } from '../../hooks/useAction';
import { useStartConversationMutation } from '../conversations/conversationApi';

/** A menu item that opens the conversation with `person`. */
export function useMessageItem(person) {
  const navigation = useNavigation();
  const [startConversation] = useStartConversationMutation();
  const [openThread] = useAction(async () => {
    const { id } = await startConversation({ memberIds: [person.id] }).unwrap();
    navigation.navigate('Thread', { id });
  });
  return { label: `Message ${person.name}`, icon: 'message-outline', onSelect: openThread };
}
