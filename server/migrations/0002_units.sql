-- Sites, units, their scannable codes, their stage history and the audit trail.

CREATE TYPE stage AS ENUM (
  'FactoryRegistered', 'Packed', 'InTransit', 'PortArrived', 'WarehouseStored', 'Dispatched',
  'PreInstallation', 'CivilInstallation', 'DcInstallation', 'AcInstallation', 'Commissioning', 'ActiveOperation'
);

CREATE TABLE sites (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  region text NOT NULL,
  latitude double precision CHECK (latitude BETWEEN -90 AND 90),
  longitude double precision CHECK (longitude BETWEEN -180 AND 180),
  created_at timestamptz NOT NULL DEFAULT now(),
  updated_at timestamptz NOT NULL DEFAULT now(),
  CHECK ((latitude IS NULL) = (longitude IS NULL))
);
CREATE INDEX sites_name_index ON sites (lower(name), id);
CREATE INDEX sites_name_search_index ON sites USING gin (lower(name) gin_trgm_ops);

CREATE TABLE units (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  serial text NOT NULL CHECK (length(serial) BETWEEN 4 AND 40 AND serial !~ '[^A-Za-z0-9-]'),
  serial_key text COLLATE "C" NOT NULL GENERATED ALWAYS AS (lower(serial COLLATE "C")) STORED,
  qr_code text NOT NULL,
  model text NOT NULL,
  capacity_kwh numeric NOT NULL CHECK (capacity_kwh BETWEEN 1 AND 100000),
  power_kw numeric NOT NULL CHECK (power_kw BETWEEN 1 AND 50000),
  chemistry text NOT NULL,
  manufacture_date date NOT NULL,
  site_id uuid REFERENCES sites,
  site_position text,
  stage stage NOT NULL DEFAULT 'FactoryRegistered',
  stage_entered_at timestamptz NOT NULL DEFAULT now(),
  revert_count integer NOT NULL DEFAULT 0,
  assigned_engineer_id uuid REFERENCES users,
  archived_at timestamptz,
  archive_reason text,
  created_by uuid NOT NULL REFERENCES users,
  -- Changes with every write to the unit's record, including its checklists, documents and defects.
  updated_at timestamptz NOT NULL DEFAULT now(),
  CHECK ((archived_at IS NULL) = (archive_reason IS NULL))
) WITH (fillfactor = 90); -- The free space lets an update of updated_at stay in its page and change no index.
CREATE INDEX units_serial_index ON units (serial_key, id) WHERE archived_at IS NULL;
CREATE INDEX units_archived_index ON units (serial_key, id) WHERE archived_at IS NOT NULL;
CREATE INDEX units_stage_index ON units (stage, serial_key, id) WHERE archived_at IS NULL;
CREATE INDEX units_site_index ON units (site_id, serial_key, id) INCLUDE (stage)
  WHERE archived_at IS NULL AND site_id IS NOT NULL;
CREATE INDEX units_engineer_index ON units (assigned_engineer_id, serial_key, id) WHERE assigned_engineer_id IS NOT NULL;
CREATE INDEX units_model_index ON units (model, serial_key, id) INCLUDE (stage) WHERE archived_at IS NULL;
-- Every search reads a GIN index's whole list of pending entries, so that list is limited to 256 kB instead of 4 MB.
CREATE INDEX units_serial_search_index ON units USING gin (substr(serial_key, 2) gin_trgm_ops)
  WITH (gin_pending_list_limit = 256);
CREATE INDEX units_position_search_index ON units USING gin (lower(site_position) gin_trgm_ops)
  WITH (gin_pending_list_limit = 256);
-- With the default of 100 samples, a rare term that matches one of them looks common, and its search reads every unit.
ALTER INDEX units_serial_search_index ALTER COLUMN 1 SET STATISTICS 1000;

-- Serials and label codes share one key space, so that no code can name two units. Archiving deletes a unit's codes.
CREATE TABLE unit_codes (
  code_key text COLLATE "C" PRIMARY KEY,
  unit_id uuid NOT NULL REFERENCES units
);
CREATE INDEX unit_codes_unit_index ON unit_codes (unit_id);

CREATE TABLE stage_events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  unit_id uuid NOT NULL REFERENCES units,
  from_stage stage,
  to_stage stage NOT NULL,
  by_user_id uuid NOT NULL REFERENCES users,
  at timestamptz NOT NULL,
  recorded_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  note text,
  open_item_count integer NOT NULL DEFAULT 0
);
CREATE INDEX stage_events_unit_index ON stage_events (unit_id, sequence);
CREATE TRIGGER stage_events_append_only BEFORE UPDATE OR DELETE ON stage_events
  FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();

CREATE TABLE audit_records (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  action text NOT NULL,
  record_id uuid NOT NULL,
  unit_id uuid REFERENCES units,
  subject text,
  old_values jsonb NOT NULL,
  new_values jsonb NOT NULL,
  by_user_id uuid NOT NULL REFERENCES users,
  recorded_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX audit_records_unit_index ON audit_records (unit_id, id) WHERE unit_id IS NOT NULL;
CREATE INDEX audit_records_record_index ON audit_records (record_id, id) WHERE unit_id IS NULL;
CREATE TRIGGER audit_records_append_only BEFORE UPDATE OR DELETE ON audit_records
  FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();
