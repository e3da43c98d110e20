-- +goose Up
CREATE TABLE pay_rates (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  member_id uuid NOT NULL,
  hourly_cost numeric(12, 2) NOT NULL CHECK (hourly_cost >= 0),
  valid_from date NOT NULL,
  updated_at timestamptz NOT NULL,
  changed_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, member_id, valid_from),
  FOREIGN KEY (company_id, member_id) REFERENCES members
);
CALL track_changes('pay_rates');
