import {
  messageSchema,
  presenceSchema,
  readReceiptSchema,
  typingSchema,
} from '@embossa/domain/schemas/chat.js';
import { presentJobMessage } from '../presenters/chat.js';
import { markChatRead, relayTyping } from '../services/chat/history.js';
import { sendMessage } from '../services/chat/send.js';

/** The events that the app sends. What `handle` returns is the acknowledgement. */
export const SOCKET_EVENTS = {
  'message:send': {
    schema: messageSchema,
    async handle(context, { user, payload, view }) {
      const { message, job } = await sendMessage(context, user, payload);
      return { message: presentJobMessage(message, job, view) };
    },
  },
  'chat:read': {
    schema: readReceiptSchema,
    handle: (context, { user, payload }) => markChatRead(context, user, payload),
  },
  'chat:typing': {
    schema: typingSchema,
    handle: (context, { user, payload }) => relayTyping(context, user, payload),
  },
  'presence:update': {
    schema: presenceSchema,
    handle(context, { socket, payload }) {
      socket.data.isForeground = payload.isForeground;
    },
  },
};
