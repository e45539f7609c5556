import { useCallback } from 'react';
import { PagedList } from '../../components/lists/PagedList';
import { FeedArtwork } from '../../features/posts/FeedArtwork';
import { NewPostPrompt } from '../../features/posts/NewPostPrompt';
import { postApi } from '../../features/posts/postApi';
import { PostPanel } from '../../features/posts/PostPanel';
import { useCachedList } from '../../hooks/useCachedQuery';

export function FeedScreen({ navigation }) {
  const list = useCachedList(postApi.endpoints.listPosts);
  const openForm = () => navigation.navigate('PostForm');
  const renderPost = useCallback(
    (post) => <PostPanel post={post} onOpen={() => navigation.navigate('Post', { id: post.id })} />,
    [navigation],
  );

  return (
    <PagedList
      list={list}
      layout="cards"
      renderItem={renderPost}
      header={list.items?.length > 0 && <NewPostPrompt onPress={openForm} />}
      empty={{
        artwork: <FeedArtwork />,
        title: 'No posts yet',
        hint: 'Say hello, ask a question or share a find.',
        action: { label: 'Write a post', onPress: openForm },
      }}
    />
  );
}
