import pg from 'pg';

// The lock serializes concurrent starts. A multi-statement query runs as one transaction.
const SCHEMA = `
  SELECT pg_advisory_xact_lock(hashtext('embossa.stand_in'));
  CREATE SCHEMA IF NOT EXISTS stand_in;
  CREATE TABLE IF NOT EXISTS stand_in.holds (
    id text PRIMARY KEY DEFAULT gen_random_uuid(),
    "idempotencyKey" text NOT NULL UNIQUE,
    "returnUrl" text NOT NULL,
    status text NOT NULL DEFAULT 'pending',
    "amountCents" integer NOT NULL,
    "capturedCents" integer NOT NULL DEFAULT 0 CHECK ("capturedCents" <= "amountCents"),
    "refundedCents" integer NOT NULL DEFAULT 0 CHECK ("refundedCents" <= "capturedCents"),
    "expiresAt" timestamptz,
    "unreachableUntil" timestamptz,
    "appliedKeys" text[] NOT NULL DEFAULT '{}'
  );
  CREATE TABLE IF NOT EXISTS stand_in.accounts (
    id text PRIMARY KEY DEFAULT gen_random_uuid(),
    "idempotencyKey" text NOT NULL UNIQUE,
    "returnUrl" text NOT NULL,
    "isReady" boolean NOT NULL DEFAULT false
  );
  CREATE TABLE IF NOT EXISTS stand_in.transfers (
    id text PRIMARY KEY DEFAULT gen_random_uuid(),
    "idempotencyKey" text NOT NULL UNIQUE,
    "accountId" text NOT NULL REFERENCES stand_in.accounts,
    "amountCents" integer NOT NULL
  )`;

/** The stand-in's records live in their own schema, so they survive restarts and span processes. */
export async function openStore(connectionString) {
  const pool = new pg.Pool({ connectionString, max: 4, allowExitOnIdle: true });
  // The pool replaces a dropped idle connection by itself.
  pool.on('error', () => {});
  await pool.query(SCHEMA);

  const findRow = async (text, values) => (await pool.query(text, values)).rows[0];
  return {
    findRow,
    async requireRow(text, values) {
      const row = await findRow(text, values);
      if (!row)
        throw Object.assign(new Error(`No stand-in record matches ${values[0]}`), { status: 404 });
      return row;
    },
    close: () => pool.end(),
  };
}
