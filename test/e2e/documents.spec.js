import { readFile } from 'node:fs/promises';
import { renderSamplePdf } from '@embossa/dev/demo/files.js';
import { expect } from '@playwright/test';
import sharp from 'sharp';
import { addDocument, buildPdf, createImage, downloadDocument } from '../support/files.js';
import { createScheduledJob, readJob } from '../support/jobs.js';
import { test } from './support/fixtures.js';
import { getButton, getGroup, pressButton, pressSheetButton, selectFile } from './support/ui.js';

const PDF_FILE = {
  name: 'Poder José 委任状 100%.pdf',
  mimeType: 'application/pdf',
  buffer: buildPdf(),
};

let scenario;
let page;

test.beforeEach(async ({ server, openApp }) => {
  scenario = await createScheduledJob(server);
  page = await openApp(scenario.client, `/jobs/${scenario.job.id}`);
});

async function uploadFile(file, source) {
  await pressButton(page, 'Add a document');
  await selectFile(page, file, source);
}

test('a file shared in chat reaches the notary with its name and bytes', async ({ openApp }) => {
  const notaryPage = await openApp(scenario.notary, `/jobs/${scenario.job.id}/chat`);
  const buffer = await renderSamplePdf('Power of attorney');
  await pressButton(page, 'Share a file');
  await selectFile(page, { ...PDF_FILE, buffer });

  await pressButton(notaryPage, /^Poder José 委任状 100%\.pdf/);
  const [download] = await Promise.all([
    notaryPage.waitForEvent('download'),
    pressButton(notaryPage, 'Share'),
  ]);

  expect(await readFile(await download.path())).toEqual(buffer);
});

test('the viewer reaches the last page of a 150-page PDF', async () => {
  await addDocument(scenario.notary, scenario.job, {
    bytes: await renderSamplePdf('Loan package', 150),
  });
  await pressButton(page, /^deed\.pdf/);
  const viewer = page.frameLocator('iframe');

  await viewer.locator('[data-page-number="150"]').scrollIntoViewIfNeeded();

  await expect(viewer.getByText('Sample with no legal effect. Page 150 of 150.')).toBeVisible();
});

test('the viewer zooms into an image', async () => {
  await addDocument(scenario.notary, scenario.job, {
    bytes: await createImage().png().toBuffer(),
    filename: 'id.png',
  });
  await pressButton(page, /^id\.png/);
  const viewer = page.frameLocator('iframe');

  await pressButton(viewer, 'Zoom in');

  await expect(viewer.getByRole('img')).toHaveCSS('width', '487.5px');
});

test('a large photo is scaled down and re-encoded before upload', async () => {
  const buffer = await createImage({ width: 4800, height: 3600 }).png().toBuffer();

  await uploadFile({ name: 'scan.png', mimeType: 'image/png', buffer }, 'Photo library');
  await expect(getButton(page, /^scan\.jpg/)).toBeVisible();

  const { documents } = await readJob(scenario.client, scenario.job);
  const { body } = await downloadDocument(scenario.client, documents[0]);
  expect(await sharp(body).metadata()).toMatchObject({ format: 'jpeg', width: 2400, height: 1800 });
});

test("a refused upload shows the server's reason", async () => {
  await uploadFile({ ...PDF_FILE, buffer: Buffer.from('<html></html>') });

  await expect(page.getByRole('alert')).toContainText("isn't a PDF, JPEG or PNG");
});

test('a failed upload can be retried', async () => {
  await page.route('**/documents', (route) => route.abort(), { times: 1 });
  await uploadFile(PDF_FILE);

  await pressButton(page, 'Retry upload');

  await expect(getButton(page, `Remove ${PDF_FILE.name}`)).toBeVisible();
});

test('an upload in progress can be cancelled', async () => {
  await page.route('**/documents', () => {});
  await uploadFile(PDF_FILE);
  await expect(page.getByRole('progressbar', { name: /^Uploading/ })).toBeVisible();

  await pressButton(page, 'Cancel upload');

  await expect(getGroup(page, 'Documents')).not.toContainText(PDF_FILE.name);
});

test('the uploader can remove a file', async ({ server }) => {
  await addDocument(scenario.client, scenario.job);

  await pressButton(page, 'Remove deed.pdf');
  await pressSheetButton(page, 'Remove');

  await expect(getGroup(page, 'Documents')).not.toContainText('deed.pdf');
  expect(await server.models.SharedDoc.count()).toBe(0);
});
