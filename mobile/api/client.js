import { create as createAxios } from 'axios';

const REQUEST_TIMEOUT_MS = 30_000;
// What a proxy answers while the server behind it is down.
const GATEWAY_STATUSES = [502, 503, 504];

/** A failed request. `message` is fit to show, and the server's error fields are copied onto it. */
export class RequestError extends Error {
  constructor(status, body) {
    super(
      status
        ? 'Something went wrong on our side. Try again.'
        : "We couldn't reach Embossa. Check your connection and try again.",
    );
    Object.assign(this, body?.error, { status });
  }

  /** False if the same request could succeed later. */
  get isRefusal() {
    return this.status >= 400 && this.status < 500 && this.status !== 429;
  }
}

const connection = { serverUrl: null, token: null, onUnauthorized: null, onNetworkError: null };

export const configureApi = (settings) => Object.assign(connection, settings);

export const buildApiUrl = (path) => `${connection.serverUrl}/api${path}`;

export const getAuthHeaders = (token = connection.token) =>
  token ? { Authorization: `Bearer ${token}` } : {};

/** Reports a failed request to the session and connectivity handlers, and returns its error. */
export function reportFailure({ status, body, authorization }) {
  if (!status || GATEWAY_STATUSES.includes(status)) connection.onNetworkError?.();
  // A late 401 for an earlier token must not end the current session.
  if (status === 401 && authorization && authorization === getAuthHeaders().Authorization)
    connection.onUnauthorized?.();
  return new RequestError(status, body);
}

/** Resolves to the response body, and rejects with a RequestError. */
export const api = createAxios({ timeout: REQUEST_TIMEOUT_MS });

api.interceptors.request.use(
  (request) => {
    request.baseURL = buildApiUrl('');
    if (!request.headers.has('Authorization')) request.headers.set(getAuthHeaders());
    return request;
  },
  null,
  { synchronous: true },
);

api.interceptors.response.use(
  (response) => response.data,
  ({ config, response }) => {
    throw reportFailure({
      status: response?.status,
      body: response?.data,
      authorization: config.headers.Authorization,
    });
  },
);
