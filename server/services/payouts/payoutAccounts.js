import { getProviderReturnUrl } from '../../providers/payments.js';
import { findUser } from '../accounts/users.js';

export async function startPayoutSetup({ config, models, payments }, user) {
  const returnUrl = getProviderReturnUrl(config.publicUrl);
  const { accountId, setupUrl } = await payments.openPayoutAccount({
    idempotencyKey: `account:${user.id}`,
    returnUrl,
  });
  await models.NotaryProfile.update({ payoutAccountId: accountId }, { where: { userId: user.id } });
  return { setupUrl, returnUrl };
}

/** The notary's payout account id if the provider can pay to it, otherwise null. */
export async function findReadyAccountId(context, notaryId) {
  const notary = await findUser(context, notaryId);
  const accountId = notary.notaryProfile?.payoutAccountId ?? notary.retainedPayoutAccountId;
  if (!accountId) return null;
  const { isReady } = await context.payments.readPayoutAccount({ accountId });
  return isReady ? accountId : null;
}
