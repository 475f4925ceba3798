import { once } from 'node:events';
import { createServer } from 'node:http';
import { Server } from 'socket.io';
import { CLIENT } from './fixtures.js';

/** A local socket server that echoes each `message:send` back as `message:new`. */
export async function startEchoServer(onMessage) {
  const httpServer = createServer();
  const io = new Server(httpServer);
  io.on('connection', (socket) => {
    let seq = 0;
    socket.on('message:send', (payload, acknowledge) => {
      seq += 1;
      const message = { ...payload, seq, senderId: CLIENT.id, sentAt: new Date().toISOString() };
      onMessage(message);
      socket.emit('message:new', message);
      acknowledge({ message });
    });
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  return { io, url: `http://127.0.0.1:${httpServer.address().port}` };
}
