import { createSmtpMailer } from '@embossa/server/providers/mail.js';
import { jest } from '@jest/globals';
import nodemailer from 'nodemailer';
import { startSmtpServer } from '../../support/production/gateways.js';

const SENDER_ADDRESS = 'support@embossa.example';
const MESSAGE = { to: 'maya@example.com', subject: 'New offer', text: 'Open Embossa.' };

let smtpServer;
beforeEach(async () => {
  smtpServer = await startSmtpServer({
    allowInsecureAuth: true,
    onAuth: ({ username, password }, session, accept) =>
      accept(null, { user: { username, password } }),
    onRcptTo: ({ address }, session, respond) =>
      respond(address.startsWith('unknown') ? new Error('No such user') : null),
  });
});
afterEach(() => smtpServer.close());

async function sendMail(fields, smtpUrl = smtpServer.url) {
  await createSmtpMailer(smtpUrl, SENDER_ADDRESS).send({ ...MESSAGE, ...fields });
  return smtpServer.messages[0];
}

describe('mail through an SMTP server', () => {
  it("comes from the operator's address", async () => {
    expect((await sendMail()).source).toContain(`From: Embossa <${SENDER_ADDRESS}>`);
  });

  it('sends markup as plain text', async () => {
    const { source } = await sendMail({ text: '<b>x</b>' });
    expect(source).toMatch(/Content-Type: text\/plain[^]*\r\n\r\n<b>x<\/b>/);
  });

  it('encodes a non-ASCII subject and text', async () => {
    const { source } = await sendMail({ subject: 'Poder José', text: 'From José' });
    expect(source).toMatch(/Subject: =\?UTF-8\?Q\?Poder_Jos=C3=A9\?=[^]*From Jos=C3=A9/);
  });

  it('keeps a line break in the subject from adding a header', async () => {
    const { source, recipients } = await sendMail({ subject: 'Deed\r\nBcc: other@example.com' });
    expect(source).not.toMatch(/^Bcc:/m);
    expect(recipients).toEqual([MESSAGE.to]);
  });

  it('authenticates with the percent-encoded credentials of the URL', async () => {
    const { user } = await sendMail({}, `smtp://a%40b:p%2Fw@127.0.0.1:${smtpServer.port}`);
    expect(user).toEqual({ username: 'a@b', password: 'p/w' });
  });

  it('fails if the server refuses the recipient', async () => {
    await expect(sendMail({ to: 'unknown@example.com' })).rejects.toMatchObject({
      responseCode: 550,
    });
  });

  it('requires TLS of a server on another host', () => {
    const createTransport = jest.spyOn(nodemailer, 'createTransport');
    createSmtpMailer('smtp://mail.example:587', SENDER_ADDRESS);
    expect(createTransport.mock.results[0].value.options.requireTLS).toBe(true);
  });
});
