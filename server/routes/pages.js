import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { LEGAL_DOCUMENTS } from '@embossa/domain/legal/index.js';
import express, { Router } from 'express';
import { presentLegalPage } from '../presenters/legalPage.js';
import { PHOTOS_DIRECTORY } from '../services/files/storage.js';

const PAGES_DIRECTORY = fileURLToPath(new URL('../pages', import.meta.url));
const PDFJS_DIRECTORY = dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));

/** Everything that a browser or web view loads by URL, with no token. */
export function createPagesRouter({ config, storage }) {
  const router = Router();
  for (const [slug, document] of Object.entries(LEGAL_DOCUMENTS)) {
    const html = presentLegalPage(document, config.operator);
    router.get(`/${slug}`, (request, response) => response.type('html').send(html));
  }
  // A photo's name is random and changes with its content.
  router.use(
    `/${PHOTOS_DIRECTORY}`,
    express.static(join(storage.rootDirectory, PHOTOS_DIRECTORY), {
      maxAge: '1d',
      immutable: true,
      setHeaders: (response) => response.type('jpeg'),
    }),
  );
  router.use('/viewer/pdfjs', express.static(PDFJS_DIRECTORY));
  router.use(express.static(PAGES_DIRECTORY));
  return router;
}
