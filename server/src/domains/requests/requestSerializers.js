import { serializeUserSummary } from '../profiles/userSummary.js';
import { signPhotoUrls, signThumbnailUrls } from '../uploads/photoUrls.js';

export function serializeRequest(context, row) {
  const { priorityRank, openRank, ...request } = row;
  return {
    ...request,
    assignee: serializeUserSummary(context, request.assignee),
    photoUrls: signPhotoUrls(context, request.photoIds),
    thumbnailUrls: signThumbnailUrls(context, request.photoIds),
  };
}

export function serializeComment(context, comment) {
  return { ...comment, author: serializeUserSummary(context, comment.author) };
}
