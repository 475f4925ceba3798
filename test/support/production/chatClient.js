import { once } from 'node:events';
import { readBody } from '../actors.js';

/**
 * One party's side of the chat protocol in docs/api.md: it reconnects, repeats an unanswered message
 * under the same id, and fetches what it missed after a reconnection or a gap in `seq`.
 */
export function createChatClient(actor, jobId) {
  const transcript = [];
  const liveSeqs = [];
  let socket;
  let catchUp = Promise.resolve();

  function appendIfNext(message) {
    if (message.seq === transcript.length + 1) transcript.push(message);
  }

  async function fetchNewerMessages() {
    const page = await readBody(actor.get(`/jobs/${jobId}/messages?after=${transcript.length}`));
    page.items.forEach(appendIfNext);
    if (page.nextCursor) await fetchNewerMessages();
  }

  function scheduleCatchUp() {
    catchUp = catchUp.then(fetchNewerMessages);
  }

  function receiveMessage(message) {
    liveSeqs.push(message.seq);
    appendIfNext(message);
    if (message.seq > transcript.length) scheduleCatchUp();
  }

  function openSocket() {
    socket = actor.openSocket();
    socket.on('connect', scheduleCatchUp).on('message:new', receiveMessage);
    socket.on('disconnect', openSocket);
  }

  async function sendMessage(input, onEmit) {
    if (!socket.connected) await once(socket, 'connect');
    const acknowledgement = socket.emitWithAck('message:send', input);
    onEmit?.();
    return acknowledgement.catch(() => sendMessage(input));
  }

  openSocket();
  return {
    transcript,
    liveSeqs,
    sendMessage,
    closeTransport() {
      if (socket.connected) socket.io.engine.close();
    },
    close() {
      socket.off('disconnect').close();
      return catchUp;
    },
  };
}
