import { credentialSchema, uploadSchema } from '@embossa/domain/schemas/files.js';
import { presentCredential, presentDocument } from '../presenters/files.js';
import { presentSinglePage } from '../presenters/view.js';
import { addDocument, findDocument, removeDocument } from '../services/files/documents.js';
import {
  addCredential,
  findCredential,
  listCredentials,
  removeCredential,
} from '../services/notaries/credentials.js';

const UPLOAD = { method: 'post', isUpload: true, rateLimit: 'uploadsPerAddress', status: 201 };

export const fileRoutes = [
  {
    ...UPLOAD,
    path: '/jobs/:id/documents',
    summary: 'Add a document to a job',
    access: 'user',
    body: uploadSchema,
    handle: async (context, { user, id, file, body, view }) =>
      presentDocument(await addDocument(context, user, id, file, body), view),
  },
  {
    method: 'get',
    path: '/documents/:id/file',
    summary: 'Download a document',
    access: 'user',
    isDownload: true,
    handle: (context, { user, id }) => findDocument(context, user, id),
  },
  {
    method: 'delete',
    path: '/documents/:id',
    summary: 'Remove a document that you added',
    access: 'user',
    status: 204,
    handle: (context, { user, id }) => removeDocument(context, user, id),
  },
  {
    method: 'get',
    path: '/me/credentials',
    summary: 'List your credential documents',
    access: 'notary',
    async handle(context, { user, view }) {
      const credentials = await listCredentials(context, user);
      return presentSinglePage(
        credentials.map((credential) => presentCredential(credential, view)),
      );
    },
  },
  {
    ...UPLOAD,
    path: '/me/credentials',
    summary: 'Add a credential document',
    access: 'notary',
    body: credentialSchema,
    handle: async (context, { user, file, body, view }) =>
      presentCredential(await addCredential(context, user, file, body), view),
  },
  {
    method: 'get',
    path: '/me/credentials/:id/file',
    summary: 'Download your credential document',
    access: 'notary',
    isDownload: true,
    handle: (context, { user, id }) => findCredential(context, user, id),
  },
  {
    method: 'delete',
    path: '/me/credentials/:id',
    summary: 'Remove your credential document',
    access: 'notary',
    status: 204,
    handle: (context, { user, id }) => removeCredential(context, user, id),
  },
];
