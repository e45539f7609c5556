import { conversationApi } from './conversationApi';

function selectUnreadCount({ data }) {
  return { unreadCount: data?.pages[0].unreadCount ?? 0 };
}

export function useUnreadMessageCount() {
  const { unreadCount } = conversationApi.endpoints.listConversations.useInfiniteQuery(undefined, {
    selectFromResult: selectUnreadCount,
    // Socket events keep the count current.
    refetchOnMountOrArgChange: false,
  });
  return unreadCount;
}
