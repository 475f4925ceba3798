import { DEFAULT_LANGUAGE, getDocumentCategory } from '@embossa/domain/catalog.js';
import { getNextReminderTime } from '@embossa/domain/deadlines.js';
import { findWindowError } from '@embossa/domain/jobWindow.js';
import { runTransaction } from '../../database/transactions.js';
import { FieldError } from '../../errors.js';
import { InactiveAccountError, lockOwnAccount } from '../accounts/users.js';
import { geocodeAddress } from '../geocoding/geocode.js';
import { enqueueTask } from '../queue.js';
import { emitJobChange } from './actions.js';
import { readJobDetail } from './detail.js';

export function assertValidWindow(window, now) {
  const error = findWindowError(window, now);
  if (error) throw new FieldError(error.field, error.message);
}

/** The columns that are derived from a job's documentType, mode and address. */
export const deriveJobColumns = ({ documentType, mode, address }) => ({
  documentCategory: getDocumentCategory(documentType),
  ...geocodeAddress(address, { requireStreet: mode === 'mobile' }),
});

/** Returns the job's detail. A repeated `idempotencyKey` returns the first job. */
export async function publishJob(context, user, input, idempotencyKey) {
  const { id } = await runTransaction(context, async (tx) => {
    const { clock, models, transaction } = tx;
    const client = await lockOwnAccount(tx, user);
    const existing =
      idempotencyKey &&
      (await models.Job.findOne({ where: { clientId: user.id, idempotencyKey }, transaction }));
    if (existing) return existing;
    if (!client.isActive) throw new InactiveAccountError();

    const now = clock.now();
    const columns = {
      witnessCount: 0,
      language: DEFAULT_LANGUAGE,
      ...input,
      ...deriveJobColumns(input),
      status: 'open',
    };
    assertValidWindow(input, now);
    const job = await models.Job.create(
      {
        ...columns,
        clientId: user.id,
        idempotencyKey,
        nextReminderAt: getNextReminderTime(columns, now),
        createdAt: now,
      },
      { transaction },
    );
    await models.JobEvent.create(
      { jobId: job.id, type: 'posted', actorId: user.id, actorRole: user.role, createdAt: now },
      { transaction },
    );
    await enqueueTask(tx, 'announceJob', { jobId: job.id });
    emitJobChange(tx, job);
    return job;
  });
  return readJobDetail(context, user, id);
}
