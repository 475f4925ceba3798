import { once } from 'node:events';
import http from 'node:http';
import { text as readText } from 'node:stream/consumers';

const BOUNDARY = 'fuzz-boundary';

// A request that is refused before its body is read can have its connection closed.
const agent = new http.Agent({ keepAlive: false });

/** Unlike FormData, this escapes nothing. */
export function encodeMultipart(fields, { partName = 'file', filename = 'a.png', bytes }) {
  const startPart = (name) => `--${BOUNDARY}\r\nContent-Disposition: form-data; name="${name}"`;
  const fieldParts = Object.entries(fields).map(
    ([name, value]) => `${startPart(name)}\r\n\r\n${value}\r\n`,
  );
  return Buffer.concat([
    Buffer.from(`${fieldParts.join('')}${startPart(partName)}; filename="${filename}"\r\n\r\n`),
    bytes,
    Buffer.from(`\r\n--${BOUNDARY}--\r\n`),
  ]);
}

/** Unlike fetch and supertest, this sends `path` exactly as given. */
export async function sendRawRequest({ url }, { method, path, headers, payload = '' }) {
  const request = http.request(url, {
    agent,
    method,
    path,
    headers: { 'content-length': Buffer.byteLength(payload), ...headers },
  });
  const [response] = await once(request.end(payload), 'response');
  return { status: response.statusCode, text: await readText(response) };
}

export function sendRouteRequest(server, route, request) {
  const { actor, id, query, queryString, headers, body, file, payload } = request;
  const encodeBody = () => (file ? encodeMultipart(body ?? {}, file) : JSON.stringify(body));
  return sendRawRequest(server, {
    method: route.method,
    path: `/api${route.path.replace(':id', id)}?${queryString ?? new URLSearchParams(query)}`,
    headers: {
      authorization: `Bearer ${actor.token}`,
      'content-type': file ? `multipart/form-data; boundary=${BOUNDARY}` : 'application/json',
      ...headers,
    },
    payload: payload ?? (route.body && encodeBody()),
  });
}
