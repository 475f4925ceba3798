import { createHmac, randomInt } from 'node:crypto';
import { addMinutes, hasPassed } from '@embossa/domain/instants.js';
import { CODE_LENGTH, CODE_MAX_ATTEMPTS, CODE_TTL_MINUTES } from '@embossa/domain/limits.js';
import { Op } from 'sequelize';
import { runTransaction } from '../../database/transactions.js';
import { FieldError, UnavailableError } from '../../errors.js';
import { consumeRateLimit } from '../rateLimits.js';

const STALE_CODE_MESSAGE = 'That code is no longer valid. Ask for a new one.';

const hashWithKey = ({ config }, text) =>
  createHmac('sha256', config.secretKey).update(text).digest('hex');

const hashCode = (context, recipient, code) => ({
  recipientHash: hashWithKey(context, recipient),
  codeHash: hashWithKey(context, `${recipient}:${code}`),
});

export async function sendCode(context, { phone, email }, clientAddress) {
  const { clock, mail, models, rateLimiters, sms } = context;
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const hashes = hashCode(context, phone ?? email, code);
  await consumeRateLimit(rateLimiters.codeSendsPerAddress, clientAddress);
  await consumeRateLimit(rateLimiters.codeSendsPerRecipient, hashes.recipientHash);
  await models.VerificationCode.upsert({
    ...hashes,
    failedAttemptCount: 0,
    expiresAt: addMinutes(clock.now(), CODE_TTL_MINUTES),
  });

  const text = `${code} is your Embossa code. It works for ${CODE_TTL_MINUTES} minutes. Don't share it with anyone.`;
  try {
    await (phone
      ? sms.send({ to: phone, text })
      : mail.send({ to: email, subject: 'Your Embossa code', text }));
  } catch (error) {
    throw new UnavailableError("We couldn't send the code. Try again in a moment.", error);
  }
}

// Returns the failure instead of throwing it, so that the incremented count commits.
const findCodeFailure = (context, { recipientHash, codeHash }) =>
  runTransaction(context, async ({ clock, models, transaction }) => {
    const stored = await models.VerificationCode.findByPk(recipientHash, {
      transaction,
      lock: true,
    });
    if (
      !stored ||
      hasPassed(stored.expiresAt, clock.now()) ||
      stored.failedAttemptCount >= CODE_MAX_ATTEMPTS
    ) {
      return STALE_CODE_MESSAGE;
    }
    if (stored.codeHash === codeHash) return null;
    await stored.increment('failedAttemptCount', { transaction });
    return "That code isn't right. Check it and try again.";
  });

/**
 * Verifies `code`, then runs `work(tx)` in the transaction that consumes it. If `work` throws, the
 * code stays valid.
 */
export async function redeemCode(context, { phone, email, code }, clientAddress, work) {
  const { codeFailuresPerAddress, codeFailuresPerRecipient } = context.rateLimiters;
  const hashes = hashCode(context, phone ?? email, code);

  // Counted before the check and refunded after it, so parallel guesses can't exceed the limits.
  await consumeRateLimit(codeFailuresPerAddress, clientAddress);
  await consumeRateLimit(codeFailuresPerRecipient, hashes.recipientHash);
  const failure = await findCodeFailure(context, hashes);
  if (failure) throw new FieldError('code', failure, 'wrong_code');
  await Promise.all([
    codeFailuresPerAddress.reward(clientAddress),
    codeFailuresPerRecipient.reward(hashes.recipientHash),
  ]);

  return runTransaction(context, async (tx) => {
    const deletedCount = await tx.models.VerificationCode.destroy({
      where: hashes,
      transaction: tx.transaction,
    });
    if (deletedCount === 0) throw new FieldError('code', STALE_CODE_MESSAGE, 'wrong_code');
    return work(tx);
  });
}

export const deleteExpiredCodes = ({ clock, models }) =>
  models.VerificationCode.destroy({ where: { expiresAt: { [Op.lte]: clock.now() } } });
