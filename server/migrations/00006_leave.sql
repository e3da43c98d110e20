-- +goose Up
CREATE TABLE holidays (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL,
  date date NOT NULL,
  name text NOT NULL,
  created_by uuid,
  updated_at timestamptz NOT NULL,
  field_updated_at jsonb,
  changed_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, date),
  FOREIGN KEY (company_id, created_by) REFERENCES members
);
CALL track_changes('holidays');

-- A member without a row has the company's leave_days_per_year.
CREATE TABLE leave_allowances (
  company_id uuid NOT NULL,
  member_id uuid NOT NULL,
  days numeric(4, 1) NOT NULL CHECK (days >= 0),
  PRIMARY KEY (company_id, member_id),
  FOREIGN KEY (company_id, member_id) REFERENCES members
);

-- A half day is divided at 12:00: starts_at_noon leaves out the morning of start_date,
-- and ends_at_noon the afternoon of end_date.
CREATE TABLE leave_requests (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  member_id uuid NOT NULL,
  type text NOT NULL CHECK (type IN ('annual', 'sick', 'unpaid')),
  start_date date NOT NULL,
  end_date date NOT NULL CHECK (end_date >= start_date),
  starts_at_noon boolean NOT NULL DEFAULT false,
  ends_at_noon boolean NOT NULL DEFAULT false,
  days numeric(5, 1) NOT NULL,
  status text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected', 'cancelled')),
  encrypted_note bytea,
  reviewer_id uuid,
  decided_at timestamptz,
  encrypted_reason bytea,
  cancelled_by uuid,
  cancelled_at timestamptz,
  encrypted_cancel_reason bytea,
  created_by uuid,
  created_at timestamptz NOT NULL DEFAULT now(),
  updated_at timestamptz NOT NULL,
  field_updated_at jsonb,
  changed_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, created_by) REFERENCES members,
  FOREIGN KEY (company_id, member_id) REFERENCES members,
  FOREIGN KEY (company_id, reviewer_id) REFERENCES members,
  FOREIGN KEY (company_id, cancelled_by) REFERENCES members
);
CREATE INDEX ON leave_requests (company_id, member_id, end_date);
CREATE INDEX ON leave_requests (company_id, start_date, id);
CREATE INDEX ON leave_requests (company_id, end_date) INCLUDE (start_date, member_id) WHERE status = 'approved';
CREATE INDEX ON leave_requests (company_id, created_at, id) WHERE status = 'pending';
CREATE INDEX ON leave_requests (company_id, changed_at);
CALL track_changes('leave_requests');
