import { getPartyCancelReason } from '@embossa/domain/cancellations.js';
import { BOOKED_STATUSES } from '@embossa/domain/catalog.js';
import { runTransaction } from '../../database/transactions.js';
import { FieldError, NotFoundError } from '../../errors.js';
import { applyAction, canTakeAction, lockJobs } from '../jobs/actions.js';
import { applyCancellation } from '../jobs/cancel.js';
import { declineOffersOnOpenJobs } from '../offers/decline.js';
import { notifyOperator } from '../queue.js';

async function endJobOnBlock(tx, job, user) {
  if (canTakeAction(tx, job, user, 'cancelOnBlock')) {
    const cancelReason = getPartyCancelReason(job, user.role, tx.clock.now());
    await applyCancellation(tx, job, user, 'cancelOnBlock', { cancelReason });
  } else if (canTakeAction(tx, job, user, 'escalateOnBlock')) {
    await applyAction(tx, job, user, 'escalateOnBlock', {
      changes: { escalatedAt: tx.clock.now() },
    });
    await notifyOperator(tx, 'A client blocked the notary during a signing', `job ${job.id}`);
  }
}

export const blockUser = (context, user, { userId: blockedId, cancelBookedJobs }) =>
  runTransaction(context, async (tx) => {
    const { clock, models, transaction } = tx;
    if (blockedId === user.id) throw new FieldError('userId', "You can't block yourself.");
    if (!(await models.User.count({ where: { id: blockedId, deletedAt: null }, transaction })))
      throw new NotFoundError('person');
    await models.Block.bulkCreate([{ blockerId: user.id, blockedId, createdAt: clock.now() }], {
      ignoreDuplicates: true,
      transaction,
    });

    const [clientId, notaryId] =
      user.role === 'client' ? [user.id, blockedId] : [blockedId, user.id];
    const jobs = await lockJobs(tx, { clientId, status: ['open', ...BOOKED_STATUSES] });
    const openJobs = jobs.filter(({ status }) => status === 'open');
    await declineOffersOnOpenJobs(tx, openJobs, 'unavailable', { notaryId });
    for (const job of jobs)
      if (cancelBookedJobs && job.notaryId === notaryId) await endJobOnBlock(tx, job, user);
  });

export async function unblockUser({ models }, user, blockedId) {
  await models.Block.destroy({ where: { blockerId: user.id, blockedId } });
}

export async function listBlockedUsers({ models }, user) {
  const blocks = await models.Block.findAll({
    where: { blockerId: user.id },
    include: 'blocked',
    order: [['createdAt', 'DESC']],
  });
  return blocks.map(({ blocked }) => blocked);
}
