import { isIPv4 } from 'node:net';
import ipaddr from 'ipaddr.js';
import proxyAddress from 'proxy-addr';

// These take a bare Node request, because a socket handshake doesn't pass through Express.

const IPV6_NETWORK_PART_COUNT = 4;
// Some proxies report a WebSocket upgrade over TLS as "wss".
const SECURE_PROTOCOLS = ['https', 'wss'];

// Some proxies write "192.0.2.1:5000" or "[2001:db8::1]:5000" in X-Forwarded-For.
const removePort = (text = '') => text.replace(/^(?:([\d.]+)|\[(.+)\]):\d+$/, '$1$2');

/** The key of per-address limits. An IPv6 subscriber controls a whole /64, so that is one key. */
export function getClientAddress(request, { trustedProxyCount }) {
  const text = removePort(proxyAddress(request, (_, hopIndex) => hopIndex < trustedProxyCount));
  if (isIPv4(text)) return text;
  if (!ipaddr.IPv6.isValid(text)) return 'unknown';
  const address = ipaddr.process(text);
  return address.parts?.slice(0, IPV6_NETWORK_PART_COUNT).join(':') ?? address.toString();
}

/** A server whose publicUrl is https accepts only requests that reached it, or its proxy, by TLS. */
export function isTransportAllowed(request, { publicUrl, trustedProxyCount }) {
  if (!publicUrl.startsWith('https:')) return true;
  if (trustedProxyCount === 0) return Boolean(request.socket.encrypted);
  // Values to the left of those that trusted proxies appended come from the client.
  const protocols = (request.headers['x-forwarded-proto'] ?? '').split(',');
  return SECURE_PROTOCOLS.includes(protocols.slice(-trustedProxyCount)[0].trim());
}
