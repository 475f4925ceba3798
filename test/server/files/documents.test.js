import { jest } from '@jest/globals';
import { listItems, listNotifications } from '../../support/accounts.js';
import { addDocument, downloadDocument, listStoredFiles } from '../../support/files.js';
import { createOfferedJob, payForOffer, readJob } from '../../support/jobs.js';
import { setUpServer } from '../../support/serverSuite.js';
import { connectSocket, sendMessage } from '../../support/sockets.js';

const server = setUpServer({ logLevel: 'silent' });

describe('a document that the client added while the job was Open', () => {
  let client;
  let notary;
  let job;
  let document;

  beforeEach(async () => {
    const scenario = await createOfferedJob(server);
    ({ client, notary, job } = scenario);
    document = await addDocument(client, job);
    await payForOffer(client, scenario.offer);
  });

  const removeDocument = () => client.delete(`/documents/${document.id}`);

  test('is listed for the accepted notary', async () => {
    expect((await readJob(notary, job)).documents).toEqual([document]);
  });

  test('needs the token at its url', async () => {
    expect((await fetch(document.url)).status).toBe(401);
  });

  test('downloads as an attachment that is neither cached nor sniffed', async () => {
    const { headers } = await downloadDocument(notary, document).expect(200);

    expect(headers).toMatchObject({
      'content-disposition': expect.stringMatching(/^attachment; filename="?deed\.pdf/),
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
    });
  });

  test('serves a byte range', async () => {
    const { body } = await downloadDocument(notary, document)
      .set('Range', 'bytes=1-3')
      .expect(206)
      .expect('Content-Range', `bytes 1-3/${document.sizeBytes}`);

    expect(body.toString()).toBe('PDF');
  });

  test('refuses a byte range past its end', async () => {
    await downloadDocument(notary, document).set('Range', 'bytes=5000-').expect(416);
  });

  test('is gone from the job and the disk once its uploader removes it', async () => {
    await removeDocument().expect(204);

    expect((await readJob(notary, job)).documents).toEqual([]);
    expect(await listStoredFiles(server)).toEqual([]);
  });

  test('leaves its chat message behind when it is removed', async () => {
    await sendMessage(await connectSocket(client), job, { attachmentId: document.id });

    await removeDocument();

    expect(await listItems(notary, `/jobs/${job.id}/messages`)).toMatchObject([
      { body: 'Hello', attachment: null },
    ]);
  });

  test('is deleted from the disk by the queue if the first attempt fails', async () => {
    jest.spyOn(server.context.storage, 'removeFiles').mockRejectedValueOnce(new Error('EIO'));
    await removeDocument().expect(204);

    await server.runTasks();

    expect(await listStoredFiles(server)).toEqual([]);
  });

  test("can't be claimed by another upload with its id", async () => {
    await expect(addDocument(notary, job, { id: document.id })).rejects.toThrow('duplicate_id');
  });

  test('raises no notification, unlike one added after acceptance', async () => {
    await addDocument(client, job);

    expect(await listNotifications(notary, 'document')).toMatchObject([
      { title: 'Maya shared a file', jobId: job.id },
    ]);
  });
});
