import { randomUUID } from 'node:crypto';
import { FILE_MAX_BYTES, FILES_PER_JOB } from '@embossa/domain/limits.js';
import sharp from 'sharp';
import { createClient } from '../../support/actors.js';
import {
  addDocument,
  buildPdf,
  createImage,
  downloadDocument,
  listStoredFiles,
  uploadDocument,
} from '../../support/files.js';
import { publishJob, readJob } from '../../support/jobs.js';
import { setUpServer } from '../../support/serverSuite.js';
import { waitUntil } from '../../support/waitUntil.js';

const HEIC_BYTES = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');
const JPEG_BYTES = await createImage({ width: 400, height: 400 }).jpeg().toBuffer();
const ROTATED_CLOCKWISE = 6;

const server = setUpServer();

let client;
let job;

beforeEach(async () => {
  client = await createClient(server);
  job = await publishJob(client);
});

describe('an accepted file', () => {
  test('comes back with the same name and bytes', async () => {
    const filename = 'Poder José 委任状 100%.pdf';
    const document = await addDocument(client, job, { filename });

    const { body, headers } = await downloadDocument(client, document);

    expect(document.name).toBe(filename);
    expect(headers['content-disposition']).toContain(`UTF-8''${encodeURIComponent(filename)}`);
    expect(body.equals(buildPdf())).toBe(true);
  });

  test('has no path separator in its name', async () => {
    const document = await addDocument(client, job, { name: '../Deed 1/2\\3.pdf' });

    expect(document.name).toBe('..-Deed 1-2-3.pdf');
  });

  test('gets its type from its content', async () => {
    const document = await addDocument(client, job, { filename: 'page.html' });

    await downloadDocument(client, document).expect('Content-Type', 'application/pdf');
  });

  test('can be exactly 20 MB', async () => {
    const bytes = buildPdf({ sizeBytes: FILE_MAX_BYTES });

    expect((await addDocument(client, job, { bytes })).sizeBytes).toBe(20 * 1024 * 1024);
  });

  test('is stored once when its upload is retried', async () => {
    const id = randomUUID();
    const first = await addDocument(client, job, { id });

    expect(await addDocument(client, job, { id })).toEqual(first);
    expect(await listStoredFiles(server)).toHaveLength(1);
  });
});

describe.each(['jpeg', 'png'])('a sideways %s image with a GPS position', (format) => {
  let metadata;

  beforeEach(async () => {
    const bytes = await createImage({ width: 40, height: 20 })
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '30/1 16/1 0/1' } })
      .withMetadata({ orientation: ROTATED_CLOCKWISE })
      .toFormat(format)
      .toBuffer();
    const { body } = await downloadDocument(client, await addDocument(client, job, { bytes }));
    metadata = await sharp(body).metadata();
  });

  test('is turned upright and keeps its format', () => {
    expect(metadata).toMatchObject({ format, width: 20, height: 40 });
  });

  test('loses its metadata', () => {
    expect(metadata.exif).toBeUndefined();
  });
});

test.each([
  ['HEIC bytes', 415, "That file isn't a PDF, JPEG or PNG.", HEIC_BYTES],
  ['HTML', 415, "That file isn't a PDF, JPEG or PNG.", Buffer.from('<!doctype html><p>Hi')],
  ['an empty file', 422, 'That file is empty.', Buffer.alloc(0)],
  ['a truncated JPEG', 422, 'That image is damaged.', JPEG_BYTES.subarray(0, 600)],
  ['20 MB and one byte', 413, 'larger than 20 MB', buildPdf({ sizeBytes: FILE_MAX_BYTES + 1 })],
])('%s named id.jpg gets %i, says %j and leaves no file', async (kind, status, reason, bytes) => {
  const { body } = await uploadDocument(client, job, { bytes, filename: 'id.jpg' }).expect(status);

  expect(body.error.message).toContain(reason);
  expect(await listStoredFiles(server)).toEqual([]);
});

test('an image that declares more pixels than the limit is refused', async () => {
  const bytes = Buffer.from(JPEG_BYTES);
  const heightOffset = bytes.indexOf(Buffer.from('ffc0', 'hex')) + 5;
  bytes.writeUInt16BE(20_000, heightOffset);
  bytes.writeUInt16BE(20_000, heightOffset + 2);

  const { body } = await uploadDocument(client, job, { bytes }).expect(422);

  expect(body.error.message).toBe('That image has over 110 megapixels.');
});

describe('no file is left', () => {
  test('by an upload with an invalid text part', async () => {
    await uploadDocument(client, job, { name: ' ' }).expect(422);

    expect(await listStoredFiles(server)).toEqual([]);
  });

  test("by an upload to someone else's job", async () => {
    await uploadDocument(await createClient(server), job).expect(403);

    expect(await listStoredFiles(server)).toEqual([]);
  });

  test('by an upload that the sender aborts', async () => {
    const partHeader =
      '--b\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n';
    const firstChunk = Buffer.concat([Buffer.from(partHeader), buildPdf()]);
    const abortController = new AbortController();
    const upload = fetch(`${server.url}/api/jobs/${job.id}/documents`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${client.token}`,
        'content-type': 'multipart/form-data; boundary=b',
      },
      body: new ReadableStream({ start: (stream) => stream.enqueue(firstChunk) }),
      duplex: 'half',
      signal: abortController.signal,
    });
    const countFiles = async () => (await listStoredFiles(server)).length;
    await waitUntil(async () => (await countFiles()) === 1);

    abortController.abort();

    await expect(upload).rejects.toMatchObject({ name: 'AbortError' });
    await waitUntil(async () => (await countFiles()) === 0);
  });
});

test('a job holds 50 files, also when uploads race for the last one', async () => {
  const responses = await Promise.all(
    Array.from({ length: FILES_PER_JOB + 2 }, () => uploadDocument(client, job)),
  );

  const errorCodes = responses.filter(({ ok }) => !ok).map(({ body }) => body.error.code);
  expect(errorCodes).toEqual(['too_many_files', 'too_many_files']);
  expect((await readJob(client, job)).documents).toHaveLength(50);
  expect(await listStoredFiles(server)).toHaveLength(50);
});
