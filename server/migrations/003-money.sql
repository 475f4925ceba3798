CREATE TABLE payments (
  id uuid PRIMARY KEY,
  "jobId" uuid NOT NULL REFERENCES jobs,
  "offerId" uuid NOT NULL REFERENCES offers,
  "amountCents" integer NOT NULL,
  "feeCents" integer NOT NULL CHECK ("feeCents" >= 0 AND "feeCents" < "amountCents"),
  "refundedCents" integer NOT NULL DEFAULT 0 CHECK ("refundedCents" BETWEEN 0 AND "amountCents"),
  "providerIntentId" text UNIQUE,
  "sheetUrl" text,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'held', 'captured', 'refunded', 'failed')),
  "failureReason" text,
  "holdExpiresAt" timestamptz(3),
  -- Set when the job ends. From then on the provider must keep amountCents - refundedCents.
  "settlementRequestedAt" timestamptz(3),
  -- When to call the provider next. Null once the provider agrees with this row for good.
  "reconcileAt" timestamptz(3),
  "createdAt" timestamptz(3) NOT NULL,
  CHECK (("failureReason" IS NOT NULL) = (status = 'failed')),
  CHECK (status IN ('pending', 'failed') OR "providerIntentId" IS NOT NULL),
  CONSTRAINT payments_live_are_reconciled CHECK (status NOT IN ('pending', 'held') OR "reconcileAt" IS NOT NULL)
);
CREATE UNIQUE INDEX payments_one_attempt_per_job ON payments ("jobId") WHERE status <> 'failed';
CREATE INDEX ON payments ("jobId", "createdAt");
CREATE INDEX ON payments ("reconcileAt") WHERE "reconcileAt" IS NOT NULL;

CREATE TABLE payouts (
  id uuid PRIMARY KEY,
  "notaryId" uuid NOT NULL REFERENCES users,
  "jobId" uuid NOT NULL UNIQUE REFERENCES completions,
  "amountCents" integer NOT NULL CHECK ("amountCents" > 0),
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'paid')),
  "earnedAt" timestamptz(3) NOT NULL,
  "payableAt" timestamptz(3) NOT NULL,
  "paidAt" timestamptz(3),
  "providerTransferId" text UNIQUE,
  CHECK (num_nonnulls("paidAt", "providerTransferId") = CASE status WHEN 'paid' THEN 2 ELSE 0 END)
);
CREATE INDEX ON payouts ("notaryId", "earnedAt", id);
CREATE INDEX ON payouts ("payableAt") WHERE status = 'pending';
