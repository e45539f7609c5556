import { MAX_POST_COMMENT_LENGTH } from '@fanlight/contracts/posts';
import { useDispatch } from 'react-redux';
import { Composer } from '../../components/Composer';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { SectionHeading } from '../../components/SectionHeading';
import { QueryContent } from '../../components/states/QueryContent';
import { useScrollToSentComment } from '../../features/comments/useScrollToSentComment';
import { patchCommentCount, postApi, useCreatePostCommentMutation } from '../../features/posts/postApi';
import { PostCommentList } from '../../features/posts/PostCommentList';
import { PostPanel } from '../../features/posts/PostPanel';
import { useCachedList, useCachedQuery } from '../../hooks/useCachedQuery';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { joinDetails } from '../../utils/textFormat';

export function PostScreen({ route }) {
  const closeScreen = useCloseScreen();
  const postId = route.params.id;
  const dispatch = useDispatch();
  const postQuery = useCachedQuery(postApi.endpoints.getPost, postId);
  const commentList = useCachedList(postApi.endpoints.listPostComments, postId);
  const [createComment] = useCreatePostCommentMutation();
  const { trackSentComment, scrollProps } = useScrollToSentComment(commentList.items);

  async function sendComment(text) {
    trackSentComment(await createComment({ postId, text }).unwrap());
    dispatch(patchCommentCount(postId, 1));
  }

  return (
    <Screen
      title="Post"
      offlineHint="Reconnect to like or comment"
      footer={
        postQuery.data && (
          <Composer placeholder="Add a comment" maxLength={MAX_POST_COMMENT_LENGTH} onSend={sendComment} />
        )
      }
    >
      <QueryContent query={postQuery}>
        {(post) => (
          <ScrollContent
            onRefresh={() => Promise.all([postQuery.refetch(), commentList.refetch()])}
            {...scrollProps}
          >
            <PostPanel post={post} onUnavailable={closeScreen} />
            <SectionHeading title={joinDetails('Comments', post.commentCount)} />
            <PostCommentList list={commentList} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
