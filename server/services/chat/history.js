import { getOtherRole } from '@embossa/domain/lifecycle.js';
import { Op } from 'sequelize';
import { buildPage, FETCH_LIMIT } from '../../database/pagination.js';
import { assertActionAllowed, getOtherPartyId } from '../jobs/actions.js';
import { markNotificationsRead } from '../notifications/history.js';
import { assertCanContact, findOwnChat } from './access.js';

const READ_SEQ_COLUMNS = { client: 'clientReadSeq', notary: 'notaryReadSeq' };

const DIRECTIONS = {
  older: { operator: Op.lt, order: 'DESC' },
  newer: { operator: Op.gt, order: 'ASC' },
};

/** Newest first, or oldest first from `after`. `nextCursor` continues in the same direction. */
export async function listMessages(context, user, jobId, { cursor, after }) {
  const chat = await findOwnChat(context, user, jobId);
  const [direction, boundarySeq] =
    cursor ?? (after === undefined ? ['older', chat.lastSeq + 1] : ['newer', after]);
  const { operator, order } = DIRECTIONS[direction];
  const messages = await context.models.Message.findAll({
    where: { jobId, seq: { [operator]: boundarySeq } },
    include: 'attachment',
    order: [['seq', order]],
    limit: FETCH_LIMIT,
  });
  const otherReadSeq = chat[READ_SEQ_COLUMNS[getOtherRole(user.role)]];
  return {
    job: chat.job,
    page: { ...buildPage(messages, ({ seq }) => [direction, seq]), otherReadSeq },
  };
}

export async function markChatRead(context, user, { jobId, seq }) {
  const chat = await findOwnChat(context, user, jobId);
  const column = READ_SEQ_COLUMNS[user.role];
  const readSeq = Math.min(seq, chat.lastSeq);
  const [updatedCount] = await context.models.Chat.update(
    { [column]: readSeq },
    { where: { jobId, [column]: { [Op.lt]: readSeq } } },
  );
  const unreadCount = await context.models.Message.count({
    where: { jobId, seq: { [Op.gt]: readSeq }, senderId: { [Op.ne]: user.id } },
  });
  if (unreadCount === 0) await markNotificationsRead(context, user, { jobId, type: 'message' });
  if (updatedCount > 0)
    await context.realtime.emitEvent({
      name: 'chat:read',
      userIds: [getOtherPartyId(chat.job, user)],
      payload: { jobId, seq: readSeq },
    });
}

export async function relayTyping(context, user, { jobId }) {
  const { job } = await findOwnChat(context, user, jobId);
  assertActionAllowed(context, job, user, 'sendMessage');
  await assertCanContact(context, job);
  await context.realtime.emitEvent({
    name: 'chat:typing',
    userIds: [getOtherPartyId(job, user)],
    payload: { jobId },
  });
}
