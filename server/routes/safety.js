import { blockSchema, reportSchema } from '@embossa/domain/schemas/safety.js';
import { presentBlockedUser } from '../presenters/people.js';
import { presentSinglePage } from '../presenters/view.js';
import { blockUser, listBlockedUsers, unblockUser } from '../services/safety/blocks.js';
import { createReport } from '../services/safety/reports.js';

export const safetyRoutes = [
  {
    method: 'post',
    path: '/reports',
    summary: 'Report a job, profile, review or message',
    access: 'user',
    body: reportSchema,
    rateLimit: 'reportsPerAddress',
    status: 201,
    handle: async (context, { user, body }) => ({
      id: (await createReport(context, user, body)).id,
    }),
  },
  {
    method: 'get',
    path: '/me/blocks',
    summary: 'List the people that you have blocked',
    access: 'user',
    async handle(context, { user, view }) {
      const blockedUsers = await listBlockedUsers(context, user);
      return presentSinglePage(blockedUsers.map((blocked) => presentBlockedUser(blocked, view)));
    },
  },
  {
    method: 'post',
    path: '/me/blocks',
    summary: 'Block a person',
    access: 'user',
    body: blockSchema,
    status: 204,
    handle: (context, { user, body }) => blockUser(context, user, body),
  },
  {
    method: 'delete',
    path: '/me/blocks/:id',
    summary: 'Unblock a person',
    access: 'user',
    status: 204,
    handle: (context, { user, id }) => unblockUser(context, user, id),
  },
];
