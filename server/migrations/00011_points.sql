-- +goose Up
CREATE TABLE point_events (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  member_id uuid NOT NULL,
  reason text NOT NULL CHECK (reason IN ('on_time', 'task_done', 'streak')),
  points integer NOT NULL,
  at timestamptz NOT NULL,
  changed_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, member_id) REFERENCES members
);
CREATE INDEX ON point_events (company_id, member_id, at, id);
CALL track_changes('point_events');
