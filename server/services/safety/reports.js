import { runTransaction } from '../../database/transactions.js';
import { FieldError, NotFoundError } from '../../errors.js';
import { findOwnChat } from '../chat/access.js';
import { readJobDetail } from '../jobs/detail.js';
import { notifyOperator } from '../queue.js';

// Each returns the id of the target's author, provided that `user` can see the target.
const AUTHOR_FINDERS = {
  job: async (context, user, id) => (await readJobDetail(context, user, id)).clientId,
  profile: async ({ models }, user, id) =>
    (await models.User.findOne({ where: { id, deletedAt: null } }))?.id,
  review: async ({ models }, user, id) => (await models.Review.findByPk(id))?.clientId,
  async message(context, user, id) {
    const message = await context.models.Message.findByPk(id);
    if (message) await findOwnChat(context, user, message.jobId);
    return message?.senderId;
  },
};

export async function createReport(context, user, input) {
  const reportedUserId = await AUTHOR_FINDERS[input.targetType](context, user, input.targetId);
  if (!reportedUserId) throw new NotFoundError(input.targetType);
  if (reportedUserId === user.id) throw new FieldError('targetId', "You can't report yourself.");
  return runTransaction(context, async (tx) => {
    await notifyOperator(tx, `A ${input.targetType} was reported`, 'reports');
    return tx.models.Report.create(
      { ...input, reporterId: user.id, reportedUserId, createdAt: tx.clock.now() },
      { transaction: tx.transaction },
    );
  });
}
