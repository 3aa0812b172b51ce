-- Up Migration

-- `document` holds AES-256-GCM ciphertext. The server encrypts the rows without a nonce when it starts.
ALTER TABLE backups
  ADD COLUMN nonce bytea,
  ADD COLUMN auth_tag bytea,
  ADD CONSTRAINT backups_are_encrypted CHECK (nonce IS NOT NULL AND auth_tag IS NOT NULL) NOT VALID,
  -- Ciphertext does not compress, and substring() of an uncompressed value reads only that part.
  ALTER COLUMN document SET STORAGE EXTERNAL;
