import { hash, randomBytes } from 'node:crypto';
import { addDays, addHours, hasPassed } from '@embossa/domain/instants.js';
import { SESSION_IDLE_DAYS, SESSION_TOKEN_BYTES } from '@embossa/domain/limits.js';
import { Op } from 'sequelize';
import { runTransaction } from '../../database/transactions.js';
import { UnauthenticatedError } from '../../errors.js';

// lastUsedAt is written at most this often, so that most requests only read.
const TOUCH_INTERVAL_HOURS = 1;

// The subquery hides the array's length, which would make PostgreSQL plan every small batch anew.
const FIND_SESSION = {
  name: 'find-session',
  text: `
    SELECT s."tokenHash" AS key, u.id, u.role, s.id AS "sessionId", s."lastUsedAt",
      (SELECT json_build_object('lat', p."baseLat", 'lng', p."baseLng", 'radiusMiles', p."serviceRadiusMiles")
       FROM notary_profiles p WHERE p."userId" = u.id) AS "serviceArea"
    FROM sessions s JOIN users u ON u.id = s."userId"
    WHERE s."tokenHash" = ANY(array(SELECT unnest($1::text[])))`,
};

const hashToken = (token) => hash('sha256', token);

export async function createSession({ clock, models, transaction }, userId) {
  const token = randomBytes(SESSION_TOKEN_BYTES).toString('base64url');
  await models.Session.create(
    { userId, tokenHash: hashToken(token), lastUsedAt: clock.now() },
    { transaction },
  );
  return token;
}

/** Returns the `user` that routes and sockets pass to services: `{ id, role, sessionId, serviceArea }`. */
export async function authenticateToken({ clock, models, findRow }, token) {
  const now = clock.now();
  const user = await findRow(FIND_SESSION, hashToken(token));
  if (!user || hasPassed(addDays(user.lastUsedAt, SESSION_IDLE_DAYS), now))
    throw new UnauthenticatedError();
  if (hasPassed(addHours(user.lastUsedAt, TOUCH_INTERVAL_HOURS), now)) {
    await models.Session.update({ lastUsedAt: now }, { where: { id: user.sessionId } });
  }
  return user;
}

/** Deletes the sessions that match `where` and closes their sockets on every process. */
export async function endSessions(tx, where) {
  const { models, transaction } = tx;
  const sessions = await models.Session.findAll({ attributes: ['id'], where, transaction });
  const sessionIds = sessions.map(({ id }) => id);
  await models.Session.destroy({ where: { id: sessionIds }, transaction });
  tx.runAfterCommit(({ realtime }) => sessionIds.forEach(realtime.disconnectSession));
}

export const signOut = (context, user) =>
  runTransaction(context, async (tx) => {
    await tx.models.User.update(
      { pushToken: null },
      { where: { id: user.id }, transaction: tx.transaction },
    );
    await endSessions(tx, { id: user.sessionId });
  });

export const endIdleSessions = (context) =>
  runTransaction(context, (tx) =>
    endSessions(tx, { lastUsedAt: { [Op.lte]: addDays(tx.clock.now(), -SESSION_IDLE_DAYS) } }),
  );

export async function listEndedSessionIds({ models }, sessionIds) {
  if (sessionIds.length === 0) return [];
  const sessions = await models.Session.findAll({
    attributes: ['id'],
    where: { id: sessionIds },
    raw: true,
  });
  const liveIds = new Set(sessions.map(({ id }) => id));
  return sessionIds.filter((id) => !liveIds.has(id));
}
