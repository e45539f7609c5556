import { PagedList } from '../../components/lists/PagedList';
import { conversationApi } from '../../features/conversations/conversationApi';
import { ConversationCard } from '../../features/conversations/ConversationCard';
import { MessagesArtwork } from '../../features/conversations/MessagesArtwork';
import { useCachedList } from '../../hooks/useCachedQuery';

function renderConversation(conversation) {
  return <ConversationCard conversation={conversation} />;
}

export function ConversationsScreen({ navigation }) {
  const list = useCachedList(conversationApi.endpoints.listConversations);
  const startAction = {
    label: 'New message',
    icon: 'square-edit-outline',
    onPress: () => navigation.navigate('NewConversation'),
  };

  return (
    <PagedList
      list={list}
      layout="cards"
      renderItem={renderConversation}
      floatingAction={startAction}
      empty={{
        artwork: <MessagesArtwork />,
        title: 'No conversations yet',
        hint: 'Say hello to a neighbor, or start a group.',
        action: startAction,
      }}
    />
  );
}
