import { BOOKED_STATUSES } from '@embossa/domain/catalog.js';
import { isParty } from '@embossa/domain/lifecycle.js';
import { createLineField, idField } from '@embossa/domain/schemas/fields.js';
import { jobSchema, reviewSchema } from '@embossa/domain/schemas/jobs.js';
import * as z from 'zod';
import { createCursorField, mapPage } from '../database/pagination.js';
import { NotFoundError } from '../errors.js';
import { presentCalendarFile } from '../presenters/calendar.js';
import { presentJobDetail } from '../presenters/jobDetail.js';
import { presentJobSummary } from '../presenters/jobs.js';
import { presentReview } from '../presenters/notaries.js';
import { presentSinglePage } from '../presenters/view.js';
import { readJobDetail } from '../services/jobs/detail.js';
import { listOwnJobs, listRecentAddresses } from '../services/jobs/ownJobs.js';
import { publishJob } from '../services/jobs/publish.js';
import { reviewJob } from '../services/reviews/reviews.js';
import { sortKeyField } from './queryFields.js';

const ownJobsQuerySchema = z.object({
  scope: z.enum(['all', 'active', 'past', 'offered']).default('all'),
  cursor: createCursorField(z.int32(), sortKeyField, idField),
});

export const jobRoutes = [
  {
    method: 'post',
    path: '/jobs',
    summary: 'Publish a job',
    access: 'client',
    body: jobSchema,
    headers: z.object({ 'idempotency-key': createLineField(200).optional() }),
    rateLimit: 'jobsPerAddress',
    status: 201,
    handle: async (context, { user, body, headers, view }) =>
      presentJobDetail(
        await publishJob(context, user, body, headers['idempotency-key'] || null),
        view,
      ),
  },
  {
    method: 'get',
    path: '/jobs/:id',
    summary: 'Read a job with everything that you may see of it',
    access: 'public',
    handle: async (context, { user, id, view }) =>
      presentJobDetail(await readJobDetail(context, user, id), view),
  },
  {
    method: 'get',
    path: '/jobs/:id/calendar.ics',
    summary: 'Download the appointment as a calendar file',
    access: 'user',
    isDownload: true,
    async handle(context, { user, id, view }) {
      const job = presentJobDetail(await readJobDetail(context, user, id), view);
      if (!isParty(job.viewerRole) || !BOOKED_STATUSES.includes(job.status))
        throw new NotFoundError('appointment');
      return presentCalendarFile(job, view);
    },
  },
  {
    method: 'post',
    path: '/jobs/:id/review',
    summary: 'Review a completed job',
    access: 'client',
    body: reviewSchema,
    status: 201,
    handle: async (context, { user, id, body }) =>
      presentReview(await reviewJob(context, user, id, body)),
  },
  {
    method: 'get',
    path: '/me/jobs',
    summary: 'List your jobs, grouped by status',
    access: 'user',
    query: ownJobsQuerySchema,
    handle: async (context, { user, query, view }) =>
      mapPage(await listOwnJobs(context, user, query), (job) => presentJobSummary(job, view)),
  },
  {
    method: 'get',
    path: '/me/addresses',
    summary: 'List the addresses of your latest jobs',
    access: 'client',
    handle: async (context, { user }) =>
      presentSinglePage(await listRecentAddresses(context, user)),
  },
];
