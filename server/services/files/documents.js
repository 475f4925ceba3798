import { canViewPrivateDetails, getViewerRole } from '@embossa/domain/lifecycle.js';
import { FILES_PER_JOB } from '@embossa/domain/limits.js';
import { getFirstName } from '@embossa/domain/text.js';
import { runTransaction } from '../../database/transactions.js';
import { ConflictError, ForbiddenError, NotFoundError } from '../../errors.js';
import { lockOwnAccount } from '../accounts/users.js';
import { assertCanContact } from '../chat/access.js';
import { assertActionAllowed, emitJobChange, getOtherPartyId, lockJob } from '../jobs/actions.js';
import { createNotifications } from '../notifications/create.js';
import { deleteFileRows } from './cleanup.js';
import { storeDocument } from './uploads.js';

function notifyOtherParty(tx, job, uploader) {
  const title = `${getFirstName(uploader.displayName)} shared a file`;
  const body = `It's with the documents of your ${job.documentType} job.`;
  return createNotifications(tx, [
    {
      userIds: [getOtherPartyId(job, uploader)],
      actorId: uploader.id,
      jobId: job.id,
      type: 'document',
      title,
      body,
    },
  ]);
}

export const addDocument = (context, user, jobId, upload, { id, name }) =>
  storeDocument(context, upload, async (tx, file) => {
    const { clock, models, transaction } = tx;
    const job = await lockJob(tx, jobId);
    assertActionAllowed(tx, job, user, 'addDocument');
    const existing = id && (await models.SharedDoc.findByPk(id, { transaction }));
    if (existing?.jobId === jobId && existing.uploaderId === user.id) return existing;
    if (existing) throw new ConflictError('duplicate_id', 'That upload id is already in use.');
    if (job.notaryId) await assertCanContact(tx, job);
    if ((await models.SharedDoc.count({ where: { jobId }, transaction })) >= FILES_PER_JOB) {
      throw new ConflictError(
        'too_many_files',
        `A job holds up to ${FILES_PER_JOB} files. Remove one first.`,
      );
    }

    const uploader = await lockOwnAccount(tx, user);
    if (job.notaryId) await notifyOtherParty(tx, job, uploader);
    emitJobChange(tx, job);
    return models.SharedDoc.create(
      { ...file, id, jobId, name, uploaderId: user.id, uploadedAt: clock.now() },
      { transaction },
    );
  });

export async function findDocument({ models, transaction }, user, documentId) {
  const document = await models.SharedDoc.findByPk(documentId, { include: 'job', transaction });
  if (!document || !canViewPrivateDetails(document.job, getViewerRole(document.job, user)))
    throw new NotFoundError('file');
  return document;
}

export const removeDocument = (context, user, documentId) =>
  runTransaction(context, async (tx) => {
    const document = await findDocument(tx, user, documentId);
    if (document.uploaderId !== user.id)
      throw new ForbiddenError('Only the person who added a file can remove it.');
    const job = await lockJob(tx, document.jobId);
    await deleteFileRows(tx, tx.models.SharedDoc, { id: documentId });
    emitJobChange(tx, job);
  });
