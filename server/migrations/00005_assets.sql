-- +goose Up
CREATE TABLE assets (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  name text NOT NULL,
  tag text,
  kind text NOT NULL CHECK (kind IN ('vehicle', 'equipment', 'other')),
  status text NOT NULL CHECK (status IN ('available', 'in_use', 'maintenance', 'retired')),
  service_due date,
  last_serviced_on date,
  -- The service state that managers were last told about; NULL again when service_due changes.
  notified_service_state text CHECK (notified_service_state IN ('due', 'overdue')),
  search_text text COLLATE "C" NOT NULL,
  created_by uuid,
  updated_at timestamptz NOT NULL,
  field_updated_at jsonb,
  changed_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, created_by) REFERENCES members
);
CREATE INDEX ON assets (company_id, name, id);
CREATE INDEX ON assets (company_id, service_due) WHERE status <> 'retired';
CREATE INDEX ON assets (company_id, changed_at);
CALL track_changes('assets');
