import { addDays, addMinutes, hasPassed } from '@embossa/domain/instants.js';

export const HOLD_LIFETIME_DAYS = 7;
export const TIMEOUT_SECONDS = 15;

export function createHoldMethods({ findRow, requireRow }, { clock, publicUrl }) {
  async function readHold({ intentId }) {
    const { status, amountCents, capturedCents, refundedCents, expiresAt, unreachableUntil } =
      await requireRow('SELECT * FROM stand_in.holds WHERE id = $1', [intentId]);
    if (unreachableUntil && !hasPassed(unreachableUntil, clock.now()))
      throw new Error(`Simulated timeout for intent ${intentId}`);
    const hasLapsed = status === 'held' && hasPassed(expiresAt, clock.now());
    return {
      status: hasLapsed ? 'lapsed' : status,
      amountCents,
      capturedCents,
      refundedCents,
      expiresAt,
    };
  }

  /** Applies `assignments` once per idempotencyKey, and only to a hold in one of `statuses`. */
  async function updateHold({ intentId, idempotencyKey }, statuses, assignments, ...values) {
    const { status } = await readHold({ intentId });
    if (statuses.includes(status)) {
      await findRow(
        `UPDATE stand_in.holds SET ${assignments}, "appliedKeys" = array_append("appliedKeys", $2)
         WHERE id = $1 AND $2 <> ALL("appliedKeys") AND status = ANY($3)`,
        [intentId, idempotencyKey, statuses, ...values],
      );
    }
    return readHold({ intentId });
  }

  return {
    async openHold({ idempotencyKey, amountCents, returnUrl }) {
      const { id } = await findRow(
        `INSERT INTO stand_in.holds ("idempotencyKey", "amountCents", "returnUrl") VALUES ($1, $2, $3)
         ON CONFLICT ("idempotencyKey") DO UPDATE SET "returnUrl" = $3 RETURNING id`,
        [idempotencyKey, amountCents, returnUrl],
      );
      return { intentId: id, sheetUrl: `${publicUrl}/dev/sheets/${id}` };
    },
    readHold,
    // A renewal always moves expiresAt later, even in the millisecond of the approval.
    renewHold: (request) =>
      updateHold(
        request,
        ['held'],
        `"expiresAt" = greatest($4, "expiresAt" + interval '1 second')`,
        addDays(clock.now(), HOLD_LIFETIME_DAYS),
      ),
    captureHold: (request) =>
      updateHold(
        request,
        ['held'],
        `status = 'captured', "capturedCents" = $4`,
        request.amountCents,
      ),
    releaseHold: (request) => updateHold(request, ['pending', 'held'], `status = 'released'`),
    refundCharge: (request) =>
      updateHold(
        request,
        ['captured'],
        '"refundedCents" = "refundedCents" + $4',
        request.amountCents,
      ),
  };
}

/** "timeout" approves the card, but makes every call about it fail for TIMEOUT_SECONDS. */
export function applySheetOutcome({ findRow }, clock, intentId, outcome) {
  const now = clock.now();
  return findRow(
    `UPDATE stand_in.holds SET status = $2, "expiresAt" = $3, "unreachableUntil" = $4 WHERE id = $1 AND status = 'pending'`,
    [
      intentId,
      outcome === 'refuse' ? 'refused' : 'held',
      addDays(now, HOLD_LIFETIME_DAYS),
      outcome === 'timeout' ? addMinutes(now, TIMEOUT_SECONDS / 60) : null,
    ],
  );
}
