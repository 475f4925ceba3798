import { randomUUID } from 'node:crypto';

const GATEWAY_TIMEOUT_MS = 10_000;

// The GSM 03.38 default alphabet and its extension table.
const GSM_TEXT = /^[\n\r -_a-~£¥€¤§¡¿ÄÅÆÇÉÑÖØÜßàäåæèéìñòöøùüΓΔΘΛΞΠΣΦΨΩ]*$/;

const encodeUtf16 = (text) =>
  Buffer.from(text, 'utf16le').swap16().toString('hex').replace(/../g, '%$&');

// `coding` is Kannel's number for the alphabet, and `dataCoding` is SMPP's, which Jasmin takes.
const GSM_ALPHABET = { coding: 0, dataCoding: 0, encodeText: encodeURIComponent };
const UCS2_ALPHABET = { coding: 2, dataCoding: 8, encodeText: encodeUtf16 };

function buildUrl(urlTemplate, { id = randomUUID(), to, text }) {
  const canSelectAlphabet = /\{(coding|dataCoding)\}/.test(urlTemplate);
  const { encodeText, ...codings } =
    canSelectAlphabet && !GSM_TEXT.test(text) ? UCS2_ALPHABET : GSM_ALPHABET;
  const values = { ...codings, id, to: encodeURIComponent(to), text: encodeText(text) };
  return urlTemplate.replace(/\{(id|to|text|coding|dataCoding)\}/g, (_, name) => values[name]);
}

/** The SMS interface: `send({ id?, to, text })` resolves once the gateway accepts the message. */
export const createSmsGateway = (urlTemplate) => ({
  async send(message) {
    const response = await fetch(buildUrl(urlTemplate, message), {
      // A redirect, such as to a proxy's login page, would otherwise count as an accepted message.
      redirect: 'manual',
      signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
    });
    await response.body?.cancel();
    if (!response.ok) {
      throw Object.assign(new Error(`SMS gateway returned HTTP ${response.status}`), {
        code: `HTTP_${response.status}`,
      });
    }
  },
});
