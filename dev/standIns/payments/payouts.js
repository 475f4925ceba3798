export const createPayoutMethods = ({ findRow, requireRow }, { publicUrl }) => ({
  async openPayoutAccount({ idempotencyKey, returnUrl }) {
    const { id } = await findRow(
      `INSERT INTO stand_in.accounts ("idempotencyKey", "returnUrl") VALUES ($1, $2)
       ON CONFLICT ("idempotencyKey") DO UPDATE SET "returnUrl" = $2 RETURNING id`,
      [idempotencyKey, returnUrl],
    );
    return { accountId: id, setupUrl: `${publicUrl}/dev/payout-accounts/${id}` };
  },
  readPayoutAccount: ({ accountId }) =>
    requireRow('SELECT "isReady" FROM stand_in.accounts WHERE id = $1', [accountId]),
  sendPayout: ({ accountId, amountCents, idempotencyKey }) =>
    requireRow(
      `INSERT INTO stand_in.transfers ("accountId", "amountCents", "idempotencyKey")
       SELECT id, $2, $3 FROM stand_in.accounts WHERE id = $1 AND "isReady"
       ON CONFLICT ("idempotencyKey") DO UPDATE SET "idempotencyKey" = $3 RETURNING id AS "transferId"`,
      [accountId, amountCents, idempotencyKey],
    ),
  readPayout: ({ transferId }) =>
    requireRow('SELECT "accountId", "amountCents" FROM stand_in.transfers WHERE id = $1', [
      transferId,
    ]),
});
