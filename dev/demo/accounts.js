import { CREDENTIAL_LABELS } from '@embossa/domain/catalog.js';
import { addDays } from '@embossa/domain/instants.js';
import { getLocalDate } from '@embossa/domain/timeZones.js';
import { setPhoto, updateAccount } from '@embossa/server/services/accounts/profile.js';
import { createAccount } from '@embossa/server/services/accounts/signIn.js';
import { addCredential } from '@embossa/server/services/notaries/credentials.js';
import { startPayoutSetup } from '@embossa/server/services/payouts/payoutAccounts.js';
import { renderSamplePdf, stageUpload } from './files.js';
import { CLIENTS, NOTARIES } from './people.js';
import { hasPortrait, renderPortrait } from './portraits.js';
import { DEMO_TIME_ZONE, setClock } from './time.js';

const getDateInDays = ({ clock }, days) => getLocalDate(addDays(clock.now(), days), DEMO_TIME_ZONE);

async function completeNotaryProfile(context, user, person) {
  const { bio, languages, officeAddress, serviceRadiusMiles, pastJobCount } = person;
  await updateAccount(context, user, { bio, languages, officeAddress, serviceRadiusMiles });

  const expiryDaysByKind =
    pastJobCount > 3
      ? { commission: 900, insurance: person.key === 'dana' ? 23 : 300, bond: 900 }
      : { commission: 900 };
  for (const [kind, days] of Object.entries(expiryDaysByKind)) {
    const upload = await stageUpload(context, await renderSamplePdf(CREDENTIAL_LABELS[kind]));
    await addCredential(context, user, upload, {
      kind,
      name: `${CREDENTIAL_LABELS[kind]}.pdf`,
      expiry: getDateInDays(context, days),
    });
  }

  // Theo is left without a payout account, so that the set-up can be tried.
  if (person.key === 'theo') return;
  await startPayoutSetup(context, user);
  await context.sequelize.query(
    'UPDATE stand_in.accounts SET "isReady" = true FROM notary_profiles WHERE id = "payoutAccountId" AND "userId" = $1',
    { bind: [user.id] },
  );
}

async function createPerson(context, person, index) {
  const user = await createAccount(
    setClock(context, addDays(context.clock.now(), -100 - index * 20)),
    {
      ...person,
      commissionState: 'TX',
      commissionNumber: String(131_204_500 + index * 7919),
      commissionExpiry: getDateInDays(context, person.isExpired ? -1 : 900),
    },
  );
  if (hasPortrait(person.key))
    await setPhoto(context, user, await stageUpload(context, await renderPortrait(person.key)));
  if (person.role === 'notary') await completeNotaryProfile(context, user, person);
  return user;
}

/** Returns the demo's users by key, creating those that don't exist. */
export async function ensureAccounts(context) {
  const entries = [...CLIENTS, ...NOTARIES].map(async (person, index) => {
    const existing = await context.models.User.findOne({
      where: { phone: person.phone, role: person.role },
    });
    return [person.key, existing ?? (await createPerson(context, person, index))];
  });
  return Object.fromEntries(await Promise.all(entries));
}
