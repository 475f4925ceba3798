-- "alertChannel" is set before an alert is sent, and "alertSentAt" once the provider has accepted it.
ALTER TABLE notifications ADD COLUMN "alertSentAt" timestamptz(3);

UPDATE notifications SET "alertSentAt" = "createdAt" WHERE "alertChannel" IS NOT NULL;
