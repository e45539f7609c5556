import { baseApi, definePagedList, patchListItem } from '../../api/baseApi';

// Lets a deletion refresh the feed without refetching the deleted post while its screen closes.
const FEED_TAG = { type: 'Post', id: 'LIST' };

export const postApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listPosts: build.infiniteQuery(definePagedList(FEED_TAG, () => ({ url: '/posts' }))),
    listPostComments: build.infiniteQuery(
      definePagedList('Comment', (postId) => ({ url: `/posts/${postId}/comments` })),
    ),
    getPost: build.query({
      query: (id) => ({ url: `/posts/${id}` }),
      providesTags: ['Post'],
    }),
    createPost: build.mutation({
      query: (data) => ({ method: 'POST', url: '/posts', data }),
      invalidatesTags: [FEED_TAG],
    }),
    deletePost: build.mutation({
      query: (id) => ({ method: 'DELETE', url: `/posts/${id}` }),
      invalidatesTags: [FEED_TAG],
    }),
    setPostLiked: build.mutation({
      query: ({ id, isLiked }) => ({ method: isLiked ? 'PUT' : 'DELETE', url: `/posts/${id}/like` }),
    }),
    createPostComment: build.mutation({
      query: ({ postId, ...data }) => ({ method: 'POST', url: `/posts/${postId}/comments`, data }),
      invalidatesTags: ['Comment'],
    }),
    deletePostComment: build.mutation({
      query: (id) => ({ method: 'DELETE', url: `/comments/${id}` }),
      invalidatesTags: ['Comment'],
    }),
  }),
});

export const {
  useCreatePostCommentMutation,
  useCreatePostMutation,
  useDeletePostCommentMutation,
  useDeletePostMutation,
  useSetPostLikedMutation,
} = postApi;

/** Changes a post in the feed and on its own screen. Invalidating it would refetch every loaded page. */
function patchCachedPost(postId, recipe) {
  return (dispatch) => {
    dispatch(patchListItem('listPosts', postId, recipe));
    dispatch(postApi.util.updateQueryData('getPost', postId, recipe));
  };
}

/** An idempotent thunk. */
export function patchPostLiked(postId, isLiked) {
  return patchCachedPost(postId, (post) => {
    if (post.isLiked !== isLiked) {
      post.isLiked = isLiked;
      post.likeCount += isLiked ? 1 : -1;
    }
  });
}

export function patchCommentCount(postId, countDelta) {
  return patchCachedPost(postId, (post) => {
    post.commentCount += countDelta;
  });
}
