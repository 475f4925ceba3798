CREATE EXTENSION IF NOT EXISTS cube;

-- A point on the unit sphere. Chord length orders points the same way as haversine distance.
CREATE FUNCTION to_unit_position(lat float8, lng float8) RETURNS cube
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)]);

CREATE TABLE users (
  id uuid PRIMARY KEY,
  role text NOT NULL CHECK (role IN ('client', 'notary')),
  "displayName" text NOT NULL,
  phone text,
  email text,
  "photoPath" text UNIQUE,
  "pushToken" text,
  "alertChannel" text NOT NULL DEFAULT 'sms' CHECK ("alertChannel" IN ('sms', 'email', 'none')),
  "createdAt" timestamptz(3) NOT NULL,
  "suspendedAt" timestamptz(3),
  "deletionRequestedAt" timestamptz(3),
  "deletedAt" timestamptz(3),
  "retainedPayoutAccountId" text,
  "isActive" boolean NOT NULL GENERATED ALWAYS AS
    (num_nonnulls("suspendedAt", "deletionRequestedAt", "deletedAt") = 0) STORED,
  UNIQUE (phone, role),
  UNIQUE (email, role),
  CHECK ((phone IS NULL) = ("deletedAt" IS NOT NULL)),
  CHECK ("alertChannel" <> 'email' OR email IS NOT NULL)
);
CREATE INDEX ON users ("deletionRequestedAt") WHERE "deletionRequestedAt" IS NOT NULL AND "deletedAt" IS NULL;
CREATE INDEX users_inactive ON users (id) WHERE NOT "isActive" AND "deletedAt" IS NULL;
CREATE INDEX users_owed_after_deletion ON users (id) WHERE "retainedPayoutAccountId" IS NOT NULL;

CREATE TABLE notary_profiles (
  "userId" uuid PRIMARY KEY REFERENCES users,
  "commissionState" char(2) NOT NULL,
  "commissionNumber" text NOT NULL,
  "commissionExpiry" date,
  "remindedExpiry" date,
  "baseZip" char(5) NOT NULL,
  "baseLat" float8 NOT NULL,
  "baseLng" float8 NOT NULL,
  position cube NOT NULL GENERATED ALWAYS AS (to_unit_position("baseLat", "baseLng")) STORED,
  "timeZone" text NOT NULL,
  "serviceRadiusMiles" integer NOT NULL CHECK ("serviceRadiusMiles" BETWEEN 5 AND 100),
  bio text,
  languages text[] NOT NULL DEFAULT '{}',
  office jsonb,
  "ratingAvg" numeric(2, 1) CHECK ("ratingAvg" BETWEEN 1 AND 5),
  "ratingCount" integer NOT NULL DEFAULT 0,
  "completedCount" integer NOT NULL DEFAULT 0,
  "payoutAccountId" text,
  CHECK (("ratingAvg" IS NULL) = ("ratingCount" = 0))
);
CREATE INDEX ON notary_profiles USING gist (position);
CREATE INDEX notaries_by_centroid ON notary_profiles ("baseLat", "baseLng", "userId");
CREATE INDEX ON users ("createdAt", id) WHERE role = 'notary';

CREATE TABLE credential_docs (
  id uuid PRIMARY KEY,
  "notaryId" uuid NOT NULL REFERENCES notary_profiles,
  kind text NOT NULL CHECK (kind IN ('commission', 'insurance', 'bond', 'other')),
  name text NOT NULL,
  "filePath" text NOT NULL UNIQUE,
  "sizeBytes" integer NOT NULL CHECK ("sizeBytes" > 0),
  mime text NOT NULL CHECK (mime IN ('application/pdf', 'image/jpeg', 'image/png')),
  expiry date,
  "remindedExpiry" date,
  "uploadedAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON credential_docs ("notaryId");

CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  "userId" uuid NOT NULL REFERENCES users,
  "tokenHash" text NOT NULL UNIQUE,
  "lastUsedAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON sessions ("userId");
CREATE INDEX ON sessions ("lastUsedAt");

CREATE TABLE verification_codes (
  "recipientHash" text PRIMARY KEY,
  "codeHash" text NOT NULL,
  "failedAttemptCount" integer NOT NULL,
  "expiresAt" timestamptz(3) NOT NULL
);

CREATE TABLE blocks (
  "blockerId" uuid NOT NULL REFERENCES users,
  "blockedId" uuid NOT NULL REFERENCES users,
  "createdAt" timestamptz(3) NOT NULL,
  PRIMARY KEY ("blockerId", "blockedId"),
  CHECK ("blockerId" <> "blockedId")
);
CREATE INDEX ON blocks ("blockedId");

-- A block applies in both directions.
CREATE VIEW blocked_pairs ("userId", "otherId") AS
  SELECT "blockerId", "blockedId" FROM blocks
  UNION ALL
  SELECT "blockedId", "blockerId" FROM blocks;

CREATE TABLE reports (
  id uuid PRIMARY KEY,
  "reporterId" uuid NOT NULL REFERENCES users,
  "reportedUserId" uuid NOT NULL REFERENCES users,
  "targetType" text NOT NULL CHECK ("targetType" IN ('job', 'profile', 'review', 'message')),
  "targetId" uuid NOT NULL,
  reason text NOT NULL,
  details text,
  "createdAt" timestamptz(3) NOT NULL,
  "resolvedAt" timestamptz(3)
);
CREATE INDEX ON reports ("reporterId");
CREATE INDEX ON reports ("reportedUserId");
CREATE INDEX ON reports ("createdAt") WHERE "resolvedAt" IS NULL;
