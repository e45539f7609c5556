import { array, object } from 'yup';
import { buildOptionalTextField, buildTextField } from './fields.js';
import { buildPhotoIdsField } from './uploads.js';

export const MAX_POST_IMAGE_COUNT = 4;
export const MAX_POST_LENGTH = 5000;
export const MAX_POST_COMMENT_LENGTH = 2000;

/** The text is required only when the list named `imageFieldName` is empty. */
function buildPostTextField(imageFieldName) {
  return buildOptionalTextField({ maxLength: MAX_POST_LENGTH }).test(
    'hasContent',
    'Write something or add a photo.',
    (text, { parent }) => text !== '' || parent[imageFieldName]?.length > 0,
  );
}

export const postSchema = object({
  text: buildPostTextField('imageIds'),
  imageIds: buildPhotoIdsField(MAX_POST_IMAGE_COUNT),
});

/** The form holds photos that are not uploaded yet. */
export const postFormSchema = object({
  text: buildPostTextField('photos'),
  photos: array(),
});

export const postCommentSchema = object({
  text: buildTextField({ maxLength: MAX_POST_COMMENT_LENGTH }).required('Write a comment.'),
});
