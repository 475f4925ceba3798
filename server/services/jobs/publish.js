import { randomUUID } from 'node:crypto';
import { DEFAULT_LANGUAGE, getDocumentCategory } from '@embossa/domain/catalog.js';
import { getNextReminderTime } from '@embossa/domain/deadlines.js';
import { findWindowError } from '@embossa/domain/jobWindow.js';
import { buildNotifySql } from '../../database/eventChannel.js';
import { defineStatement } from '../../database/statements.js';
import { ApiError, ConflictError, FieldError, UnauthenticatedError } from '../../errors.js';
import { InactiveAccountError } from '../accounts/users.js';
import { geocodeAddress } from '../geocoding/geocode.js';
import { buildEnqueueSql } from '../queue.js';
import { buildJobStatusEvent } from './actions.js';
import { readJobDetail } from './detail.js';

// One statement, and so one transaction and one round trip. FOR SHARE waits for lockUser, so an
// account can't gain a job while it is being closed. `job` is null if none was inserted.
const INSERT_JOB = defineStatement(
  'insert-job',
  `WITH client AS (
    SELECT id, "displayName", "photoPath", "isActive", "suspendedAt", "deletedAt"
    FROM users WHERE id = $clientId FOR SHARE
  ), j AS (
    INSERT INTO jobs (id, "clientId", "idempotencyKey", "documentType", "documentCategory", mode, address,
      city, state, zip, lat, lng, "timeZone", "windowStart", "windowEnd", "signerCount", "witnessCount",
      language, "arrivalDetails", notes, "budgetCents", "nextReminderAt", "createdAt")
    SELECT $id, $clientId, $idempotencyKey, $documentType, $documentCategory, $mode, $address,
      $city, $state, $zip, $lat, $lng, $timeZone, $windowStart, $windowEnd, $signerCount, $witnessCount,
      $language, $arrivalDetails, $notes, $budgetCents, $nextReminderAt, $createdAt
    FROM client WHERE "isActive"
    ON CONFLICT ("clientId", "idempotencyKey") DO NOTHING RETURNING *
  ), event AS (
    INSERT INTO job_events ("jobId", type, "actorId", "actorRole", "createdAt")
    SELECT id, 'posted', "clientId", 'client', "createdAt" FROM j RETURNING *
  )
  SELECT (SELECT to_json(j) FROM j) AS job, to_json(client) AS client, (SELECT json_agg(event) FROM event) AS events,
    (SELECT task.id FROM j, ${buildEnqueueSql('announceJob', "json_build_object('jobId', j.id)")} task) AS "taskId",
    (SELECT ${buildNotifySql('$eventChunks::text[]')} FROM j) AS "chunkCount"
  FROM client`,
);

// The rest of what readJobDetail would return for a new job.
const NO_ACTIVITY = {
  notary: null,
  offers: [],
  payment: null,
  payout: null,
  documents: [],
  completion: null,
  review: null,
  isBlocked: false,
};

export function assertValidWindow(window, now) {
  const error = findWindowError(window, now);
  if (error) throw new FieldError(error.field, error.message);
}

/** The columns that are derived from a job's documentType, mode and address. */
export const deriveJobColumns = ({ documentType, mode, address }) => ({
  documentCategory: getDocumentCategory(documentType),
  ...geocodeAddress(address, { requireStreet: mode === 'mobile' }),
});

async function createJob(context, user, input, idempotencyKey) {
  const now = context.clock.now();
  const { windowStart, windowEnd } = input;
  const derivedColumns = deriveJobColumns(input);
  assertValidWindow(input, now);
  const id = randomUUID();
  const eventChunks = context.realtime.encodeEvents([
    buildJobStatusEvent({ id, status: 'open', clientId: user.id }),
  ]);
  const [{ job, client, events }] = await context.runStatement(INSERT_JOB, {
    witnessCount: 0,
    language: DEFAULT_LANGUAGE,
    ...input,
    ...derivedColumns,
    id,
    clientId: user.id,
    idempotencyKey,
    nextReminderAt: getNextReminderTime({ status: 'open', windowStart }, now),
    createdAt: now,
    eventChunks,
  });
  if (client.deletedAt || client.suspendedAt) throw new UnauthenticatedError();
  if (!client.isActive) throw new InactiveAccountError();
  if (!job) throw new ConflictError('duplicate_job', 'This job has already been published.');

  // to_json writes instants with an offset, and the API writes them with "Z".
  return Object.assign(
    job,
    { windowStart, windowEnd, createdAt: now, client, events },
    NO_ACTIVITY,
  );
}

/** Returns the job's detail. A repeated `idempotencyKey` returns the first job. */
export async function publishJob(context, user, input, idempotencyKey) {
  try {
    return await createJob(context, user, input, idempotencyKey);
  } catch (error) {
    // A repeat may be refused before its key is compared, as when its window is now too soon.
    const existing =
      idempotencyKey &&
      error instanceof ApiError &&
      (await context.models.Job.findOne({ where: { clientId: user.id, idempotencyKey } }));
    if (!existing) throw error;
    return readJobDetail(context, user, existing.id);
  }
}
