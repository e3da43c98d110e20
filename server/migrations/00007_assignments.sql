-- +goose Up
CREATE TABLE assignments (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  project_id uuid,
  member_id uuid,
  asset_id uuid,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL CHECK (ends_at > starts_at),
  created_by uuid,
  updated_at timestamptz NOT NULL,
  field_updated_at jsonb,
  changed_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, created_by) REFERENCES members,
  FOREIGN KEY (company_id, project_id) REFERENCES projects,
  FOREIGN KEY (company_id, member_id) REFERENCES members,
  FOREIGN KEY (company_id, asset_id) REFERENCES assets,
  CHECK (num_nonnulls(member_id, asset_id) = 1)
);
CREATE INDEX ON assignments (company_id, member_id, ends_at) INCLUDE (starts_at, project_id);
CREATE INDEX ON assignments (company_id, changed_at);
CALL track_changes('assignments');
