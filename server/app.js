import express from 'express';
import { handleError, handleUnknownRoute } from './middleware/errorHandler.js';
import { createRequestLogger } from './middleware/requestLogger.js';
import { createSecurityMiddleware } from './middleware/security.js';
import { createHealthRouter } from './routes/health.js';
import { createPagesRouter } from './routes/pages.js';
import { createApiRouter } from './routes/router.js';
import { createSmsReceiptRouter } from './routes/smsReceipts.js';

export function createApp(context, extraRouters) {
  const app = express();
  // API responses are private and never cached, so hashing them for an ETag is wasted work.
  app.set('etag', false);
  app.use('/health', createHealthRouter(context));
  app.use(createRequestLogger(context.logger));
  app.use(createSecurityMiddleware(context), extraRouters);
  app.use('/api', createApiRouter(context));
  app.use(createSmsReceiptRouter(context));
  app.use(createPagesRouter(context));
  app.use(handleUnknownRoute);
  app.use(handleError);
  return app;
}
