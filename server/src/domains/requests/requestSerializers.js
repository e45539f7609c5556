import { serializeUserSummary } from '../profiles/userSummary.js';
import { signPhotoUrls, signThumbnailUrls } from '../uploads/photoUrls.js';

export function serializeRequest(context, request) {
  return {
    ...request,
    // JSON omits these sort keys. Rest destructuring would triple the cost of serializing a row this wide.
    priorityRank: undefined,
    openRank: undefined,
    assignee: serializeUserSummary(context, request.assignee),
    photoUrls: signPhotoUrls(context, request.photoIds),
    thumbnailUrls: signThumbnailUrls(context, request.photoIds),
  };
}

export function serializeComment(context, comment) {
  return { ...comment, author: serializeUserSummary(context, comment.author) };
}
