-- +goose Up
-- title and body hold no member's name: {member} stands for the name of subject_member_id,
-- so erasing a member needs no change here.
CREATE TABLE notifications (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  member_id uuid NOT NULL,
  kind text NOT NULL,
  module text,
  title text NOT NULL,
  body text NOT NULL,
  subject_member_id uuid,
  entity text NOT NULL,
  entity_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  read_at timestamptz,
  delivered_at timestamptz,
  changed_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, member_id) REFERENCES members,
  FOREIGN KEY (company_id, subject_member_id) REFERENCES members
);
CREATE INDEX ON notifications (company_id, member_id, created_at, id);
CALL track_changes('notifications');
