import cors from 'cors';
import helmet from 'helmet';
import { ForbiddenError } from '../errors.js';
import { consumeRateLimit } from '../services/rateLimits.js';
import { getClientAddress, isTransportAllowed } from './connection.js';

const PREFLIGHT_CACHE_SECONDS = 7200;

const createHeaderMiddleware = ({ allowedOrigins }) =>
  helmet({
    contentSecurityPolicy: {
      directives: {
        frameAncestors: allowedOrigins.length > 0 ? allowedOrigins : ["'none'"],
        // pdf.js decodes scanned pages with WebAssembly, and the viewer shows images from blobs.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        imgSrc: ["'self'", 'blob:', 'data:'],
        // Plain HTTP is refused outright, so there is nothing to upgrade.
        upgradeInsecureRequests: null,
      },
    },
    // Superseded by frameAncestors, which can list origins.
    xFrameOptions: allowedOrigins.length === 0,
    crossOriginResourcePolicy: {
      policy: allowedOrigins.length > 0 ? 'cross-origin' : 'same-origin',
    },
  });

const createCorsMiddleware = ({ allowedOrigins }) =>
  cors({
    origin: allowedOrigins,
    maxAge: PREFLIGHT_CACHE_SECONDS,
    exposedHeaders: ['Retry-After', 'X-Request-Id'],
  });

const createAdmissionMiddleware =
  ({ config, rateLimiters }) =>
  async (request, response, next) => {
    if (!isTransportAllowed(request, config))
      throw new ForbiddenError('Use https to reach Embossa.', 'https_required');
    request.clientAddress = getClientAddress(request, config);
    await consumeRateLimit(rateLimiters.requestsPerAddress, request.clientAddress);
    next();
  };

export const createSecurityMiddleware = (context) => [
  createHeaderMiddleware(context.config),
  createCorsMiddleware(context.config),
  createAdmissionMiddleware(context),
];
