import { idField } from '@embossa/domain/schemas/fields.js';
import * as z from 'zod';
import { createDocument } from 'zod-openapi';

const ERROR_SCHEMA = z.object({
  error: z.looseObject({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});

const ACCESS = {
  anonymous: { description: 'Needs no token.', security: [] },
  public: { description: 'Open to guests.', security: [{}, { bearerToken: [] }] },
  user: { description: 'Needs a signed-in user.', security: [{ bearerToken: [] }] },
  client: { description: 'Needs a client account.', security: [{ bearerToken: [] }] },
  notary: { description: 'Needs a notary account.', security: [{ bearerToken: [] }] },
};

const describeBody = ({ body, isUpload }) => ({
  content: isUpload
    ? { 'multipart/form-data': { schema: body.partial({ name: true }).extend({ file: z.file() }) } }
    : { 'application/json': { schema: body } },
});

const describeOperation = (route) => ({
  summary: route.summary,
  ...ACCESS[route.access],
  requestParams: {
    ...(route.path.includes(':id') && { path: z.object({ id: idField }) }),
    ...(route.query && { query: route.query }),
    ...(route.headers && { header: route.headers }),
  },
  ...(route.body && { requestBody: describeBody(route) }),
  responses: {
    [route.status ?? 200]: { description: route.isDownload ? 'The file' : 'Success' },
    default: {
      description: 'An error whose message is fit to show',
      content: { 'application/json': { schema: ERROR_SCHEMA } },
    },
  },
});

export function buildOpenApiDocument(routes, publicUrl) {
  const paths = {};
  for (const route of routes) {
    const path = `/api${route.path.replace(':id', '{id}')}`;
    paths[path] = { ...paths[path], [route.method]: describeOperation(route) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Embossa API', version: '1.0.0' },
    servers: [{ url: publicUrl }],
    components: {
      schemas: { Error: ERROR_SCHEMA },
      securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } },
    },
    paths,
  });
}
