import nodemailer from 'nodemailer';

// nodemailer's defaults reach 10 minutes, and a sign-in request waits for its mail.
const SMTP_TIMEOUT_MS = 10_000;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

/** The mail interface: `send({ to, subject, text })` resolves once the message is accepted. */
export function createSmtpMailer(smtpUrl, senderAddress) {
  const transport = nodemailer.createTransport(
    {
      url: smtpUrl,
      // Without this, a server that doesn't offer STARTTLS receives sign-in codes in plain text.
      requireTLS: !LOOPBACK_HOSTS.includes(new URL(smtpUrl).hostname),
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: { name: 'Embossa', address: senderAddress } },
  );
  return { send: ({ to, subject, text }) => transport.sendMail({ to, subject, text }) };
}
