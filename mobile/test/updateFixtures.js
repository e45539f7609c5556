import { MANAGER } from './userFixtures';

export function buildUpdate(overrides = {}) {
  return {
    id: 'update-1',
    authorId: MANAGER.id,
    author: { id: MANAGER.id, name: MANAGER.name, role: 'manager', unitLabel: null, avatarUrl: null },
    title: 'Window cleaning',
    body: 'The crew starts on Monday.',
    urgent: false,
    isPinned: false,
    imageId: null,
    imageUrl: null,
    thumbnailUrl: null,
    isRead: true,
    createdAt: new Date().toISOString(),
    editedAt: null,
    ...overrides,
  };
}
