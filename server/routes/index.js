import { accountRoutes } from './account.js';
import { authRoutes } from './auth.js';
import { browseRoutes } from './browse.js';
import { earningsRoutes } from './earnings.js';
import { fileRoutes } from './files.js';
import { inboxRoutes } from './inbox.js';
import { jobActionRoutes } from './jobActions.js';
import { jobRoutes } from './jobs.js';
import { offerRoutes } from './offers.js';
import { safetyRoutes } from './safety.js';

/**
 * The router and the OpenAPI document are both built from this list. A route has a `method`, a
 * `path` under /api, a `summary`, an `access` level and `handle(context, request)`. It may add
 * `body`, `query` and `headers` schemas, a `status`, a `rateLimit`, `isUpload` or `isDownload`.
 */
export const API_ROUTES = [
  ...browseRoutes,
  ...jobRoutes,
  ...jobActionRoutes,
  ...offerRoutes,
  ...inboxRoutes,
  ...fileRoutes,
  ...earningsRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...safetyRoutes,
];
