const STORAGE_KEY = 'outbox';
const RETRY_DELAY_MS = 3000;

/**
 * The stored queue of outgoing chat messages. It sends one at a time, oldest first, and removes a
 * message only after `sendMessage` resolves. A refused message gets a `failure` and is skipped.
 */
export function createOutbox({ storage, sendMessage, canSend }) {
  const listeners = new Set();
  let messages = [];
  let isFlushing = false;
  let retryTimer;

  function publishMessages(nextMessages) {
    messages = nextMessages;
    listeners.forEach((listener) => listener());
  }

  // Every change waits for this, so a new message can't overtake those from before a restart.
  const restoration = storage.readJson(STORAGE_KEY).then((stored) => publishMessages(stored ?? []));

  async function updateMessages(update) {
    await restoration;
    publishMessages(update(messages));
    await storage.writeJson(STORAGE_KEY, messages);
  }

  const findNextMessage = () => messages.find(({ failure }) => !failure);

  const removeMessage = (id) =>
    updateMessages((current) => current.filter((message) => message.id !== id));

  async function deliverMessage(message) {
    try {
      await sendMessage(message);
    } catch (error) {
      if (!error.isRefusal) throw error;
      return updateMessages((current) =>
        current.map((queued) =>
          queued.id === message.id ? { ...queued, failure: error.message } : queued,
        ),
      );
    }
    return removeMessage(message.id);
  }

  async function flushMessages() {
    await restoration;
    if (isFlushing) return;
    isFlushing = true;
    clearTimeout(retryTimer);
    try {
      while (canSend() && findNextMessage()) await deliverMessage(findNextMessage());
    } catch {
      // While disconnected, the next connection flushes instead.
      if (canSend()) retryTimer = setTimeout(flushMessages, RETRY_DELAY_MS);
    } finally {
      isFlushing = false;
    }
  }

  return {
    getMessages: () => messages,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** Appends `message`. Passing a failed message again moves it to the end for another try. */
    async enqueueMessage({ failure, ...message }) {
      await updateMessages((current) => [
        ...current.filter(({ id }) => id !== message.id),
        message,
      ]);
      await flushMessages();
    },
    removeMessage,
    flushMessages,
  };
}
