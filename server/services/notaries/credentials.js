import { CREDENTIALS_PER_NOTARY } from '@embossa/domain/limits.js';
import { runTransaction } from '../../database/transactions.js';
import { ConflictError, NotFoundError } from '../../errors.js';
import { lockOwnAccount } from '../accounts/users.js';
import { deleteFileRows } from '../files/cleanup.js';
import { storeDocument } from '../files/uploads.js';

export const listCredentials = ({ models }, user) =>
  models.CredentialDoc.findAll({ where: { notaryId: user.id }, order: [['uploadedAt', 'DESC']] });

export async function findCredential({ models, transaction }, user, id) {
  const credential = await models.CredentialDoc.findOne({
    where: { id, notaryId: user.id },
    transaction,
  });
  if (!credential) throw new NotFoundError('document');
  return credential;
}

export const addCredential = (context, user, upload, details) =>
  storeDocument(context, upload, async (tx, file) => {
    const { clock, models, transaction } = tx;
    await lockOwnAccount(tx, user);
    const existing =
      details.id && (await models.CredentialDoc.findByPk(details.id, { transaction }));
    if (existing?.notaryId === user.id) return existing;
    if (existing) throw new ConflictError('duplicate_id', 'That upload id is already in use.');
    if (
      (await models.CredentialDoc.count({ where: { notaryId: user.id }, transaction })) >=
      CREDENTIALS_PER_NOTARY
    ) {
      throw new ConflictError(
        'too_many_files',
        `You can keep up to ${CREDENTIALS_PER_NOTARY} documents. Remove one first.`,
      );
    }
    return models.CredentialDoc.create(
      { ...file, ...details, notaryId: user.id, uploadedAt: clock.now() },
      { transaction },
    );
  });

export const removeCredential = (context, user, id) =>
  runTransaction(context, async (tx) => {
    await findCredential(tx, user, id);
    await deleteFileRows(tx, tx.models.CredentialDoc, { id });
  });
