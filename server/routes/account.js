import {
  accountChangesSchema,
  deletionSchema,
  emailChangeSchema,
  phoneChangeSchema,
} from '@embossa/domain/schemas/accounts.js';
import { uploadSchema } from '@embossa/domain/schemas/files.js';
import { presentAccount } from '../presenters/account.js';
import {
  changeContact,
  removeEmail,
  removePhoto,
  setPhoto,
  updateAccount,
} from '../services/accounts/profile.js';
import { findUser } from '../services/accounts/users.js';
import { deleteAccount } from '../services/deletion/deleteAccount.js';
import { requestDeletion, undoDeletionRequest } from '../services/deletion/requests.js';

/** A route that answers with the account that `run` returns. */
const defineAccountRoute = ({ run, ...route }) => ({
  ...route,
  access: 'user',
  handle: async (context, request) => presentAccount(await run(context, request), request.view),
});

const runContactChange = (context, { user, body, clientAddress }) =>
  changeContact(context, user, body, clientAddress);

export const accountRoutes = [
  defineAccountRoute({
    method: 'get',
    path: '/me',
    summary: 'Read your account',
    run: (context, { user }) => findUser(context, user.id),
  }),
  defineAccountRoute({
    method: 'patch',
    path: '/me',
    summary: 'Change your account or notary profile',
    body: accountChangesSchema,
    run: (context, { user, body }) => updateAccount(context, user, body),
  }),
  defineAccountRoute({
    method: 'put',
    path: '/me/phone',
    summary: 'Change your phone number, with a code sent to it',
    body: phoneChangeSchema,
    run: runContactChange,
  }),
  defineAccountRoute({
    method: 'put',
    path: '/me/email',
    summary: 'Set your email address, with a code sent to it',
    body: emailChangeSchema,
    run: runContactChange,
  }),
  defineAccountRoute({
    method: 'delete',
    path: '/me/email',
    summary: 'Remove your email address',
    run: (context, { user }) => removeEmail(context, user),
  }),
  defineAccountRoute({
    method: 'put',
    path: '/me/photo',
    summary: 'Set your photo',
    body: uploadSchema,
    isUpload: true,
    rateLimit: 'uploadsPerAddress',
    run: (context, { user, file }) => setPhoto(context, user, file),
  }),
  defineAccountRoute({
    method: 'delete',
    path: '/me/photo',
    summary: 'Remove your photo',
    run: (context, { user }) => removePhoto(context, user),
  }),
  defineAccountRoute({
    method: 'post',
    path: '/me/deletion-request',
    summary: 'Request data deletion',
    body: deletionSchema,
    run: (context, { user, body }) => requestDeletion(context, user, body),
  }),
  defineAccountRoute({
    method: 'delete',
    path: '/me/deletion-request',
    summary: 'Undo a deletion request',
    run: (context, { user }) => undoDeletionRequest(context, user),
  }),
  {
    method: 'delete',
    path: '/me',
    summary: 'Delete your account now',
    access: 'user',
    body: deletionSchema,
    status: 204,
    handle: (context, { user, body }) => deleteAccount(context, user, body),
  },
];
