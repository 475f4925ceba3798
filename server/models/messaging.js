import { DataTypes } from 'sequelize';
import { createIdColumn, createKeyColumn } from './columns.js';

const { DATE, INTEGER, TEXT, UUID } = DataTypes;

export const defineMessagingModels = (defineModel) => ({
  SharedDoc: defineModel('shared_docs', {
    id: createIdColumn(),
    jobId: UUID,
    uploaderId: UUID,
    name: TEXT,
    filePath: TEXT,
    sizeBytes: INTEGER,
    mime: TEXT,
    uploadedAt: DATE,
  }),
  Chat: defineModel('chats', {
    jobId: createKeyColumn(),
    lastSeq: INTEGER,
    clientReadSeq: INTEGER,
    notaryReadSeq: INTEGER,
    lastActivityAt: DATE,
    purgeAt: DATE,
  }),
  Message: defineModel('messages', {
    id: createKeyColumn(),
    jobId: UUID,
    senderId: UUID,
    seq: INTEGER,
    body: TEXT,
    attachmentPath: TEXT,
    sentAt: DATE,
  }),
  Notification: defineModel('notifications', {
    id: createIdColumn(),
    userId: UUID,
    actorId: UUID,
    jobId: UUID,
    type: TEXT,
    title: TEXT,
    body: TEXT,
    alertChannel: TEXT,
    alertClaimedAt: DATE,
    alertSentAt: DATE,
    readAt: DATE,
    createdAt: DATE,
  }),
});
