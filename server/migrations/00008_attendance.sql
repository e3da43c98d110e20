-- +goose Up
-- The previous secret still verifies offline scans that were made before secret_replaced_at.
CREATE TABLE sites (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL,
  name text NOT NULL,
  encrypted_qr_secret bytea NOT NULL,
  encrypted_previous_qr_secret bytea,
  secret_replaced_at timestamptz,
  active boolean NOT NULL,
  deactivated_at timestamptz,
  created_by uuid,
  updated_at timestamptz NOT NULL,
  field_updated_at jsonb,
  changed_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, created_by) REFERENCES members
);
CALL track_changes('sites');

-- Every valid scan. A correction changes only status: 'voided' is a stray scan, and 'replaced' is
-- one whose work session a manager has fixed.
CREATE TABLE scans (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  member_id uuid NOT NULL,
  site_id uuid NOT NULL,
  at timestamptz NOT NULL,
  received_at timestamptz NOT NULL,
  is_offline boolean NOT NULL,
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'voided', 'replaced')),
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, member_id) REFERENCES members,
  FOREIGN KEY (company_id, site_id) REFERENCES sites
);
CREATE INDEX ON scans (company_id, member_id, at);

-- Derived from scans, except where is_fixed. ended_at is NULL while the member is clocked in.
CREATE TABLE work_sessions (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  member_id uuid NOT NULL,
  site_id uuid,
  started_at timestamptz NOT NULL,
  ended_at timestamptz,
  clock_in_scan_id uuid,
  clock_out_scan_id uuid,
  is_auto_closed boolean NOT NULL DEFAULT false,
  is_unconfirmed boolean NOT NULL DEFAULT false,
  is_offline boolean NOT NULL DEFAULT false,
  is_corrected boolean NOT NULL DEFAULT false,
  -- The times are a manager's decision, and an input of the derivation. The default keeps a row
  -- that has no scans, such as an imported one, from being derived away.
  is_fixed boolean NOT NULL DEFAULT true,
  -- shift_starts_at and is_on_time are set on the first clock-in for a shift, and NULL otherwise.
  shift_starts_at timestamptz,
  is_on_time boolean,
  -- A scan before auto_close_at is the clock-out. NULL once there is a clock-out scan.
  auto_close_at timestamptz,
  -- No scan from settled_at on can change this row, so a derivation can start there.
  settled_at timestamptz,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, member_id) REFERENCES members,
  FOREIGN KEY (company_id, site_id) REFERENCES sites
);
CREATE INDEX ON work_sessions (company_id, member_id, started_at) INCLUDE (ended_at);
CREATE INDEX work_sessions_open ON work_sessions (company_id, auto_close_at) WHERE ended_at IS NULL;
CREATE INDEX work_sessions_unconfirmed ON work_sessions (company_id, started_at) WHERE is_unconfirmed;

-- The two ends of each work session. An end that no scan accounts for has an ID of its own.
CREATE VIEW attendance_events AS
SELECT w.company_id,
  coalesce(s.id, CAST(md5(w.id || e.type) AS uuid)) AS id,
  w.member_id,
  w.id AS work_session_id,
  coalesce(s.site_id, w.site_id) AS site_id,
  e.type,
  e.at,
  CASE
    WHEN s.id IS NOT NULL THEN 'qr'
    WHEN e.type = 'out' AND w.is_auto_closed THEN 'auto_close'
    ELSE 'correction'
  END AS source,
  s.received_at,
  coalesce(s.is_offline, false) AS is_offline
FROM work_sessions w
CROSS JOIN LATERAL (
  VALUES ('in', w.started_at, w.clock_in_scan_id), ('out', w.ended_at, w.clock_out_scan_id)
) AS e (type, at, scan_id)
LEFT JOIN scans s ON s.company_id = w.company_id AND s.id = e.scan_id AND s.at = e.at
WHERE e.at IS NOT NULL;

-- What managers did to a timesheet. work_session_id has no foreign key, because the work session
-- can be removed or derived away.
CREATE TABLE corrections (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  member_id uuid NOT NULL,
  kind text NOT NULL
    CHECK (kind IN ('confirm', 'correct_time', 'use_next_scan', 'void_scan', 'add_session', 'remove_session')),
  date date NOT NULL,
  work_session_id uuid NOT NULL,
  scan_id uuid,
  original_started_at timestamptz,
  original_ended_at timestamptz,
  started_at timestamptz,
  ended_at timestamptz,
  reason text,
  created_by uuid NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, member_id) REFERENCES members,
  FOREIGN KEY (company_id, created_by) REFERENCES members
);
CREATE INDEX ON corrections (company_id, member_id, date);

CREATE TABLE correction_requests (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  member_id uuid NOT NULL,
  date date NOT NULL,
  message text,
  status text NOT NULL CHECK (status IN ('open', 'resolved', 'declined')),
  reviewer_id uuid,
  reply text,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, member_id) REFERENCES members,
  FOREIGN KEY (company_id, reviewer_id) REFERENCES members
);
CREATE INDEX ON correction_requests (company_id, member_id, date);
CREATE INDEX correction_requests_open ON correction_requests (company_id, created_at) WHERE status = 'open';
