const MESSAGE_LIMIT = 5000;

/** Stand-ins for the SMS and mail interfaces that keep what was sent in memory. */
export function createInbox(onMessage) {
  const messages = [];
  const createSender = (channel) => ({
    async send({ to, subject, text }) {
      const message = { channel, to, subject, text };
      messages.unshift(message);
      messages.splice(MESSAGE_LIMIT);
      onMessage?.(message);
    },
  });

  return {
    sms: createSender('sms'),
    mail: createSender('email'),
    /** Newest first, for one recipient or for all. */
    listMessages: (recipient) => messages.filter(({ to }) => !recipient || to === recipient),
    clearMessages: () => messages.splice(0),
  };
}
