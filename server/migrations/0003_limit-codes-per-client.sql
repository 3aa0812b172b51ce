-- Up Migration

ALTER TABLE sign_in_challenges ADD COLUMN ip_hmac bytea NOT NULL DEFAULT '';
ALTER TABLE sign_in_challenges ALTER COLUMN ip_hmac DROP DEFAULT;
