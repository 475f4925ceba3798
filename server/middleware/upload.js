import { FILE_MAX_BYTES } from '@embossa/domain/limits.js';
import { FILE_TOO_LARGE_MESSAGE } from '@embossa/domain/schemas/files.js';
import multer from 'multer';
import { ApiError, FieldError } from '../errors.js';

function convertUploadError(error) {
  if (error.code === 'LIMIT_FILE_SIZE')
    return new ApiError(413, 'too_large', FILE_TOO_LARGE_MESSAGE);
  // A failed system call, such as a write to a full disk, is the server's fault.
  return error.syscall ? error : new ApiError(400, 'unreadable', "That upload couldn't be read.");
}

/** Streams the multipart part "file" to storage.incomingDirectory and sets `request.file`. */
export function createUploadReceiver(storage) {
  const receiveFile = multer({
    dest: storage.incomingDirectory,
    defParamCharset: 'utf8',
    limits: {
      fileSize: FILE_MAX_BYTES,
      files: 1,
      fields: 8,
      fieldSize: 2048,
      fieldNestingDepth: 0,
      parts: 9,
    },
  }).single('file');

  return (request, response, next) =>
    receiveFile(request, response, (error) => {
      if (error) return next(convertUploadError(error));
      if (!request.file) return next(new FieldError('file', 'Choose a file to upload.'));
      request.body = { name: request.file.originalname, ...request.body };
      next();
    });
}
