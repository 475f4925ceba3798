import { buildPage, FETCH_LIMIT } from '../../database/pagination.js';
import { selectPerson } from '../jobs/columns.js';

// $1 is the viewer's id in both statements.
const OWN_CHATS =
  'FROM chats c JOIN jobs j ON j.id = c."jobId" WHERE (j."clientId" = $1 OR j."notaryId" = $1)';
const READ_SEQ = 'CASE WHEN j."clientId" = $1 THEN c."clientReadSeq" ELSE c."notaryReadSeq" END';
const UNREAD_COUNT = `(SELECT count(*) FROM messages m WHERE m."jobId" = j.id AND m.seq > ${READ_SEQ} AND m."senderId" <> $1)`;
const LAST_MESSAGE = `(SELECT to_json(message) FROM (
  SELECT m.*, (SELECT to_json(d) FROM shared_docs d WHERE d."filePath" = m."attachmentPath") AS attachment
  FROM messages m WHERE m."jobId" = j.id ORDER BY m.seq DESC LIMIT 1) message)`;

const LIST_CHATS = {
  name: 'list-chats',
  text: `
    SELECT c."jobId", c."lastActivityAt", j."documentType", j.status, j."appointmentAt", j."timeZone",
      ${selectPerson('CASE WHEN j."clientId" = $1 THEN j."notaryId" ELSE j."clientId" END')} AS "otherParty",
      ${LAST_MESSAGE} AS "lastMessage",
      ${UNREAD_COUNT} AS "unreadCount"
    ${OWN_CHATS} AND ($3::uuid IS NULL OR (c."lastActivityAt", c."jobId") < ($2, $3))
    ORDER BY c."lastActivityAt" DESC, c."jobId" DESC LIMIT ${FETCH_LIMIT}`,
};

const COUNT_UNREAD = {
  name: 'count-unread-messages',
  text: `SELECT coalesce(sum(${UNREAD_COUNT}), 0) AS count ${OWN_CHATS} AND c."lastSeq" > ${READ_SEQ}`,
};

export async function listChats({ runStatement }, user, { cursor = [null, null] }) {
  return buildPage(
    await runStatement(LIST_CHATS, [user.id, ...cursor]),
    ({ lastActivityAt, jobId }) => [lastActivityAt, jobId],
  );
}

export const countUnreadMessages = async ({ runStatement }, user) =>
  (await runStatement(COUNT_UNREAD, [user.id]))[0].count;
