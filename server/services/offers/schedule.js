import { findOfferStartError } from '@embossa/domain/appointments.js';
import { ConflictError } from '../../errors.js';
import { findUser, InactiveAccountError, lockUser } from '../accounts/users.js';
import { applyAction, SYSTEM } from '../jobs/actions.js';
import { BookingConflictError, hasBookingConflict } from '../jobs/bookings.js';
import { declineOffers } from './decline.js';

/** Returns the ApiError that prevents booking `offer`, or null. Locks the notary until commit. */
export async function findBookingError(tx, job, offer) {
  const notary = await lockUser(tx, offer.notaryId);
  if (offer.status !== 'pending' || !notary.isActive)
    return new ConflictError('offer_unavailable', 'This offer is no longer available.');
  if (!(await findUser(tx, job.clientId)).isActive) return new InactiveAccountError();
  const startError = findOfferStartError(
    offer.proposedStart,
    job,
    notary.notaryProfile,
    tx.clock.now(),
  );
  if (startError) return new ConflictError('offer_unavailable', startError);
  const hasConflict = await hasBookingConflict(tx, {
    notaryId: notary.id,
    jobId: job.id,
    start: offer.proposedStart,
  });
  return hasConflict ? new BookingConflictError('client') : null;
}

/** Books `offer` on the locked `job`, once the provider holds `payment`. */
export async function scheduleJob(tx, job, offer, payment) {
  const { clock, models, transaction } = tx;
  const { id: acceptedOfferId, notaryId, priceCents, proposedStart: appointmentAt } = offer;
  await offer.update({ status: 'accepted' }, { transaction });
  await declineOffers(tx, [job], 'other_accepted');
  await models.Chat.create({ jobId: job.id, lastActivityAt: clock.now() }, { transaction });
  await applyAction(tx, job, SYSTEM, 'schedule', {
    changes: { acceptedOfferId, notaryId, priceCents, appointmentAt },
    data: { appointmentAt, heldCents: payment.amountCents },
  });
}
