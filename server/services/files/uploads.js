import { rename, rm } from 'node:fs/promises';
import { FILE_MIME_TYPES } from '@embossa/domain/catalog.js';
import { fileTypeFromFile } from 'file-type';
import sharp from 'sharp';
import { runTransaction } from '../../database/transactions.js';
import { ApiError, FieldError } from '../../errors.js';
import { removeIfUnreferenced } from './cleanup.js';
import { DOCUMENTS_DIRECTORY, PHOTOS_DIRECTORY } from './storage.js';

const PHOTO_SIZE_PIXELS = 512;
const IMAGE_MAX_MEGAPIXELS = 110;
// The device has already compressed a scan once, and its small print must survive a second time.
const DOCUMENT_JPEG_QUALITY = 90;

// Each upload is processed once, so libvips's cache would only hold memory and file handles.
sharp.cache(false);

const DOCUMENT_RULES = {
  directory: DOCUMENTS_DIRECTORY,
  mimeTypes: FILE_MIME_TYPES,
  wrongTypeMessage: "That file isn't a PDF, JPEG or PNG.",
  // force: false leaves a PNG a PNG.
  transformImage: (image) => image.jpeg({ quality: DOCUMENT_JPEG_QUALITY, force: false }),
};

const PHOTO_RULES = {
  directory: PHOTOS_DIRECTORY,
  mimeTypes: ['image/jpeg', 'image/png'],
  wrongTypeMessage: "That file isn't a JPEG or PNG.",
  transformImage: (image) =>
    image.resize(PHOTO_SIZE_PIXELS, PHOTO_SIZE_PIXELS).flatten({ background: 'white' }).jpeg(),
};

async function detectMimeType(upload, { mimeTypes, wrongTypeMessage }) {
  if (upload.size === 0) throw new FieldError('file', 'That file is empty.');
  const mime = (await fileTypeFromFile(upload.path))?.mime;
  if (!mimeTypes.includes(mime)) throw new ApiError(415, 'wrong_file_type', wrongTypeMessage);
  return mime;
}

// Re-encoding applies the EXIF orientation and drops all metadata.
async function sanitizeImage(path, { transformImage }) {
  const outputPath = `${path}-sanitized`;
  try {
    await transformImage(
      sharp(path, {
        autoOrient: true,
        failOn: 'error',
        limitInputPixels: IMAGE_MAX_MEGAPIXELS * 1e6,
      }),
    ).toFile(outputPath);
  } catch (error) {
    await rm(outputPath, { force: true });
    throw new FieldError(
      'file',
      error.message.includes('exceeds pixel limit')
        ? `That image has over ${IMAGE_MAX_MEGAPIXELS} megapixels.`
        : 'That image is damaged.',
    );
  }
  await rename(outputPath, path);
}

const createUploadStore = (rules) => async (context, upload, saveRow) => {
  const mime = await detectMimeType(upload, rules);
  if (mime.startsWith('image/')) await sanitizeImage(upload.path, rules);
  const stored = await context.storage.saveFile(upload.path, rules.directory);
  try {
    return await runTransaction(context, (tx) => saveRow(tx, { ...stored, mime }));
  } finally {
    // A failure here must not hide the outcome of the transaction. removeStaleUploads repeats it.
    await removeIfUnreferenced(context, stored.filePath).catch((error) =>
      context.logger.warn({ err: error }, 'upload cleanup failed'),
    );
  }
};

/**
 * Both take `(context, upload, saveRow)`. They validate and store the upload, then call
 * `saveRow(tx, { filePath, sizeBytes, mime })`. The file stays only if a row now refers to it.
 */
export const storeDocument = createUploadStore(DOCUMENT_RULES);
export const storePhoto = createUploadStore(PHOTO_RULES);
