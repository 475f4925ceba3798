import proxyAddress from 'proxy-addr';

// These take a bare Node request, because a socket handshake doesn't pass through Express.

export const getClientAddress = (request, { trustedProxyCount }) =>
  proxyAddress(request, (address, hopIndex) => hopIndex < trustedProxyCount);

/** A server whose publicUrl is https accepts only requests that reached it, or its proxy, by TLS. */
export function isTransportAllowed(request, { publicUrl, trustedProxyCount }) {
  if (!publicUrl.startsWith('https:')) return true;
  if (trustedProxyCount === 0) return Boolean(request.socket.encrypted);
  return /^https(\s*,|$)/.test(request.headers['x-forwarded-proto'] ?? '');
}
