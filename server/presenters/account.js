import { findZip } from '../services/geocoding/zipTable.js';
import { buildPhotoUrl } from './people.js';

const presentOwnProfile = (profile) => ({
  commissionState: profile.commissionState,
  commissionNumber: profile.commissionNumber,
  commissionExpiry: profile.commissionExpiry,
  baseZip: profile.baseZip,
  baseCity: findZip(profile.baseZip).city,
  baseLat: profile.baseLat,
  baseLng: profile.baseLng,
  timeZone: profile.timeZone,
  serviceRadiusMiles: profile.serviceRadiusMiles,
  bio: profile.bio,
  languages: profile.languages,
  officeAddress: profile.office?.address ?? null,
  ratingAvg: profile.ratingAvg,
  ratingCount: profile.ratingCount,
  completedCount: profile.completedCount,
});

/** The signed-in user's own account. A notary's profile fields are part of the same object. */
export const presentAccount = (user, view) => ({
  id: user.id,
  role: user.role,
  displayName: user.displayName,
  phone: user.phone,
  email: user.email,
  photoUrl: buildPhotoUrl(user, view),
  alertChannel: user.alertChannel,
  createdAt: user.createdAt,
  deletionRequestedAt: user.deletionRequestedAt,
  ...(user.notaryProfile && presentOwnProfile(user.notaryProfile)),
});

export const presentSession = ({ token, user }, view) => ({
  token,
  user: presentAccount(user, view),
});
