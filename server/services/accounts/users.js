import { ConflictError, NotFoundError, UnauthenticatedError } from '../../errors.js';

/** The user with their `notaryProfile`, which is null for a client. */
export const findUser = ({ models, transaction }, userId) =>
  models.User.findByPk(userId, { include: 'notaryProfile', transaction });

/** The row lock that serializes a user's bookings, alerts, profile changes, suspension and deletion. */
export const lockUserRows = ({ models, transaction }, userIds) =>
  models.User.findAll({
    attributes: ['id'],
    where: { id: userIds },
    order: ['id'],
    raw: true,
    transaction,
    lock: transaction.LOCK.NO_KEY_UPDATE,
  });

/** Like findUser, under lockUserRows. */
export async function lockUser(tx, userId) {
  await lockUserRows(tx, [userId]);
  // Read after the lock: a join in the locking query would return the profile from before the wait.
  return findUser(tx, userId);
}

/** Like lockUser, for the signed-in user, whose account may have closed since authentication. */
export async function lockOwnAccount(tx, user) {
  const account = await lockUser(tx, user.id);
  if (account.deletedAt || account.suspendedAt) throw new UnauthenticatedError();
  return account;
}

/** Like lockUser, for a `userId` that the operator typed. */
export async function lockExistingAccount(tx, userId) {
  const account = await lockUser(tx, userId);
  if (!account || account.deletedAt) throw new NotFoundError('account');
  return account;
}

export class InactiveAccountError extends ConflictError {
  constructor() {
    super(
      'deletion_requested',
      "You've asked us to delete your data, so you can't take on new jobs.",
    );
  }
}
