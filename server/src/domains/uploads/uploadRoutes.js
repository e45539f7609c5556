import { MAX_UPLOAD_MEGABYTES } from '@fanlight/contracts/uploads';
import { NotFoundError } from '../../errors.js';
import { acceptFile } from '../../http/fileUpload.js';
import { getPhotoFileName } from './photoFiles.js';
import { isPhotoUrlValid } from './photoUrls.js';
import * as uploadService from './uploadService.js';

const PHOTO_HEADERS = {
  'Cache-Control': 'private, max-age=86400, immutable',
  'Cross-Origin-Resource-Policy': 'cross-origin',
};

/** The signature authorizes the request, because image views send no bearer token. */
export function registerPhotoRoutes(router, context) {
  router.get('/uploads/:id/:variant', (request, response, next) => {
    const { id: uploadId, variant } = request.params;
    const { expires, signature } = request.query;
    if (!isPhotoUrlValid(context, { uploadId, variant, expires, signature })) {
      throw new NotFoundError();
    }
    const options = { root: context.config.uploadDirectory, headers: PHOTO_HEADERS };
    response.sendFile(getPhotoFileName(uploadId, variant), options, (error) => {
      if (error && !response.headersSent) {
        next(new NotFoundError());
      }
    });
  });
}

export function registerUploadRoutes(router, context) {
  router.post('/uploads', acceptFile({ maxMegabytes: MAX_UPLOAD_MEGABYTES }), async (request, response) => {
    response.status(201).json(await uploadService.createUpload(context, request.user, request.file.buffer));
  });
}
