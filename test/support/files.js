import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { readBody } from './actors.js';

/** Bytes that are detected as a PDF and contain `text`, padded with spaces to `sizeBytes`. */
export function buildPdf({ text = 'Sample', sizeBytes = 1024 } = {}) {
  const bytes = Buffer.alloc(sizeBytes, ' ');
  bytes.write(`%PDF-1.7\n% ${text}\n`);
  return bytes;
}

/** A sharp pipeline of one solid color. Finish it with, for example, `.jpeg().toBuffer()`. */
export const createImage = ({ width = 40, height = 20, background = 'teal' } = {}) =>
  sharp({ create: { width, height, channels: 3, background } });

/** Makes the supertest `request` a multipart upload. Other keys become its text parts. */
export const attachFile = (
  request,
  { bytes = buildPdf(), filename = 'deed.pdf', ...fields } = {},
) => request.field(fields).attach('file', bytes, filename);

export const uploadDocument = (actor, job, file) =>
  attachFile(actor.post(`/jobs/${job.id}/documents`), file);

export const addDocument = (actor, job, file) => readBody(uploadDocument(actor, job, file));

/** The response's `body` is a Buffer. */
export const downloadDocument = (actor, document) =>
  actor.get(`/documents/${document.id}/file`).responseType('blob');

export const addCredential = (notary, file) =>
  readBody(attachFile(notary.post('/me/credentials'), { kind: 'insurance', ...file }));

export const setPhoto = async (actor) =>
  readBody(
    attachFile(actor.put('/me/photo'), {
      bytes: await createImage().jpeg().toBuffer(),
      filename: 'photo.jpg',
    }),
  );

/** The absolute path of every file in the server's files directory, partial uploads included. */
export async function listStoredFiles({ config }) {
  const entries = await readdir(config.filesDirectory, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));
}
