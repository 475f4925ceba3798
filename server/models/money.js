import { DataTypes } from 'sequelize';
import { createIdColumn } from './columns.js';

const { DATE, INTEGER, TEXT, UUID } = DataTypes;

export const defineMoneyModels = (defineModel) => ({
  Payment: defineModel('payments', {
    id: createIdColumn(),
    jobId: UUID,
    offerId: UUID,
    amountCents: INTEGER,
    feeCents: INTEGER,
    refundedCents: INTEGER,
    providerIntentId: TEXT,
    sheetUrl: TEXT,
    status: TEXT,
    failureReason: TEXT,
    holdExpiresAt: DATE,
    settlementRequestedAt: DATE,
    reconcileAt: DATE,
    createdAt: DATE,
  }),
  Payout: defineModel('payouts', {
    id: createIdColumn(),
    notaryId: UUID,
    jobId: UUID,
    amountCents: INTEGER,
    status: TEXT,
    earnedAt: DATE,
    payableAt: DATE,
    paidAt: DATE,
    providerTransferId: TEXT,
  }),
});
