import express from 'express';
import { ApiError } from '../errors.js';

export const PAYLOAD_MAX_BYTES = 32 * 1024;
const PAYLOAD_MAX_DEPTH = 4;

const exceedsDepth = (value, remainingDepth) =>
  typeof value === 'object' &&
  value !== null &&
  (remainingDepth === 0 ||
    Object.values(value).some((child) => exceedsDepth(child, remainingDepth - 1)));

export function assertPayloadDepth(payload) {
  if (exceedsDepth(payload, PAYLOAD_MAX_DEPTH))
    throw new ApiError(400, 'unreadable', 'That request is nested too deeply.');
}

// express.json() skips other media types, and the route would then act on an empty body.
function assertJsonMediaType(request) {
  if (request.is('json') === false && request.headers['content-length'] !== '0')
    throw new ApiError(400, 'unreadable', 'Send the request body as application/json.');
}

export const parseJsonBody = [
  express.json({ limit: PAYLOAD_MAX_BYTES }),
  (request, response, next) => {
    assertJsonMediaType(request);
    assertPayloadDepth(request.body);
    next();
  },
];
