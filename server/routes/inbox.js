import { idField } from '@embossa/domain/schemas/fields.js';
import * as z from 'zod';
import { createCursorField, mapPage, newestFirstQuerySchema } from '../database/pagination.js';
import { presentChat, presentJobMessage } from '../presenters/chat.js';
import { presentNotification } from '../presenters/notifications.js';
import { listMessages } from '../services/chat/history.js';
import { countUnreadMessages, listChats } from '../services/chat/inbox.js';
import { countOwnJobs } from '../services/jobs/ownJobs.js';
import {
  countUnreadNotifications,
  listNotifications,
  markSelectionRead,
} from '../services/notifications/history.js';
import { createNumberParameter } from './queryFields.js';

const messagesQuerySchema = z.object({
  cursor: createCursorField(z.enum(['older', 'newer']), z.int32()),
  after: createNumberParameter(z.int32().nonnegative()).optional(),
});

export const inboxRoutes = [
  {
    method: 'get',
    path: '/me/counts',
    summary: 'Count your jobs, offers and unread items',
    access: 'user',
    handle: async (context, { user }) => ({
      ...(await countOwnJobs(context, user)),
      unreadMessageCount: await countUnreadMessages(context, user),
      unreadNotificationCount: await countUnreadNotifications(context, user),
    }),
  },
  {
    method: 'get',
    path: '/me/chats',
    summary: 'List your chats, latest activity first',
    access: 'user',
    query: newestFirstQuerySchema,
    handle: async (context, { user, query, view }) =>
      mapPage(await listChats(context, user, query), (chat) => presentChat(chat, view)),
  },
  {
    method: 'get',
    path: '/jobs/:id/messages',
    summary: 'List messages newest first, or oldest first after a seq',
    access: 'user',
    query: messagesQuerySchema,
    async handle(context, { user, id, query, view }) {
      const { job, page } = await listMessages(context, user, id, query);
      return mapPage(page, (message) => presentJobMessage(message, job, view));
    },
  },
  {
    method: 'get',
    path: '/me/notifications',
    summary: 'List your notifications',
    access: 'user',
    query: newestFirstQuerySchema,
    handle: async (context, { user, query }) =>
      mapPage(await listNotifications(context, user, query), presentNotification),
  },
  {
    method: 'post',
    path: '/me/notifications/read',
    summary: "Mark one notification as read, or a job's apart from messages, or all",
    access: 'user',
    body: z.object({ id: idField.optional(), jobId: idField.optional() }),
    status: 204,
    handle: (context, { user, body }) => markSelectionRead(context, user, body),
  },
];
