import { codeRequestSchema, signInSchema, signUpSchema } from '@embossa/domain/schemas/accounts.js';
import { presentSession } from '../presenters/account.js';
import { sendCode } from '../services/accounts/codes.js';
import { signOut } from '../services/accounts/sessions.js';
import { signIn, signUp } from '../services/accounts/signIn.js';

export const authRoutes = [
  {
    method: 'post',
    path: '/auth/codes',
    summary: 'Send a code to a phone number or email address',
    access: 'anonymous',
    body: codeRequestSchema,
    status: 202,
    handle: (context, { body, clientAddress }) => sendCode(context, body, clientAddress),
  },
  {
    method: 'post',
    path: '/auth/sign-up',
    summary: 'Create an account',
    access: 'anonymous',
    body: signUpSchema,
    status: 201,
    handle: async (context, { body, clientAddress, view }) =>
      presentSession(await signUp(context, body, clientAddress), view),
  },
  {
    method: 'post',
    path: '/auth/sign-in',
    summary: 'Sign in with a code',
    access: 'anonymous',
    body: signInSchema,
    handle: async (context, { body, clientAddress, view }) =>
      presentSession(await signIn(context, body, clientAddress), view),
  },
  {
    method: 'post',
    path: '/auth/sign-out',
    summary: 'End this session',
    access: 'user',
    status: 204,
    handle: (context, { user }) => signOut(context, user),
  },
];
