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
  -- NULL once the notification is delivered, or no longer worth delivering.
  next_attempt_at timestamptz DEFAULT '-infinity',
  changed_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, member_id) REFERENCES members,
  FOREIGN KEY (company_id, subject_member_id) REFERENCES members
);
CREATE INDEX ON notifications (company_id, member_id, created_at, id);
CREATE INDEX ON notifications (company_id, member_id) WHERE read_at IS NULL;
CREATE INDEX ON notifications (company_id, subject_member_id) WHERE subject_member_id IS NOT NULL;
CREATE INDEX ON notifications (company_id, created_at, id) WHERE next_attempt_at IS NOT NULL;
CALL track_changes('notifications');

-- A signed-in device has one token, so id is the ID of its auth session.
CREATE TABLE push_tokens (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  member_id uuid NOT NULL,
  encrypted_token bytea NOT NULL,
  registered_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, id) REFERENCES auth_sessions ON DELETE CASCADE,
  FOREIGN KEY (company_id, member_id) REFERENCES members
);

-- +goose StatementBegin
CREATE FUNCTION delete_push_token() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM push_tokens WHERE company_id = NEW.company_id AND id = NEW.id;
  RETURN NULL;
END $$;

-- The rendered text holds the subject's name, so ?since= must list it again after a rename.
CREATE FUNCTION mark_subject_notifications_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE notifications SET changed_at = clock_timestamp()
  WHERE company_id = NEW.company_id AND subject_member_id = NEW.id;
  RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER delete_push_token AFTER UPDATE OF revoked_at ON auth_sessions
FOR EACH ROW WHEN (NEW.revoked_at IS NOT NULL) EXECUTE FUNCTION delete_push_token();

CREATE TRIGGER mark_subject_notifications_changed AFTER UPDATE OF name ON members
FOR EACH ROW WHEN (NEW.name <> OLD.name) EXECUTE FUNCTION mark_subject_notifications_changed();
