-- +goose Up
-- quantity equals the sum of the material's movements. counted_at is the time of its latest stock count.
CREATE TABLE materials (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  name text NOT NULL,
  unit text NOT NULL,
  barcode text,
  quantity numeric(14, 3) NOT NULL CHECK (quantity >= 0),
  min_quantity numeric(14, 3) NOT NULL,
  unit_cost numeric(14, 4) NOT NULL,
  archived boolean NOT NULL DEFAULT false,
  is_low_stock boolean NOT NULL GENERATED ALWAYS AS (quantity <= min_quantity AND NOT archived) STORED,
  counted_at timestamptz,
  search_text text COLLATE "C" NOT NULL,
  created_by uuid,
  updated_at timestamptz NOT NULL,
  field_updated_at jsonb,
  changed_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, created_by) REFERENCES members
);
-- Every movement rewrites its material's index entries, so search has no trigram index.
CREATE INDEX ON materials (company_id, (NOT is_low_stock), search_text, id);
CREATE INDEX ON materials (company_id, search_text, id) WHERE is_low_stock;
CREATE INDEX ON materials (company_id, changed_at);
CREATE UNIQUE INDEX materials_barcode_key ON materials (company_id, barcode) WHERE barcode IS NOT NULL;
CALL track_changes('materials');

-- One row for each price change: unit_cost applied before valid_until.
CREATE TABLE past_unit_costs (
  company_id uuid NOT NULL,
  material_id uuid NOT NULL,
  valid_until timestamptz NOT NULL,
  unit_cost numeric(14, 4) NOT NULL,
  PRIMARY KEY (company_id, material_id, valid_until),
  FOREIGN KEY (company_id, material_id) REFERENCES materials
);

-- +goose StatementBegin
CREATE FUNCTION get_unit_cost(material materials, instant timestamptz) RETURNS numeric LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN coalesce((
    SELECT unit_cost FROM past_unit_costs
    WHERE company_id = material.company_id AND material_id = material.id AND valid_until > instant
    ORDER BY valid_until LIMIT 1
  ), material.unit_cost);
END $$;
-- +goose StatementEnd

-- kind gives the sign of quantity. unit_cost is the material's at that moment. original_kind and
-- original_quantity are set by the first correction of either.
CREATE TABLE stock_movements (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  material_id uuid NOT NULL,
  project_id uuid,
  member_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('in', 'out', 'used')),
  source text NOT NULL DEFAULT 'log' CHECK (source IN ('log', 'opening', 'count')),
  quantity numeric(14, 3) NOT NULL CHECK (quantity >= 0),
  quantity_change numeric(14, 3) NOT NULL GENERATED ALWAYS AS (CASE kind WHEN 'in' THEN quantity ELSE -quantity END) STORED,
  counted_quantity numeric(14, 3),
  original_kind text,
  original_quantity numeric(14, 3),
  unit_cost numeric(14, 4) NOT NULL,
  at timestamptz NOT NULL,
  created_by uuid CHECK (created_by = member_id),
  updated_at timestamptz NOT NULL,
  field_updated_at jsonb,
  changed_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, material_id) REFERENCES materials,
  FOREIGN KEY (company_id, project_id) REFERENCES projects,
  FOREIGN KEY (company_id, member_id) REFERENCES members
);
CREATE INDEX ON stock_movements (company_id, at, id);
CREATE INDEX ON stock_movements (company_id, material_id, at, id);
CREATE INDEX ON stock_movements (company_id, project_id, at, id) WHERE project_id IS NOT NULL;
CREATE INDEX ON stock_movements (company_id, changed_at);
CALL track_changes('stock_movements');
