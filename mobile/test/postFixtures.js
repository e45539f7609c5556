import { RESIDENT } from './userFixtures';

export const NEIGHBOR = {
  id: 'user-sam',
  name: 'Sam Okafor',
  role: 'resident',
  unitLabel: '7A',
  avatarUrl: null,
};

export function buildPost({ author = NEIGHBOR, ...overrides } = {}) {
  return {
    id: 'post-1',
    authorId: author.id,
    author,
    text: 'Fresh basil in the mail room',
    imageIds: [],
    imageUrls: [],
    thumbnailUrls: [],
    likeCount: 2,
    isLiked: false,
    commentCount: 0,
    hidden: false,
    reportCount: 0,
    createdAt: '2027-01-04T17:00:00.000Z',
    ...overrides,
  };
}

export function buildPostComment({ author = RESIDENT, ...overrides } = {}) {
  return {
    id: 'comment-1',
    postId: 'post-1',
    authorId: author.id,
    author,
    text: 'Thank you!',
    createdAt: '2027-01-04T17:05:00.000Z',
    ...overrides,
  };
}
