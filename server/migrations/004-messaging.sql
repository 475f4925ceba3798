CREATE TABLE shared_docs (
  id uuid PRIMARY KEY,
  "jobId" uuid NOT NULL REFERENCES jobs,
  "uploaderId" uuid NOT NULL REFERENCES users,
  name text NOT NULL,
  "filePath" text NOT NULL UNIQUE,
  "sizeBytes" integer NOT NULL CHECK ("sizeBytes" > 0),
  mime text NOT NULL CHECK (mime IN ('application/pdf', 'image/jpeg', 'image/png')),
  "uploadedAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON shared_docs ("jobId");
CREATE INDEX ON shared_docs ("uploaderId");

CREATE TABLE chats (
  "jobId" uuid PRIMARY KEY REFERENCES jobs,
  "lastSeq" integer NOT NULL DEFAULT 0,
  "clientReadSeq" integer NOT NULL DEFAULT 0 CHECK ("clientReadSeq" <= "lastSeq"),
  "notaryReadSeq" integer NOT NULL DEFAULT 0 CHECK ("notaryReadSeq" <= "lastSeq"),
  "lastActivityAt" timestamptz(3) NOT NULL,
  -- Set while a deleted account's messages are retained for an open dispute.
  "purgeAt" timestamptz(3)
);
CREATE INDEX ON chats ("purgeAt") WHERE "purgeAt" IS NOT NULL;

CREATE TABLE messages (
  id uuid PRIMARY KEY,
  "jobId" uuid NOT NULL REFERENCES chats,
  "senderId" uuid NOT NULL REFERENCES users,
  seq integer NOT NULL CHECK (seq > 0),
  body text NOT NULL CHECK (char_length(body) <= 2000),
  "attachmentPath" text REFERENCES shared_docs ("filePath") ON DELETE SET NULL,
  "sentAt" timestamptz(3) NOT NULL,
  UNIQUE ("jobId", seq)
);
CREATE INDEX ON messages ("senderId");
CREATE INDEX ON messages ("attachmentPath") WHERE "attachmentPath" IS NOT NULL;

CREATE TABLE notifications (
  id uuid PRIMARY KEY,
  "userId" uuid NOT NULL REFERENCES users,
  "actorId" uuid REFERENCES users,
  "jobId" uuid REFERENCES jobs,
  type text NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  "alertChannel" text CHECK ("alertChannel" IN ('sms', 'email')),
  "readAt" timestamptz(3),
  "createdAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON notifications ("userId", "createdAt", id);
CREATE INDEX ON notifications ("userId") WHERE "readAt" IS NULL;
CREATE INDEX ON notifications ("jobId", "userId");
CREATE INDEX ON notifications ("actorId") WHERE "actorId" IS NOT NULL;
CREATE INDEX ON notifications USING brin ("createdAt");
