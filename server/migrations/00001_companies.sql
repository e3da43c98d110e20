-- +goose Up
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS btree_gin;

CREATE TABLE companies (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  modules text[] NOT NULL,
  time_zone text NOT NULL,
  currency text NOT NULL,
  leave_days_per_year integer NOT NULL DEFAULT 20,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL
);

CREATE TABLE members (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL,
  name text NOT NULL,
  -- email (lower case) and password_hash are NULL after erasure.
  email text UNIQUE,
  password_hash text,
  role text NOT NULL CHECK (role IN ('admin', 'manager', 'employee')),
  active boolean NOT NULL,
  points integer NOT NULL DEFAULT 0,
  erased_at timestamptz,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  changed_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id)
);
CREATE INDEX ON members (company_id, name, id);
CREATE INDEX ON members (company_id, changed_at);

-- An access token is valid only while its auth session exists and is not revoked.
CREATE TABLE auth_sessions (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  member_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  revoked_at timestamptz,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, member_id) REFERENCES members
);
CREATE INDEX ON auth_sessions (company_id, member_id);

-- member_id is NULL for a change that a job made.
CREATE TABLE audit_logs (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  member_id uuid,
  action text NOT NULL,
  entity text NOT NULL,
  entity_id uuid NOT NULL,
  at timestamptz NOT NULL,
  PRIMARY KEY (company_id, at, id),
  FOREIGN KEY (company_id, member_id) REFERENCES members
);

-- Tombstones, from which a list answers deletedIds.
CREATE TABLE deleted_records (
  company_id uuid NOT NULL REFERENCES companies,
  table_name text NOT NULL,
  id uuid NOT NULL,
  changed_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, table_name, id)
);
CREATE INDEX ON deleted_records (company_id, table_name, changed_at);

-- encrypted_message holds the address, subject and body. A row is deleted once it is sent.
CREATE TABLE outgoing_mails (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  member_id uuid,
  encrypted_message bytea NOT NULL,
  created_at timestamptz NOT NULL,
  next_attempt_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id) REFERENCES companies,
  FOREIGN KEY (company_id, member_id) REFERENCES members
);

-- +goose StatementBegin
CREATE FUNCTION set_changed_at() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.changed_at := clock_timestamp();
  RETURN NEW;
END $$;

CREATE FUNCTION record_deletion() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO deleted_records VALUES (OLD.company_id, TG_TABLE_NAME, OLD.id, clock_timestamp())
  ON CONFLICT (company_id, table_name, id) DO UPDATE SET changed_at = excluded.changed_at;
  RETURN NULL;
END $$;

-- track_changes makes a table listable with ?since=. The table needs a changed_at column.
CREATE PROCEDURE track_changes(target_table regclass) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format('CREATE TRIGGER set_changed_at BEFORE INSERT OR UPDATE ON %s
    FOR EACH ROW EXECUTE FUNCTION set_changed_at()', target_table);
  EXECUTE format('CREATE TRIGGER record_deletion AFTER DELETE ON %s
    FOR EACH ROW EXECUTE FUNCTION record_deletion()', target_table);
END $$;
-- +goose StatementEnd

CALL track_changes('members');
