-- +goose Up
-- The rows of a repeated booking share series_id, which is the id of the first of them.
-- The maximum duration gives range queries an upper bound on ends_at.
CREATE TABLE assignments (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  project_id uuid,
  member_id uuid,
  asset_id uuid,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL CHECK (ends_at > starts_at),
  series_id uuid,
  created_by uuid,
  updated_at timestamptz NOT NULL,
  field_updated_at jsonb,
  changed_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, created_by) REFERENCES members,
  FOREIGN KEY (company_id, project_id) REFERENCES projects,
  FOREIGN KEY (company_id, member_id) REFERENCES members,
  FOREIGN KEY (company_id, asset_id) REFERENCES assets,
  CHECK (num_nonnulls(member_id, asset_id) = 1),
  CHECK (ends_at - starts_at <= interval '744 hours')
);
CREATE INDEX ON assignments (company_id, member_id, ends_at) INCLUDE (starts_at, project_id);
CREATE INDEX ON assignments (company_id, asset_id, ends_at) INCLUDE (starts_at) WHERE asset_id IS NOT NULL;
CREATE INDEX ON assignments (company_id, project_id, ends_at) INCLUDE (starts_at, member_id, asset_id)
  WHERE project_id IS NOT NULL;
CREATE INDEX ON assignments (company_id, ends_at, starts_at);
CREATE INDEX ON assignments (company_id, series_id) WHERE series_id IS NOT NULL;
CREATE INDEX ON assignments (company_id, changed_at);
CALL track_changes('assignments');

-- An assignment's conflicts derive from leave and from its asset's status, so a change of either
-- must show in ?since=. The margin of two days covers every time zone.
-- +goose StatementBegin
CREATE FUNCTION touch_assignments_of_leave() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE assignments SET changed_at = clock_timestamp()
  WHERE company_id = NEW.company_id AND member_id = NEW.member_id
    AND ends_at > NEW.start_date - 2 AND starts_at < NEW.end_date + 2;
  RETURN NULL;
END $$;

CREATE FUNCTION touch_assignments_of_asset() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE assignments SET changed_at = clock_timestamp()
  WHERE company_id = NEW.company_id AND asset_id = NEW.id AND ends_at > now() - interval '2 days';
  RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER touch_assignments AFTER UPDATE OF status ON leave_requests FOR EACH ROW
  WHEN ((OLD.status = 'approved') <> (NEW.status = 'approved')) EXECUTE FUNCTION touch_assignments_of_leave();
CREATE TRIGGER touch_assignments AFTER UPDATE OF status ON assets FOR EACH ROW
  WHEN (OLD.status <> NEW.status) EXECUTE FUNCTION touch_assignments_of_asset();

-- A project's crew derives from its assignments. These triggers run once per statement, because a
-- series inserts thousands of rows of one project.
-- +goose StatementBegin
CREATE FUNCTION touch_projects_of_assignments() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE projects SET changed_at = clock_timestamp()
  WHERE (company_id, id) IN (SELECT company_id, project_id FROM changed_rows WHERE member_id IS NOT NULL);
  RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER touch_projects_after_insert AFTER INSERT ON assignments REFERENCING NEW TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION touch_projects_of_assignments();
CREATE TRIGGER touch_new_projects_after_update AFTER UPDATE ON assignments REFERENCING NEW TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION touch_projects_of_assignments();
CREATE TRIGGER touch_old_projects_after_update AFTER UPDATE ON assignments REFERENCING OLD TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION touch_projects_of_assignments();
CREATE TRIGGER touch_projects_after_delete AFTER DELETE ON assignments REFERENCING OLD TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION touch_projects_of_assignments();
