import { toIsoString } from '@embossa/domain/instants.js';
import { canViewPrivateDetails } from '@embossa/domain/lifecycle.js';
import { presentDocument } from './files.js';
import { presentClientIdentity, presentNotaryIdentity } from './people.js';

export const presentMessage = (message, view) => ({
  id: message.id,
  jobId: message.jobId,
  senderId: message.senderId,
  seq: message.seq,
  body: message.body,
  attachment: message.attachment ? presentDocument(message.attachment, view) : null,
  sentAt: toIsoString(message.sentAt),
});

/** Like presentMessage, without the attachment if this party has lost access to the job's files. */
export const presentJobMessage = (message, job, view) => ({
  ...presentMessage(message, view),
  ...(!canViewPrivateDetails(job, view.viewer.role) && { attachment: null }),
});

export const presentChat = (chat, view) => ({
  jobId: chat.jobId,
  documentType: chat.documentType,
  status: chat.status,
  appointmentAt: chat.appointmentAt,
  timeZone: chat.timeZone,
  otherParty:
    view.viewer.role === 'client'
      ? presentNotaryIdentity(chat.otherParty, view)
      : presentClientIdentity(chat.otherParty, view, { showsPhoto: true }),
  lastMessage: chat.lastMessage && presentJobMessage(chat.lastMessage, chat, view),
  lastActivityAt: chat.lastActivityAt,
  unreadCount: chat.unreadCount,
});
