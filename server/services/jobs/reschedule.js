import { findAppointmentError, shiftWindow } from '@embossa/domain/appointments.js';
import { isSameInstant } from '@embossa/domain/instants.js';
import { ConflictError, FieldError } from '../../errors.js';
import { lockUser } from '../accounts/users.js';
import { applyAction, runJobAction } from './actions.js';
import { BookingConflictError, hasBookingConflict } from './bookings.js';

const NO_PROPOSAL = { proposedAppointmentAt: null, proposedBy: null };

async function assertNotaryAvailable(tx, job, user, start) {
  const notary = await lockUser(tx, job.notaryId);
  const error = findAppointmentError(start, notary.notaryProfile, tx.clock.now());
  if (error) throw new FieldError('appointmentAt', error);
  if (await hasBookingConflict(tx, { notaryId: notary.id, jobId: job.id, start }))
    throw new BookingConflictError(user.role);
}

export const proposeTime = (context, user, jobId, { appointmentAt }) =>
  runJobAction(context, user, jobId, 'proposeTime', async (tx, job) => {
    if (isSameInstant(appointmentAt, job.appointmentAt))
      throw new FieldError('appointmentAt', "That's the current time. Choose a different one.");
    await assertNotaryAvailable(tx, job, user, appointmentAt);
    await applyAction(tx, job, user, 'proposeTime', {
      changes: { proposedAppointmentAt: appointmentAt, proposedBy: user.role },
      data: { appointmentAt },
    });
  });

/** `appointmentAt` is the proposal that the user saw, in case the other party has replaced it. */
export const acceptTime = (context, user, jobId, { appointmentAt }) =>
  runJobAction(context, user, jobId, 'acceptTime', async (tx, job) => {
    if (!isSameInstant(appointmentAt, job.proposedAppointmentAt)) {
      throw new ConflictError('proposal_changed', 'The proposed time has changed. Check it again.');
    }
    await assertNotaryAvailable(tx, job, user, appointmentAt);
    await applyAction(tx, job, user, 'acceptTime', {
      changes: { ...shiftWindow(job, appointmentAt), ...NO_PROPOSAL, estimatedArrivalAt: null },
      data: { appointmentAt },
    });
  });

export const declineTime = (context, user, jobId) =>
  runJobAction(context, user, jobId, 'declineTime', (tx, job) =>
    applyAction(tx, job, user, 'declineTime', {
      changes: NO_PROPOSAL,
      data: { appointmentAt: job.appointmentAt, isWithdrawn: job.proposedBy === user.role },
    }),
  );
