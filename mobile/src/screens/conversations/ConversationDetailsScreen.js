import { StyleSheet } from 'react-native';
import { AppText, Caption } from '../../components/AppText';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Panel } from '../../components/Panel';
import { QueryContent } from '../../components/states/QueryContent';
import { conversationApi } from '../../features/conversations/conversationApi';
import { ConversationAvatar } from '../../features/conversations/ConversationAvatar';
import { describeNeighbor, getConversationTitle } from '../../features/conversations/conversationLabels';
import { DirectDetails } from '../../features/conversations/DirectDetails';
import { GroupDetails } from '../../features/conversations/GroupDetails';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { spacing } from '../../styles/tokens';
import { formatCount } from '../../utils/textFormat';

export function ConversationDetailsScreen({ route }) {
  const query = useCachedQuery(conversationApi.endpoints.getConversation, route.params.id);

  return (
    <Screen title="Details">
      <QueryContent query={query} layout="rows">
        {(conversation) => (
          <ScrollContent onRefresh={query.refetch}>
            <Panel style={styles.summary}>
              <ConversationAvatar conversation={conversation} size={72} />
              <AppText variant="title" align="center" style={styles.title}>
                {getConversationTitle(conversation)}
              </AppText>
              <Caption>
                {conversation.type === 'group'
                  ? formatCount(conversation.members.length, 'member')
                  : describeNeighbor(conversation.peer)}
              </Caption>
            </Panel>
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

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: 2, paddingVertical: spacing.xl },
  title: { marginTop: spacing.sm },
});
