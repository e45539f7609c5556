import { IconCircle } from '../../components/IconCircle';
import { PersonAvatar } from '../../components/PersonAvatar';

export function ConversationAvatar({ conversation, size }) {
  if (conversation.type === 'group') {
    return <IconCircle icon="account-group-outline" size={size} />;
  }
  return <PersonAvatar person={conversation.peer} size={size} />;
}
