const GATEWAY_TIMEOUT_MS = 10_000;

/** The SMS interface: `send({ to, text })` resolves once the gateway accepts the message. */
export const createSmsGateway = (urlTemplate) => ({
  async send(message) {
    const url = urlTemplate.replace(/\{(to|text)\}/g, (placeholder, key) =>
      encodeURIComponent(message[key]),
    );
    const response = await fetch(url, { signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS) });
    await response.body?.cancel();
    if (!response.ok) {
      throw Object.assign(new Error(`SMS gateway returned HTTP ${response.status}`), {
        code: `HTTP_${response.status}`,
      });
    }
  },
});
