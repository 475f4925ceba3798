import nodemailer from 'nodemailer';

/** The mail interface: `send({ to, subject, text })` resolves once the message is accepted. */
export function createSmtpMailer(smtpUrl, senderAddress) {
  const transport = nodemailer.createTransport(smtpUrl, {
    from: { name: 'Embossa', address: senderAddress },
  });
  return { send: ({ to, subject, text }) => transport.sendMail({ to, subject, text }) };
}
