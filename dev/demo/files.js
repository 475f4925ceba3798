import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { grayscale, PDFDocument } from 'pdf-lib';

const LINES_PER_PAGE = 22;

/** Writes `bytes` where the upload middleware would, and returns what it passes to services. */
export async function stageUpload({ storage }, bytes) {
  const path = join(storage.incomingDirectory, randomUUID());
  await writeFile(path, bytes);
  return { path, size: bytes.length };
}

export async function renderSamplePdf(title, pageCount = 1) {
  const pdf = await PDFDocument.create();
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
    const page = pdf.addPage([612, 792]);
    page.drawText(title, { x: 72, y: 700, size: 26 });
    page.drawText(`Sample with no legal effect. Page ${pageNumber} of ${pageCount}.`, {
      x: 72,
      y: 672,
      size: 13,
    });
    for (let line = 0; line < LINES_PER_PAGE; line += 1) {
      page.drawRectangle({
        x: 72,
        y: 620 - line * 22,
        width: line % 6 === 5 ? 260 : 468,
        height: 7,
        color: grayscale(0.88),
      });
    }
  }
  return Buffer.from(await pdf.save());
}
