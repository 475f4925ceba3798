import { LEGAL_DOCUMENTS } from '@embossa/domain/legal/index.js';
import supertest from 'supertest';
import { setUpServer } from '../../support/serverSuite.js';

const OPERATOR = { name: 'Seal & <Stamp> LLC', email: 'help@example.com' };

const server = setUpServer({ operator: OPERATOR });

const readPage = async (slug) =>
  (await supertest(server.url).get(`/${slug}`).expect(200).expect('Content-Type', /html/)).text;

test.each(['privacy', 'terms', 'about'])("/%s publishes all of the app's text", async (slug) => {
  const { title, sections } = LEGAL_DOCUMENTS[slug];
  const texts = [title, ...sections.flatMap(({ heading, paragraphs }) => [heading, ...paragraphs])];

  const html = (await readPage(slug)).replaceAll('&#39;', "'").replaceAll('&quot;', '"');

  expect(texts.filter((text) => !html.includes(text))).toEqual([]);
});

test.each(['terms', 'about'])('/%s says that Embossa gives no legal advice', async (slug) => {
  expect(await readPage(slug)).toContain('Embossa gives no legal advice.');
});

test('/about credits the ZIP code data', async () => {
  expect(await readPage('about')).toContain('GeoNames (CC BY 4.0)');
});

test('a page names the operator from the settings, as text', async () => {
  expect(await readPage('privacy')).toContain(
    'run by Seal &amp; &lt;Stamp&gt; LLC. Write to help@example.com',
  );
});

test('the app can read the same operator', async () => {
  await supertest(server.url).get('/api/operator').expect(200, OPERATOR);
});
