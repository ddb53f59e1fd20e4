import { promisify } from 'node:util';
import { ApiError } from '@majung/common/ApiError.js';
import { MAX_MEDIA_BYTES } from '@majung/common/rules/media.js';
import multer from 'multer';

const LIMITS = {
  files: 1,
  fields: 10,
  fieldSize: 1000,
  fieldNestingDepth: 0,
  fileSize: MAX_MEDIA_BYTES,
};

const createSizeError = () =>
  new ApiError('MEDIA_TOO_LARGE', `body.chunk exceeds ${MAX_MEDIA_BYTES} bytes`);

/** Streams the multipart file `chunk` into `directory`. Resolves to `{ fields, file }`. */
export async function parseChunkRequest(request, directory) {
  if (Number(request.headers['content-length']) > MAX_MEDIA_BYTES) throw createSizeError();
  // multer would wait forever for the events of a request that has already closed.
  if (request.destroyed) throw new ApiError('VALIDATION_FAILED', 'The request was aborted');
  const parseBody = promisify(multer({ dest: directory, limits: LIMITS }).single('chunk'));
  try {
    await parseBody(request, request.res);
  } catch (error) {
    if (error.code === 'LIMIT_FILE_SIZE') throw createSizeError();
    // A failed system call is the disk's fault. Any other error comes from the request.
    if (error.syscall) throw error;
    throw new ApiError('VALIDATION_FAILED', `Malformed multipart body: ${error.message}`);
  }
  if (!request.file?.size) {
    throw new ApiError('VALIDATION_FAILED', 'body.chunk: Expected a file of 1 byte or more');
  }
  return { fields: request.body, file: request.file };
}
