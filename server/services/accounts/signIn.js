import { DEFAULT_LANGUAGE } from '@embossa/domain/catalog.js';
import { SERVICE_RADIUS_MILES } from '@embossa/domain/limits.js';
import { ApiError, ConflictError, ForbiddenError } from '../../errors.js';
import { redeemCode } from './codes.js';
import { resolveBaseLocation } from './profile.js';
import { createSession } from './sessions.js';
import { lockUser } from './users.js';

async function openSession(tx, userId) {
  const user = await lockUser(tx, userId);
  if (user.suspendedAt || user.deletedAt) {
    throw new ForbiddenError(
      `This account is suspended. Write to ${tx.config.operator.email}.`,
      'suspended',
    );
  }
  return { user, token: await createSession(tx, userId) };
}

export async function createAccount({ clock, models, transaction }, details) {
  const { role, displayName, phone, commissionState, commissionNumber, commissionExpiry, baseZip } =
    details;
  if (await models.User.count({ where: { phone, role }, transaction })) {
    throw new ConflictError('account_exists', `This number already has a ${role} account.`);
  }
  const user = await models.User.create(
    { role, displayName, phone, createdAt: clock.now() },
    { transaction },
  );
  if (role === 'notary') {
    await models.NotaryProfile.create(
      {
        userId: user.id,
        commissionState,
        commissionNumber,
        commissionExpiry,
        ...resolveBaseLocation(baseZip),
        serviceRadiusMiles: SERVICE_RADIUS_MILES.initial,
        languages: [DEFAULT_LANGUAGE],
      },
      { transaction },
    );
  }
  return user;
}

export const signUp = (context, details, clientAddress) =>
  redeemCode(context, details, clientAddress, async (tx) =>
    openSession(tx, (await createAccount(tx, details)).id),
  );

export const signIn = (context, credentials, clientAddress) =>
  redeemCode(context, credentials, clientAddress, async (tx) => {
    const { phone, email, role } = credentials;
    const accounts = await tx.models.User.findAll({
      where: { ...(phone ? { phone } : { email }), ...(role && { role }) },
      transaction: tx.transaction,
    });
    if (accounts.length === 0) {
      throw new ApiError(
        404,
        'no_account',
        `There's no account for this ${phone ? 'number' : 'email address'} yet.`,
      );
    }
    if (accounts.length > 1)
      throw new ConflictError('choose_role', 'Choose your client or your notary account.');
    return openSession(tx, accounts[0].id);
  });
