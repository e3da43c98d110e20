-- +goose Up
CREATE TABLE customers (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  name text NOT NULL,
  phone text,
  email text,
  stage text NOT NULL CHECK (stage IN ('lead', 'prospect', 'active', 'lost')),
  search_text text COLLATE "C" NOT NULL,
  created_by uuid,
  updated_at timestamptz NOT NULL,
  field_updated_at jsonb,
  changed_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, created_by) REFERENCES members
);
CREATE INDEX ON customers (company_id, changed_at);
CALL track_changes('customers');
