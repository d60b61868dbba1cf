-- Shipments, their units, checkpoints, positions and receipts.

CREATE TYPE shipment_status AS ENUM ('Planned', 'InTransit', 'AtPort', 'Delivered', 'Cancelled');

CREATE TABLE shipments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
  reference text NOT NULL,
  origin text NOT NULL,
  destination text NOT NULL,
  search_text text NOT NULL
    GENERATED ALWAYS AS (lower(reference || E'\n' || origin || E'\n' || destination)) STORED,
  destination_site_id uuid REFERENCES sites,
  status shipment_status NOT NULL DEFAULT 'Planned',
  status_changed_at timestamptz,
  eta date,
  tracking_token_hash text UNIQUE,
  created_by uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL DEFAULT now(),
  updated_at timestamptz NOT NULL DEFAULT now()
);
CREATE UNIQUE INDEX shipments_reference_key ON shipments (lower(reference));
CREATE INDEX shipments_status_index ON shipments (status, sequence);
CREATE INDEX shipments_search_index ON shipments USING gin (search_text gin_trgm_ops) WITH (gin_pending_list_limit = 256);

-- Every unit that a shipment holds or has carried.
CREATE TABLE shipment_units (
  shipment_id uuid NOT NULL REFERENCES shipments,
  unit_id uuid NOT NULL REFERENCES units,
  PRIMARY KEY (shipment_id, unit_id)
);
CREATE INDEX shipment_units_unit_index ON shipment_units (unit_id, shipment_id);

-- The unit's active shipment. As one column, it cannot name two.
ALTER TABLE units ADD COLUMN shipment_id uuid REFERENCES shipments;
CREATE INDEX units_shipment_index ON units (shipment_id) WHERE shipment_id IS NOT NULL;

-- Set when a shipment's status change moved the unit.
ALTER TABLE stage_events ADD COLUMN shipment_id uuid REFERENCES shipments;

CREATE TABLE shipment_status_events (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  shipment_id uuid NOT NULL REFERENCES shipments,
  status shipment_status NOT NULL,
  by_user_id uuid NOT NULL REFERENCES users,
  at timestamptz NOT NULL
);
CREATE INDEX shipment_status_events_shipment_index ON shipment_status_events (shipment_id);

CREATE TABLE checkpoints (
  id uuid PRIMARY KEY,
  shipment_id uuid NOT NULL REFERENCES shipments,
  location text NOT NULL,
  latitude double precision CHECK (latitude BETWEEN -90 AND 90),
  longitude double precision CHECK (longitude BETWEEN -180 AND 180),
  note text,
  -- The status to which this checkpoint changed the shipment, if any.
  status shipment_status,
  by_user_id uuid NOT NULL REFERENCES users,
  at timestamptz NOT NULL,
  recorded_at timestamptz NOT NULL DEFAULT now(),
  CHECK ((latitude IS NULL) = (longitude IS NULL))
);
CREATE INDEX checkpoints_shipment_index ON checkpoints (shipment_id, at);

CREATE TABLE positions (
  shipment_id uuid NOT NULL REFERENCES shipments,
  captured_at timestamptz NOT NULL,
  latitude double precision NOT NULL CHECK (latitude BETWEEN -90 AND 90),
  longitude double precision NOT NULL CHECK (longitude BETWEEN -180 AND 180),
  -- The lowest ranks are a uniform sample of the route, in which a new position replaces at most one other.
  sample_rank real NOT NULL DEFAULT random(),
  PRIMARY KEY (shipment_id, captured_at)
);
CREATE INDEX positions_sample_index ON positions (shipment_id, sample_rank);

CREATE TABLE receipts (
  id uuid PRIMARY KEY,
  shipment_id uuid NOT NULL REFERENCES shipments,
  unexpected_codes text[] NOT NULL,
  by_user_id uuid NOT NULL REFERENCES users,
  at timestamptz NOT NULL
);
CREATE INDEX receipts_shipment_index ON receipts (shipment_id);

CREATE TABLE receipt_units (
  receipt_id uuid NOT NULL REFERENCES receipts,
  unit_id uuid NOT NULL REFERENCES units,
  is_received boolean NOT NULL,
  PRIMARY KEY (receipt_id, unit_id)
);
