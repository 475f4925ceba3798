import { AxiosError } from 'axios';
import { DEFAULT_RESPONSES } from './fixtures.js';

/**
 * An in-memory fake of the REST endpoints, as an axios adapter. It serves `responses`, keyed by
 * "METHOD /path", after `delayMs`. `failure` is null, an HTTP status, or "network".
 */
export function createFakeApi() {
  const fakeApi = {
    responses: { ...DEFAULT_RESPONSES },
    requests: [],
    delayMs: 0,
    failure: null,

    async adapter(config) {
      const route = `${config.method.toUpperCase()} ${new URL(`${config.baseURL ?? ''}${config.url}`).pathname}`;
      fakeApi.requests.push({
        route,
        authorization: config.headers.Authorization,
        body: config.data && JSON.parse(config.data),
      });
      await new Promise((resolve) => setTimeout(resolve, fakeApi.delayMs));

      if (fakeApi.failure === 'network')
        throw new AxiosError('Network Error', 'ERR_NETWORK', config);
      const status = fakeApi.failure ?? (route in fakeApi.responses ? 200 : 404);
      if (status !== 200)
        throw new AxiosError(`HTTP ${status}`, undefined, config, null, { status });
      return { status, data: fakeApi.responses[route], headers: {}, config };
    },
  };
  return fakeApi;
}
