import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { QueryContent } from '../../components/states/QueryContent';
import { conversationApi } from '../../features/conversations/conversationApi';
import { DirectDetails } from '../../features/conversations/DirectDetails';
import { GroupDetails } from '../../features/conversations/GroupDetails';
import { useCachedQuery } from '../../hooks/useCachedQuery';

export function ConversationDetailsScreen({ route }) {
  const query = useCachedQuery(conversationApi.endpoints.getConversation, route.params.id);

  return (
    <Screen title="Details">
      <QueryContent query={query} layout="rows">
        {(conversation) => (
          <ScrollContent onRefresh={query.refetch}>
            {conversation.type === 'group' ? (
              <GroupDetails group={conversation} />
            ) : (
              <DirectDetails conversation={conversation} />
            )}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
