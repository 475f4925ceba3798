import { rm } from 'node:fs/promises';
import { idField } from '@embossa/domain/schemas/fields.js';
import { Router } from 'express';
import { NotFoundError } from '../errors.js';
import { createAuthenticator } from '../middleware/authenticate.js';
import { parseJsonBody } from '../middleware/jsonBody.js';
import { createUploadReceiver } from '../middleware/upload.js';
import { createView } from '../presenters/view.js';
import { consumeRateLimit } from '../services/rateLimits.js';
import { API_ROUTES } from './index.js';
import { buildOpenApiDocument } from './openapi.js';

export function parsePathId(text) {
  const { data: id } = idField.safeParse(text);
  if (!id) throw new NotFoundError('page');
  return id;
}

const parseRequest = (context, route, request) => ({
  user: request.user,
  view: createView(context, request.user),
  clientAddress: request.clientAddress,
  id: request.params.id && parsePathId(request.params.id),
  query: route.query?.parse(request.query),
  headers: route.headers?.parse(request.headers),
  body: route.body?.parse(request.body ?? {}),
  file: request.file,
});

function sendDownload({ storage }, response, { name, mime, content, filePath }) {
  response.attachment(name).type(mime);
  if (filePath) response.sendFile(filePath, { root: storage.rootDirectory, cacheControl: false });
  else response.send(content);
}

async function runHandler(context, route, request) {
  try {
    return await route.handle(context, parseRequest(context, route, request));
  } finally {
    // A stored upload has been moved, so this removes only one that was refused.
    if (request.file) await rm(request.file.path, { force: true });
  }
}

function createMiddleware(context, route) {
  const admitRequest = async (request, response, next) => {
    response.locals.routePath = `/api${route.path}`;
    response.setHeader('Cache-Control', 'no-store');
    if (route.rateLimit)
      await consumeRateLimit(context.rateLimiters[route.rateLimit], request.clientAddress);
    next();
  };
  const respond = async (request, response) => {
    const result = await runHandler(context, route, request);
    if (route.isDownload) sendDownload(context, response, result);
    else response.status(route.status ?? 200).json(result ?? {});
  };
  const parseBody = route.isUpload ? createUploadReceiver(context.storage) : parseJsonBody;
  return [
    admitRequest,
    createAuthenticator(context, route.access),
    route.body ? parseBody : [],
    respond,
  ];
}

export function createApiRouter(context) {
  const router = Router();
  for (const route of API_ROUTES)
    router[route.method](route.path, createMiddleware(context, route));
  const openApiDocument = buildOpenApiDocument(API_ROUTES, context.config.publicUrl);
  router.get('/openapi.json', (request, response) => response.json(openApiDocument));
  return router;
}
