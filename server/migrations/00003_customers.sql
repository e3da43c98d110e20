-- +goose Up
CREATE TABLE customers (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  name text NOT NULL,
  phone text,
  email text,
  address text,
  stage text NOT NULL CHECK (stage IN ('lead', 'prospect', 'active', 'lost')),
  -- sort_name and search_text are in lower case and without accents.
  sort_name text COLLATE "C" NOT NULL DEFAULT '',
  search_text text COLLATE "C" NOT NULL,
  -- A copy of the latest interaction's kind and time, so that the list needs no join.
  last_interaction_kind text,
  last_interaction_at timestamptz,
  created_by uuid,
  updated_at timestamptz NOT NULL,
  field_updated_at jsonb,
  changed_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, created_by) REFERENCES members
);
CREATE INDEX ON customers (company_id, changed_at);
CREATE INDEX ON customers (company_id, sort_name, id);
CREATE INDEX ON customers (company_id, stage, sort_name, id);
-- Every search reads the whole pending list, so its limit (kB) is the smallest that is allowed.
CREATE INDEX ON customers USING gin (company_id, search_text gin_trgm_ops) WITH (gin_pending_list_limit = 64);
CALL track_changes('customers');

CREATE TABLE contacts (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  customer_id uuid NOT NULL,
  name text NOT NULL,
  job_title text,
  phone text,
  email text,
  created_by uuid,
  updated_at timestamptz NOT NULL,
  field_updated_at jsonb,
  changed_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, created_by) REFERENCES members,
  FOREIGN KEY (company_id, customer_id) REFERENCES customers ON DELETE CASCADE
);
CREATE INDEX ON contacts (company_id, customer_id, name, id);
CALL track_changes('contacts');

CREATE TABLE interactions (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  customer_id uuid NOT NULL,
  member_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('note', 'call', 'meeting')),
  text text NOT NULL,
  at timestamptz NOT NULL,
  created_by uuid,
  updated_at timestamptz NOT NULL,
  field_updated_at jsonb,
  changed_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, created_by) REFERENCES members,
  FOREIGN KEY (company_id, member_id) REFERENCES members,
  FOREIGN KEY (company_id, customer_id) REFERENCES customers ON DELETE CASCADE
);
CREATE INDEX ON interactions (company_id, customer_id, at, id);
CALL track_changes('interactions');
