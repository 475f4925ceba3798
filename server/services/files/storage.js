import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

export const PHOTOS_DIRECTORY = 'photos';
export const DOCUMENTS_DIRECTORY = 'documents';

async function flushToDisk(path) {
  const handle = await open(path, 'r');
  try {
    await handle.sync();
    return (await handle.stat()).size;
  } finally {
    await handle.close();
  }
}

/**
 * A stored file's `filePath` is relative to `rootDirectory` and never derived from user input. From
 * `saveFile` until `clearPendingMarker`, an empty file in `pendingDirectory` is named after it
 * (URI-encoded), so that a file whose row was never committed can be found after a crash.
 */
export async function createFileStorage(rootDirectory) {
  const resolvePath = (filePath) => join(rootDirectory, filePath);
  const resolveMarkerPath = (filePath) => resolvePath(`pending/${encodeURIComponent(filePath)}`);
  for (const directory of ['incoming', 'pending', PHOTOS_DIRECTORY, DOCUMENTS_DIRECTORY]) {
    await mkdir(resolvePath(directory), { recursive: true, mode: 0o700 });
  }

  return {
    rootDirectory,
    incomingDirectory: resolvePath('incoming'),
    pendingDirectory: resolvePath('pending'),
    async saveFile(sourcePath, directory) {
      const filePath = `${directory}/${randomUUID()}`;
      const sizeBytes = await flushToDisk(sourcePath);
      await writeFile(resolveMarkerPath(filePath), '');
      await rename(sourcePath, resolvePath(filePath));
      // Until its directory is flushed, a power loss can undo the rename of an acknowledged file.
      await flushToDisk(resolvePath(directory));
      return { filePath, sizeBytes };
    },
    clearPendingMarker: (filePath) => rm(resolveMarkerPath(filePath), { force: true }),
    removeFiles: (filePaths) =>
      Promise.all(filePaths.map((filePath) => rm(resolvePath(filePath), { force: true }))),
  };
}
