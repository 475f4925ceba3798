import {
  arrivalSchema,
  cancellationSchema,
  completionSchema,
  disputeSchema,
  incompleteSigningSchema,
  jobChangesSchema,
  timeProposalSchema,
} from '@embossa/domain/schemas/jobs.js';
import { presentJobDetail } from '../presenters/jobDetail.js';
import { cancelJob, reportIncomplete, reportNoShow } from '../services/jobs/cancel.js';
import { readJobDetail } from '../services/jobs/detail.js';
import { editJob } from '../services/jobs/edit.js';
import { announceArrival, completeJob, revertStart, startJob } from '../services/jobs/progress.js';
import { acceptTime, declineTime, proposeTime } from '../services/jobs/reschedule.js';
import { disputeJob } from '../services/payments/disputes.js';

/** A route that calls `service(context, user, jobId, body)` and answers with the updated job. */
const defineJobAction = ({ service, method = 'post', ...route }) => ({
  ...route,
  method,
  async handle(context, { user, id, body, view }) {
    await service(context, user, id, body);
    return presentJobDetail(await readJobDetail(context, user, id), view);
  },
});

export const jobActionRoutes = [
  {
    method: 'patch',
    path: '/jobs/:id',
    summary: 'Edit an Open job',
    access: 'client',
    body: jobChangesSchema,
    service: editJob,
  },
  {
    path: '/jobs/:id/on-my-way',
    summary: 'Give or update an arrival estimate',
    access: 'notary',
    body: arrivalSchema,
    service: announceArrival,
  },
  { path: '/jobs/:id/start', summary: 'Start the signing', access: 'notary', service: startJob },
  {
    path: '/jobs/:id/not-started',
    summary: 'Return a job that was started early to Scheduled',
    access: 'client',
    service: revertStart,
  },
  {
    path: '/jobs/:id/complete',
    summary: 'Complete the signing and capture the payment',
    access: 'notary',
    body: completionSchema,
    service: completeJob,
  },
  {
    path: '/jobs/:id/cancel',
    summary: 'Cancel as the client or the accepted notary',
    access: 'user',
    body: cancellationSchema,
    service: cancelJob,
  },
  {
    path: '/jobs/:id/no-show',
    summary: "Report that the notary didn't come",
    access: 'client',
    service: reportNoShow,
  },
  {
    path: '/jobs/:id/incomplete',
    summary: "Report that the signing couldn't be completed",
    access: 'notary',
    body: incompleteSigningSchema,
    service: reportIncomplete,
  },
  {
    path: '/jobs/:id/new-time',
    summary: 'Propose a new time',
    access: 'user',
    body: timeProposalSchema,
    service: proposeTime,
  },
  {
    path: '/jobs/:id/new-time/accept',
    summary: 'Agree to the proposed time',
    access: 'user',
    body: timeProposalSchema,
    service: acceptTime,
  },
  {
    path: '/jobs/:id/new-time/decline',
    summary: 'Decline or withdraw the proposed time',
    access: 'user',
    service: declineTime,
  },
  {
    path: '/jobs/:id/dispute',
    summary: 'Dispute a completed or incomplete signing',
    access: 'client',
    body: disputeSchema,
    service: disputeJob,
  },
].map(defineJobAction);
