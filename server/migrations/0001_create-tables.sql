-- Up Migration

CREATE TABLE auth_secret (
  is_only_row boolean PRIMARY KEY DEFAULT true CHECK (is_only_row),
  fingerprint bytea NOT NULL
);

CREATE TABLE accounts (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  email_hmac bytea NOT NULL UNIQUE
);

CREATE TABLE sessions (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  account_id bigint NOT NULL REFERENCES accounts ON DELETE CASCADE,
  token_hash bytea NOT NULL UNIQUE
);
CREATE INDEX ON sessions (account_id);

CREATE TABLE sign_in_challenges (
  id uuid PRIMARY KEY,
  email_hmac bytea NOT NULL,
  code_hmac bytea NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  is_used boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON sign_in_challenges (email_hmac, created_at);

CREATE TABLE rate_limits (
  ip_hmac bytea PRIMARY KEY,
  request_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE backups (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  account_id bigint NOT NULL REFERENCES accounts ON DELETE CASCADE,
  -- No foreign key: it identifies the writing device after that device signs out.
  session_id bigint NOT NULL,
  etag text NOT NULL,
  schema_version integer NOT NULL,
  -- Not jsonb, which would change the bytes that etag covers.
  document bytea NOT NULL,
  written_at timestamptz NOT NULL DEFAULT now(),
  -- NULL for the current document. A replaced one is deleted by the first write after this time.
  retained_until timestamptz
);
CREATE INDEX ON backups (account_id);
CREATE UNIQUE INDEX backups_current_document ON backups (account_id) WHERE retained_until IS NULL;
