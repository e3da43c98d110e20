-- +goose Up
CREATE TABLE materials (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  name text NOT NULL,
  unit text NOT NULL,
  barcode text,
  quantity numeric(14, 3) NOT NULL CHECK (quantity >= 0),
  min_quantity numeric(14, 3) NOT NULL,
  unit_cost numeric(14, 4) NOT NULL,
  search_text text COLLATE "C" NOT NULL,
  created_by uuid,
  updated_at timestamptz NOT NULL,
  field_updated_at jsonb,
  changed_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, created_by) REFERENCES members
);
CALL track_changes('materials');

-- quantity is positive; kind gives its sign. unit_cost is the material's at that moment.
CREATE TABLE stock_movements (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  material_id uuid NOT NULL,
  project_id uuid,
  member_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('in', 'out', 'used')),
  quantity numeric(14, 3) NOT NULL,
  unit_cost numeric(14, 4) NOT NULL,
  at timestamptz NOT NULL,
  created_by uuid,
  updated_at timestamptz NOT NULL,
  field_updated_at jsonb,
  changed_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, created_by) REFERENCES members,
  FOREIGN KEY (company_id, material_id) REFERENCES materials,
  FOREIGN KEY (company_id, project_id) REFERENCES projects,
  FOREIGN KEY (company_id, member_id) REFERENCES members
);
CALL track_changes('stock_movements');
