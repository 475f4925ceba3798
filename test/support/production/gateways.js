import { once } from 'node:events';
import http from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { waitUntil } from '../waitUntil.js';

const retryUntilFulfilled = (run) =>
  waitUntil(async () => (await Promise.allSettled([run()]))[0].status === 'fulfilled');

/** An HTTP gateway. `getStatus` chooses its answer, and `sendReceipt` follows each accepted request. */
export async function startSmsGateway() {
  const gateway = { requests: [], getStatus: () => 202, sendReceipt() {} };
  const server = http.createServer(async (request, response) => {
    const query = Object.fromEntries(new URL(request.url, gateway.url).searchParams);
    const status = request.url.startsWith('/send?') ? await gateway.getStatus(query) : 200;
    if (status < 300) {
      const receipt = retryUntilFulfilled(() => gateway.sendReceipt(query));
      gateway.requests.push({ url: request.url, query, receipt });
    }
    response.writeHead(status, { Location: '/login', Connection: 'close' }).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(gateway, {
    url: `http://127.0.0.1:${server.address().port}/send`,
    /** Waits for the pending receipts, and sends no more. */
    async finishReceipts() {
      await Promise.all(gateway.requests.map(({ receipt }) => receipt));
      gateway.sendReceipt = () => {};
    },
    close: () => once(server.close(), 'close'),
  });
}

/** A real SMTP server that records each message. `options` are those of smtp-server. */
export async function startSmtpServer(options) {
  const messages = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope, secure, user }, accept) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      messages.push({ recipients, user, isEncrypted: secure, source: await readText(stream) });
      accept();
    },
    ...options,
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  const { port } = smtpServer.server.address();
  return {
    messages,
    port,
    url: `smtp://127.0.0.1:${port}`,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
