import { buildContactSection, LEGAL_DOCUMENTS } from '@embossa/domain/legal/index.js';
import escapeHtml from 'escape-html';

const renderSection = ({ heading, paragraphs }) =>
  `<section><h2>${escapeHtml(heading)}</h2>${paragraphs.map((text) => `<p>${escapeHtml(text)}</p>`).join('')}</section>`;

const renderLink = ([slug, { title }]) => `<a href="/${slug}">${escapeHtml(title)}</a>`;

export const presentLegalPage = ({ title, summary, sections }, operator) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)} · Embossa</title>
<link rel="stylesheet" href="/page.css">
<main>
  <header><p class="eyebrow">Embossa</p><h1>${escapeHtml(title)}</h1><p>${escapeHtml(summary)}</p></header>
  ${[...sections, buildContactSection(operator)].map(renderSection).join('\n')}
  <nav>${Object.entries(LEGAL_DOCUMENTS).map(renderLink).join('')}</nav>
</main>
</html>`;
