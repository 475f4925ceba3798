import { CONTACT_CLOSED_MESSAGE, isChatRequired, isContactClosed } from '@embossa/domain/chat.js';
import { Op } from 'sequelize';
import { ConflictError, NotFoundError } from '../../errors.js';
import { buildPartyFilter } from '../jobs/actions.js';
import { isBlockedPair } from '../safety/blockedPairs.js';

/** The chat of `jobId` with its `job`, if `user` is one of its two parties. */
export async function findOwnChat({ models }, user, jobId) {
  const chat = await models.Chat.findByPk(jobId, {
    include: {
      association: 'job',
      attributes: ['id', 'clientId', 'notaryId', 'status', 'endedAt', 'escalatedAt'],
      where: buildPartyFilter(user),
    },
  });
  if (!chat) throw new NotFoundError('chat');
  return chat;
}

export async function assertCanContact(tx, job) {
  if (isChatRequired(job)) return;
  const isBlocked = await isBlockedPair(tx, job.clientId, job.notaryId);
  const deletedCount = await tx.models.User.count({
    where: { id: [job.clientId, job.notaryId], deletedAt: { [Op.ne]: null } },
    transaction: tx.transaction,
  });
  if (isContactClosed(job, { isBlocked, hasDeletedParty: deletedCount > 0 }))
    throw new ConflictError('contact_closed', CONTACT_CLOSED_MESSAGE);
}
