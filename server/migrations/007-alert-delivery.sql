-- A task claims an alert before sending it, and marks it sent once the provider has accepted it.
ALTER TABLE notifications ADD COLUMN "alertClaimedAt" timestamptz(3), ADD COLUMN "alertSentAt" timestamptz(3);

UPDATE notifications SET "alertSentAt" = "createdAt" WHERE "alertChannel" IS NOT NULL;

-- Alert limits count a user's few alerts, not the hundreds of notifications that a city brings daily.
CREATE INDEX notifications_alerted ON notifications ("userId", "createdAt") WHERE "alertChannel" IS NOT NULL;
