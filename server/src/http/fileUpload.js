import multer from 'multer';
import { MalformedRequestError, TooLargeError, ValidationError } from '../errors.js';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const MULTIPART_OVERHEAD_BYTES = 16 * 1024;

/** Middleware that reads the multipart part named `file` into `request.file.buffer`. */
export function acceptFile({ maxMegabytes }) {
  const maxBytes = maxMegabytes * BYTES_PER_MEGABYTE;
  const tooLargeMessage = `That file is too large. The limit is ${maxMegabytes} MB.`;
  const limits = { fileSize: maxBytes, files: 1, fields: 4, fieldSize: 1024 };
  const parseMultipart = multer({ limits }).single('file');

  return (request, response, next) => {
    if (Number(request.headers['content-length']) > maxBytes + MULTIPART_OVERHEAD_BYTES) {
      throw new TooLargeError(tooLargeMessage);
    }
    parseMultipart(request, response, (error) => {
      if (error?.code === 'LIMIT_FILE_SIZE') {
        next(new TooLargeError(tooLargeMessage));
      } else if (error) {
        next(new MalformedRequestError());
      } else if (!request.file) {
        next(new ValidationError({ file: 'Choose a file.' }));
      } else {
        next();
      }
    });
  };
}
