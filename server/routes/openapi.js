import { STATUS_CODES } from 'node:http';
import { PAGE_SIZE } from '@embossa/domain/limits.js';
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

const PAGE_SCHEMA = z.looseObject({
  items: z.array(z.looseObject({})).max(PAGE_SIZE),
  nextCursor: z.string().nullable().describe('Pass it as `cursor` to get the next page.'),
});

const ACCESS = {
  anonymous: { description: 'Needs no token.', security: [] },
  public: { description: 'Open to guests.', security: [{}, { bearerToken: [] }] },
  user: { description: 'Needs a signed-in user.', security: [{ bearerToken: [] }] },
  client: { description: 'Needs a client account.', security: [{ bearerToken: [] }] },
  notary: { description: 'Needs a notary account.', security: [{ bearerToken: [] }] },
};

const describeBody = ({ body, isUpload }) => ({
  required: Boolean(isUpload) || !body.safeParse({}).success,
  content: isUpload
    ? { 'multipart/form-data': { schema: body.partial({ name: true }).extend({ file: z.file() }) } }
    : { 'application/json': { schema: body } },
});

function describeSuccess({ isDownload, query, status = 200 }) {
  if (isDownload) return { description: 'The file, named by Content-Disposition' };
  if (query?.shape.cursor)
    return { description: 'One page', content: { 'application/json': { schema: PAGE_SCHEMA } } };
  if (status === 204) return { description: STATUS_CODES[status] };
  return {
    description: STATUS_CODES[status],
    content: { 'application/json': { schema: z.looseObject({}) } },
  };
}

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
    [route.status ?? 200]: describeSuccess(route),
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
      schemas: { Error: ERROR_SCHEMA, Page: PAGE_SCHEMA },
      securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } },
    },
    paths,
  });
}
