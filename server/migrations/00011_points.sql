-- +goose Up
-- A row holds from valid_from until the next row. Before the first, the default values hold.
CREATE TABLE point_rules (
  company_id uuid NOT NULL REFERENCES companies,
  valid_from timestamptz NOT NULL,
  on_time_points integer NOT NULL,
  task_done_points integer NOT NULL,
  streak_points integer NOT NULL,
  PRIMARY KEY (company_id, valid_from)
);

-- A task_done event has task_id. An on_time or streak event has shift_date, and streak_day_count:
-- the number of consecutive on-time days up to and including that date.
CREATE TABLE point_events (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  member_id uuid NOT NULL,
  reason text NOT NULL CHECK (reason IN ('on_time', 'task_done', 'streak')),
  points integer NOT NULL,
  at timestamptz NOT NULL,
  task_id uuid,
  shift_date date,
  streak_day_count integer NOT NULL DEFAULT 0,
  changed_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, member_id) REFERENCES members,
  FOREIGN KEY (company_id, task_id) REFERENCES tasks ON DELETE CASCADE
);
CREATE INDEX ON point_events (company_id, member_id, at, id);
CREATE INDEX ON point_events (company_id, at) INCLUDE (member_id, points);
CREATE UNIQUE INDEX ON point_events (company_id, task_id) WHERE task_id IS NOT NULL;
CREATE UNIQUE INDEX ON point_events (company_id, member_id, shift_date, reason) WHERE shift_date IS NOT NULL;
CALL track_changes('point_events');

-- +goose StatementBegin
-- OLD is NULL for an insert and NEW for a delete. An event never changes its member or its points.
CREATE FUNCTION sum_member_points() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE members SET points = points + coalesce(NEW.points, -OLD.points)
  WHERE company_id = coalesce(NEW.company_id, OLD.company_id) AND id = coalesce(NEW.member_id, OLD.member_id);
  RETURN NULL;
END $$;

CREATE FUNCTION mark_task_award_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE point_events SET changed_at = clock_timestamp() WHERE company_id = NEW.company_id AND task_id = NEW.id;
  RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER sum_member_points AFTER INSERT OR DELETE ON point_events
  FOR EACH ROW EXECUTE FUNCTION sum_member_points();
CREATE TRIGGER mark_task_award_changed AFTER UPDATE ON tasks
  FOR EACH ROW WHEN (NEW.title <> OLD.title) EXECUTE FUNCTION mark_task_award_changed();
