-- +goose Up
CREATE TABLE projects (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  name text NOT NULL,
  customer_id uuid,
  status text NOT NULL CHECK (status IN ('planned', 'active', 'on_hold', 'done', 'archived')),
  start_date date,
  deadline date,
  budget numeric(14, 2),
  task_count integer NOT NULL DEFAULT 0,
  done_task_count integer NOT NULL DEFAULT 0,
  created_by uuid,
  updated_at timestamptz NOT NULL,
  field_updated_at jsonb,
  changed_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, created_by) REFERENCES members,
  FOREIGN KEY (company_id, customer_id) REFERENCES customers
);
CREATE INDEX ON projects (company_id, changed_at);
CALL track_changes('projects');

CREATE TABLE tasks (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  project_id uuid NOT NULL,
  title text NOT NULL,
  assignee_id uuid,
  status text NOT NULL CHECK (status IN ('todo', 'doing', 'done')),
  due_date date,
  completed_at timestamptz,
  created_by uuid,
  updated_at timestamptz NOT NULL,
  field_updated_at jsonb,
  changed_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, created_by) REFERENCES members,
  FOREIGN KEY (company_id, project_id) REFERENCES projects,
  FOREIGN KEY (company_id, assignee_id) REFERENCES members
);
CREATE INDEX ON tasks (company_id, changed_at);
CALL track_changes('tasks');
