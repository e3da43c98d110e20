-- +goose Up
-- The trigger count_tasks maintains task_count and done_task_count.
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
CREATE INDEX ON projects (company_id, coalesce(deadline, 'infinity'), id);
CREATE INDEX ON projects (company_id, customer_id);
CALL track_changes('projects');

-- completed_at is set while status is 'done'.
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
CREATE INDEX ON tasks (company_id, coalesce(due_date, 'infinity'), id);
CREATE INDEX ON tasks (company_id, project_id, coalesce(due_date, 'infinity'), id);
CREATE INDEX ON tasks (company_id, assignee_id, coalesce(due_date, 'infinity'), id);
CREATE INDEX ON tasks (company_id, project_id, assignee_id) WHERE status <> 'done';
CREATE INDEX ON tasks (company_id, due_date) WHERE status <> 'done';
CALL track_changes('tasks');

-- +goose StatementBegin
-- OLD is NULL for an insert and NEW for a delete. A task never changes its project.
CREATE FUNCTION count_tasks() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE projects
  SET task_count = task_count + (TG_OP = 'INSERT')::int - (TG_OP = 'DELETE')::int,
    done_task_count = done_task_count + (NEW.status = 'done' IS TRUE)::int - (OLD.status = 'done' IS TRUE)::int
  WHERE company_id = coalesce(NEW.company_id, OLD.company_id) AND id = coalesce(NEW.project_id, OLD.project_id);
  RETURN NULL;
END $$;

CREATE FUNCTION mark_customer_projects_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE projects SET changed_at = clock_timestamp() WHERE company_id = NEW.company_id AND customer_id = NEW.id;
  RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER count_tasks AFTER INSERT OR DELETE ON tasks
  FOR EACH ROW EXECUTE FUNCTION count_tasks();
-- A new assignee changes no count, but the update sets changed_at for the project's crew.
CREATE TRIGGER recount_tasks AFTER UPDATE ON tasks
  FOR EACH ROW WHEN (NEW.status <> OLD.status OR NEW.assignee_id IS DISTINCT FROM OLD.assignee_id)
  EXECUTE FUNCTION count_tasks();
CREATE TRIGGER mark_customer_projects_changed AFTER UPDATE ON customers
  FOR EACH ROW WHEN (NEW.name <> OLD.name) EXECUTE FUNCTION mark_customer_projects_changed();
