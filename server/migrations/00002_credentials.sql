-- +goose Up
ALTER TABLE members ADD COLUMN erasure_requested_at timestamptz;

-- generation counts the rotations since sign-in. A retried rotation adds a second token to a generation.
CREATE TABLE refresh_tokens (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  auth_session_id uuid NOT NULL,
  generation integer NOT NULL,
  token_hash bytea NOT NULL UNIQUE,
  expires_at timestamptz NOT NULL,
  used_at timestamptz,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, auth_session_id) REFERENCES auth_sessions ON DELETE CASCADE
);
CREATE INDEX ON refresh_tokens (company_id, auth_session_id, generation);
CREATE INDEX ON refresh_tokens (expires_at);

-- created_by is the admin who issued the code, or NULL for a code that was e-mailed.
CREATE TABLE password_resets (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  member_id uuid NOT NULL,
  encrypted_code bytea NOT NULL,
  expires_at timestamptz NOT NULL,
  created_by uuid,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, member_id) REFERENCES members,
  FOREIGN KEY (company_id, created_by) REFERENCES members
);
CREATE INDEX ON password_resets (company_id, member_id);

-- email is the address that the code was sent to. It is cleared when the code is redeemed.
CREATE TABLE invites (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL,
  code text NOT NULL UNIQUE,
  role text NOT NULL CHECK (role IN ('admin', 'manager', 'employee')),
  email text,
  expires_at timestamptz NOT NULL,
  used_by uuid,
  created_by uuid,
  updated_at timestamptz NOT NULL,
  changed_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, email),
  FOREIGN KEY (company_id, used_by) REFERENCES members,
  FOREIGN KEY (company_id, created_by) REFERENCES members
);
CALL track_changes('invites');

-- An admin who is demoted, deactivated or erased must not get back in with a code that they issued.
-- +goose StatementBegin
CREATE FUNCTION delete_issued_codes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM invites WHERE company_id = OLD.company_id AND created_by = OLD.id AND used_by IS NULL;
  DELETE FROM password_resets WHERE company_id = OLD.company_id AND created_by = OLD.id;
  RETURN NULL;
END $$;
-- +goose StatementEnd
CREATE TRIGGER delete_issued_codes AFTER UPDATE OF role, active ON members FOR EACH ROW
  WHEN (OLD.role = 'admin' AND (NEW.role <> 'admin' OR NOT NEW.active)) EXECUTE FUNCTION delete_issued_codes();

-- Rate limits apply before a company is known. key_hash is the SHA-256 of what is counted.
CREATE TABLE rate_limit_counters (
  key_hash text PRIMARY KEY,
  attempt_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE INDEX ON audit_logs (company_id, member_id, at, id);
