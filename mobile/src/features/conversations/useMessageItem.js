import { useOpenDirectConversation } from './useOpenDirectConversation';

/** A menu item that opens the conversation with `person`. */
export function useMessageItem(person) {
  const [openConversation] = useOpenDirectConversation(person, { replacesScreen: false });
  return { label: `Message ${person.name}`, icon: 'message-outline', onSelect: openConversation };
}
