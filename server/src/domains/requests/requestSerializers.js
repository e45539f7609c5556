import { serializeUserSummary } from '../profiles/userSummary.js';
import { signPhotoUrl, signThumbnailUrl } from '../uploads/photoUrls.js';

export function serializeRequest(context, row) {
  const { priorityRank, openRank, ...request } = row;
  return {
    ...request,
    assignee: serializeUserSummary(context, request.assignee),
    photoUrls: request.photoIds.map((photoId) => signPhotoUrl(context, photoId)),
    thumbnailUrls: request.photoIds.map((photoId) => signThumbnailUrl(context, photoId)),
  };
}

export function serializeComment(context, comment) {
  return { ...comment, author: serializeUserSummary(context, comment.author) };
}
