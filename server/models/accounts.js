import { DataTypes } from 'sequelize';
import { createIdColumn, createKeyColumn } from './columns.js';

const { ARRAY, BOOLEAN, DATE, DATEONLY, DECIMAL, DOUBLE, INTEGER, JSONB, TEXT, UUID } = DataTypes;

export const defineAccountModels = (defineModel) => ({
  User: defineModel('users', {
    id: createIdColumn(),
    role: TEXT,
    displayName: TEXT,
    phone: TEXT,
    email: TEXT,
    photoPath: TEXT,
    pushToken: TEXT,
    alertChannel: TEXT,
    createdAt: DATE,
    suspendedAt: DATE,
    deletionRequestedAt: DATE,
    deletedAt: DATE,
    retainedPayoutAccountId: TEXT,
    isActive: BOOLEAN,
  }),
  NotaryProfile: defineModel('notary_profiles', {
    userId: createKeyColumn(),
    commissionState: TEXT,
    commissionNumber: TEXT,
    commissionExpiry: DATEONLY,
    remindedExpiry: DATEONLY,
    baseZip: TEXT,
    baseLat: DOUBLE,
    baseLng: DOUBLE,
    timeZone: TEXT,
    serviceRadiusMiles: INTEGER,
    bio: TEXT,
    languages: ARRAY(TEXT),
    office: JSONB,
    ratingAvg: {
      type: DECIMAL(2, 1),
      get() {
        const decimalText = this.getDataValue('ratingAvg');
        return decimalText ? Number(decimalText) : null;
      },
    },
    ratingCount: INTEGER,
    completedCount: INTEGER,
    payoutAccountId: TEXT,
  }),
  CredentialDoc: defineModel('credential_docs', {
    id: createIdColumn(),
    notaryId: UUID,
    kind: TEXT,
    name: TEXT,
    filePath: TEXT,
    sizeBytes: INTEGER,
    mime: TEXT,
    expiry: DATEONLY,
    remindedExpiry: DATEONLY,
    uploadedAt: DATE,
  }),
  Session: defineModel('sessions', {
    id: createIdColumn(),
    userId: UUID,
    tokenHash: TEXT,
    lastUsedAt: DATE,
  }),
  VerificationCode: defineModel('verification_codes', {
    recipientHash: createKeyColumn(TEXT),
    codeHash: TEXT,
    failedAttemptCount: INTEGER,
    expiresAt: DATE,
  }),
  Block: defineModel('blocks', {
    blockerId: createKeyColumn(),
    blockedId: createKeyColumn(),
    createdAt: DATE,
  }),
  Report: defineModel('reports', {
    id: createIdColumn(),
    reporterId: UUID,
    reportedUserId: UUID,
    targetType: TEXT,
    targetId: UUID,
    reason: TEXT,
    details: TEXT,
    createdAt: DATE,
    resolvedAt: DATE,
  }),
});
