import { getFirstName } from '@embossa/domain/text.js';

export const buildPhotoUrl = ({ photoPath }, { publicUrl }) =>
  photoPath ? `${publicUrl}/${photoPath}` : null;

export const getClientName = (client) =>
  client.deletedAt ? client.displayName : getFirstName(client.displayName);

export const presentNotaryIdentity = (notary, view) => ({
  id: notary.id,
  displayName: notary.displayName,
  photoUrl: buildPhotoUrl(notary, view),
  isDeleted: Boolean(notary.deletedAt),
});

/** Others see only a client's first name, and the photo only once they share a booked job. */
export const presentClientIdentity = (client, view, { showsPhoto }) => ({
  id: client.id,
  displayName: getClientName(client),
  photoUrl: showsPhoto ? buildPhotoUrl(client, view) : null,
  isDeleted: Boolean(client.deletedAt),
});

export const presentBlockedUser = (user, view) =>
  user.role === 'notary'
    ? presentNotaryIdentity(user, view)
    : presentClientIdentity(user, view, { showsPhoto: false });
