import { containsNotario, NOTARIO_MESSAGE } from '@embossa/domain/schemas/fields.js';
import { Op } from 'sequelize';
import { runTransaction } from '../../database/transactions.js';
import { ConflictError, FieldError, ForbiddenError } from '../../errors.js';
import { deleteFiles } from '../files/cleanup.js';
import { storePhoto } from '../files/uploads.js';
import { geocodeOffice, geocodeZip } from '../geocoding/geocode.js';
import { redeemCode } from './codes.js';
import { lockOwnAccount } from './users.js';

export function resolveBaseLocation(baseZip) {
  const { lat, lng, timeZone } = geocodeZip(baseZip, 'baseZip');
  return { baseZip, baseLat: lat, baseLng: lng, timeZone };
}

function updateNotaryProfile({ transaction }, profile, { baseZip, officeAddress, ...changes }) {
  if (!profile) throw new ForbiddenError('This needs a notary account.');
  // Sequelize skips undefined values, so an omitted officeAddress keeps the office and null clears it.
  const office = officeAddress && geocodeOffice(officeAddress);
  return profile.update(
    { ...changes, ...(baseZip && resolveBaseLocation(baseZip)), office },
    { transaction },
  );
}

export const updateAccount = (
  context,
  user,
  { displayName, alertChannel, pushToken, ...profileChanges },
) =>
  runTransaction(context, async (tx) => {
    const account = await lockOwnAccount(tx, user);
    if (account.role === 'notary' && displayName && containsNotario(displayName))
      throw new FieldError('displayName', NOTARIO_MESSAGE);
    if (alertChannel === 'email' && !account.email)
      throw new FieldError('alertChannel', 'Add an email address first.');
    if (Object.keys(profileChanges).length > 0)
      await updateNotaryProfile(tx, account.notaryProfile, profileChanges);
    return account.update(
      { displayName, alertChannel, pushToken },
      { transaction: tx.transaction },
    );
  });

/** `contact` is `{ phone }` or `{ email }`, proven by the code that was sent to it. */
export const changeContact = (context, user, { code, ...contact }, clientAddress) =>
  redeemCode(context, { ...contact, code }, clientAddress, async (tx) => {
    const { models, transaction } = tx;
    const account = await lockOwnAccount(tx, user);
    if (
      await models.User.count({
        where: { ...contact, role: user.role, id: { [Op.ne]: user.id } },
        transaction,
      })
    ) {
      throw new ConflictError(
        'contact_taken',
        `Another ${user.role} account uses that ${contact.phone ? 'number' : 'email address'}.`,
      );
    }
    return account.update(contact, { transaction });
  });

export const removeEmail = (context, user) =>
  runTransaction(context, async (tx) => {
    const account = await lockOwnAccount(tx, user);
    const alertChannel = account.alertChannel === 'email' ? 'sms' : account.alertChannel;
    return account.update({ email: null, alertChannel }, { transaction: tx.transaction });
  });

async function replacePhoto(tx, user, photoPath) {
  const account = await lockOwnAccount(tx, user);
  if (account.photoPath) await deleteFiles(tx, [account.photoPath]);
  return account.update({ photoPath }, { transaction: tx.transaction });
}

export const setPhoto = (context, user, upload) =>
  storePhoto(context, upload, (tx, { filePath }) => replacePhoto(tx, user, filePath));

export const removePhoto = (context, user) =>
  runTransaction(context, (tx) => replacePhoto(tx, user, null));
