import { readdir, rm } from 'node:fs/promises';
import { statSync } from 'node:fs';
import { join } from 'node:path';
import { addHours, hasPassed } from '@embossa/domain/instants.js';
import { enqueueTask } from '../queue.js';

const STALE_UPLOAD_HOURS = 6;

/** Removes stored files once `tx` commits. The queued task covers a crash right after the commit. */
export async function deleteFiles(tx, filePaths) {
  if (filePaths.length === 0) return;
  await enqueueTask(tx, 'removeFiles', { filePaths });
  tx.runAfterCommit(({ storage }) => storage.removeFiles(filePaths));
}

/** Deletes the rows of `Model` that match `where`, with their stored files. */
export async function deleteFileRows(tx, Model, where) {
  const { transaction } = tx;
  const rows = await Model.findAll({ attributes: ['filePath'], where, transaction });
  const filePaths = rows.map(({ filePath }) => filePath);
  await Model.destroy({ where: { filePath: filePaths }, transaction });
  await deleteFiles(tx, filePaths);
}

export async function removeIfUnreferenced({ models, storage }, filePath) {
  const referenceCounts = await Promise.all([
    models.SharedDoc.count({ where: { filePath } }),
    models.CredentialDoc.count({ where: { filePath } }),
    models.User.count({ where: { photoPath: filePath } }),
  ]);
  if (referenceCounts.every((count) => count === 0)) await storage.removeFiles([filePath]);
  await storage.clearPendingMarker(filePath);
}

// File times follow the system clock.
async function listStaleNames(directory) {
  return (await readdir(directory)).filter((name) => {
    const stats = statSync(join(directory, name), { throwIfNoEntry: false });
    return stats && hasPassed(addHours(stats.mtime, STALE_UPLOAD_HOURS), Date.now());
  });
}

/** Removes what a crashed process left: partial uploads, and stored files that never got a row. */
export async function removeStaleUploads(context) {
  const { incomingDirectory, pendingDirectory } = context.storage;
  for (const name of await listStaleNames(incomingDirectory))
    await rm(join(incomingDirectory, name), { force: true });
  for (const name of await listStaleNames(pendingDirectory))
    await removeIfUnreferenced(context, decodeURIComponent(name));
}
