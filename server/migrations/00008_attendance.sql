-- +goose Up
CREATE TABLE sites (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL,
  name text NOT NULL,
  encrypted_qr_secret bytea NOT NULL,
  active boolean NOT NULL,
  updated_at timestamptz NOT NULL,
  changed_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id)
);
CALL track_changes('sites');

-- Derived from scans and corrections. ended_at is NULL while the member is clocked in.
CREATE TABLE work_sessions (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  member_id uuid NOT NULL,
  site_id uuid,
  started_at timestamptz NOT NULL,
  ended_at timestamptz,
  is_auto_closed boolean NOT NULL DEFAULT false,
  is_unconfirmed boolean NOT NULL DEFAULT false,
  is_offline boolean NOT NULL DEFAULT false,
  is_corrected boolean NOT NULL DEFAULT false,
  -- shift_starts_at and is_on_time are set on the first clock-in for a shift, and NULL otherwise.
  shift_starts_at timestamptz,
  is_on_time boolean,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, member_id) REFERENCES members,
  FOREIGN KEY (company_id, site_id) REFERENCES sites
);
CREATE INDEX ON work_sessions (company_id, member_id, started_at) INCLUDE (ended_at);
