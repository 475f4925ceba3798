import { findOfferStartError } from '@embossa/domain/appointments.js';
import { COMMISSION_EXPIRED_MESSAGE, isCommissionExpired } from '@embossa/domain/commission.js';
import { buildTermsKey } from '@embossa/domain/jobEdits.js';
import { STATE_NAMES } from '@embossa/domain/states.js';
import { ConflictError, FieldError, ForbiddenError, NotFoundError } from '../../errors.js';
import { InactiveAccountError, lockOwnAccount } from '../accounts/users.js';
import { geocodeOffice } from '../geocoding/geocode.js';
import { applyAction, runJobAction } from '../jobs/actions.js';
import { BookingConflictError, hasBookingConflict } from '../jobs/bookings.js';
import { applyExpiry } from '../jobs/expiry.js';
import { isBlockedPair } from '../safety/blockedPairs.js';

async function assertNotaryMayOffer(tx, job, notary) {
  const { clock, models, transaction } = tx;
  if (await isBlockedPair(tx, notary.id, job.clientId)) throw new NotFoundError('job');
  if (!notary.isActive) throw new InactiveAccountError();
  if (isCommissionExpired(notary.notaryProfile, clock.now()))
    throw new ForbiddenError(COMMISSION_EXPIRED_MESSAGE, 'commission_expired');
  if (
    await models.Offer.count({
      where: { jobId: job.id, notaryId: notary.id, status: 'pending' },
      transaction,
    })
  ) {
    throw new ConflictError(
      'offer_exists',
      'You already have an offer on this job. Withdraw it to make another.',
    );
  }
}

async function assertValidTerms(tx, job, profile, input) {
  const { termsKey, proposedStart, travelCents, confirmsAuthority } = input;
  if (termsKey && termsKey !== buildTermsKey(job)) {
    throw new ConflictError(
      'job_changed',
      'The client has just changed this job. Check it and send again.',
    );
  }
  const startError = findOfferStartError(proposedStart, job, profile, tx.clock.now());
  if (startError) throw new FieldError('proposedStart', startError);
  if (travelCents && job.mode !== 'mobile')
    throw new FieldError('travelCents', 'Only a mobile job has a travel amount.');
  if (job.state !== profile.commissionState && !confirmsAuthority) {
    throw new FieldError(
      'confirmsAuthority',
      `Confirm that you may notarize in ${STATE_NAMES[job.state]}.`,
    );
  }
  if (
    await hasBookingConflict(tx, { notaryId: profile.userId, jobId: job.id, start: proposedStart })
  )
    throw new BookingConflictError('notary');
}

// The offer keeps its own copy, so a later move doesn't change where the client agreed to go.
async function resolveOffice({ transaction }, profile, officeAddress) {
  if (officeAddress)
    await profile.update({ office: geocodeOffice(officeAddress) }, { transaction });
  if (!profile.office)
    throw new FieldError('officeAddress', 'Enter your office address for in-person signings.');
  return profile.office;
}

export async function makeOffer(context, user, jobId, input) {
  // The notary's earlier offer must not count as pending once its start has passed.
  await applyExpiry(context, [jobId]);
  return runJobAction(context, user, jobId, 'makeOffer', async (tx, job) => {
    const { clock, models, transaction } = tx;
    const { priceCents, travelCents, proposedStart, message, officeAddress } = input;
    const notary = await lockOwnAccount(tx, user);
    await assertNotaryMayOffer(tx, job, notary);
    await assertValidTerms(tx, job, notary.notaryProfile, input);

    const office =
      job.mode === 'in_person'
        ? await resolveOffice(tx, notary.notaryProfile, officeAddress)
        : null;
    const isFirst = (await models.Offer.count({ where: { jobId }, transaction })) === 0;
    const offer = await models.Offer.create(
      {
        jobId,
        notaryId: user.id,
        priceCents,
        travelCents: travelCents ?? 0,
        proposedStart,
        message: message ?? '',
        office,
        createdAt: clock.now(),
      },
      { transaction },
    );
    await applyAction(tx, job, user, 'makeOffer', {
      changes: { offerCount: job.offerCount + 1 },
      data: { priceCents, isFirst },
    });
    return offer;
  });
}
