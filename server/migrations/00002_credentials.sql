-- +goose Up
CREATE TABLE refresh_tokens (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  auth_session_id uuid NOT NULL,
  token_hash bytea NOT NULL UNIQUE,
  expires_at timestamptz NOT NULL,
  used_at timestamptz,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, auth_session_id) REFERENCES auth_sessions ON DELETE CASCADE
);
CREATE INDEX ON refresh_tokens (company_id, auth_session_id);
