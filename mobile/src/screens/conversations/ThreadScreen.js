import { StyleSheet, View } from 'react-native';
import { isUnavailableRecordError } from '../../api/apiError';
import { IconButton } from '../../components/IconButton';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { Screen } from '../../components/layout/Screen';
import { conversationApi } from '../../features/conversations/conversationApi';
import { getConversationTitle } from '../../features/conversations/conversationLabels';
import { MessageList } from '../../features/conversations/MessageList';
import { ThreadFooter } from '../../features/conversations/ThreadFooter';
import { ListingSummaryRow } from '../../features/listings/ListingSummaryRow';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { spacing } from '../../styles/tokens';

/** The optional `params.conversation` draws the screen at once, and offline for a thread that was never opened. */
export function ThreadScreen({ navigation, route: { params } }) {
  const query = useCachedQuery(conversationApi.endpoints.getConversation, params.id);
  const initialConversation = isUnavailableRecordError(query.error) ? undefined : params.conversation;

  return (
    <QueryScreen title="Conversation" query={{ ...query, data: query.data ?? initialConversation }}>
      {(conversation) => (
        <Screen
          key={conversation.id}
          title={getConversationTitle(conversation)}
          offlineHint="Messages send when you reconnect"
          headerAction={
            <IconButton
              icon="dots-horizontal"
              label="Conversation details"
              onPress={() => navigation.navigate('ConversationDetails', { id: conversation.id })}
              style={styles.detailsButton}
            />
          }
          footer={<ThreadFooter conversation={conversation} />}
        >
          {conversation.listing && (
            <View style={styles.listing}>
              <ListingSummaryRow listing={conversation.listing} />
            </View>
          )}
          <MessageList conversation={conversation} />
        </Screen>
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  detailsButton: { marginRight: -spacing.sm },
  listing: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
