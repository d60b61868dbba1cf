-- A unit's evidence: checklist entries, readings, defects, photos and documents.

CREATE TABLE stored_files (
  sha256 text PRIMARY KEY CHECK (sha256 ~ '^[0-9a-f]{64}$'),
  size_bytes integer NOT NULL CHECK (size_bytes > 0),
  content_type text NOT NULL,
  -- NULL for a PDF, and for an image that was first stored as a thumbnail: that image is its own thumbnail.
  thumbnail_sha256 text REFERENCES stored_files,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE checklist_template_items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  stage stage NOT NULL,
  sort_order integer NOT NULL,
  text text NOT NULL,
  photo_required boolean NOT NULL,
  allows_not_applicable boolean NOT NULL,
  measurement jsonb,
  created_at timestamptz NOT NULL DEFAULT now(),
  retired_at timestamptz
);

CREATE TABLE checklist_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  unit_id uuid NOT NULL REFERENCES units,
  item_id uuid NOT NULL REFERENCES checklist_template_items,
  stage stage NOT NULL,
  -- The item's text, requirements and limits when the result was recorded.
  item_snapshot jsonb NOT NULL,
  done boolean NOT NULL,
  not_applicable_reason text,
  note text,
  -- The value of the reading with the latest `at`.
  measured_value double precision,
  by_user_id uuid NOT NULL REFERENCES users,
  at timestamptz NOT NULL,
  -- Set when a revert resets the stage's checklist. The entry then remains as history.
  superseded_at timestamptz,
  CHECK (NOT (done AND not_applicable_reason IS NOT NULL))
);
CREATE UNIQUE INDEX checklist_entries_current_key ON checklist_entries (unit_id, item_id) WHERE superseded_at IS NULL;
CREATE INDEX checklist_entries_superseded_index ON checklist_entries (unit_id) WHERE superseded_at IS NOT NULL;

CREATE TABLE checklist_readings (
  id uuid PRIMARY KEY,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  entry_id uuid NOT NULL REFERENCES checklist_entries,
  value double precision NOT NULL,
  -- The unit symbol and limits that applied to this reading. A retest can be taken under others.
  measurement jsonb NOT NULL,
  by_user_id uuid NOT NULL REFERENCES users,
  at timestamptz NOT NULL,
  recorded_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX checklist_readings_entry_index ON checklist_readings (entry_id);
CREATE TRIGGER checklist_readings_append_only BEFORE UPDATE OR DELETE ON checklist_readings
  FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();

CREATE TABLE defects (
  id uuid PRIMARY KEY,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  unit_id uuid NOT NULL REFERENCES units,
  item_id uuid REFERENCES checklist_template_items,
  description text NOT NULL,
  is_blocking boolean NOT NULL,
  status text NOT NULL DEFAULT 'Open' CHECK (status IN ('Open', 'Resolved', 'Closed')),
  reported_by uuid NOT NULL REFERENCES users,
  reported_at timestamptz NOT NULL,
  resolution_note text,
  resolved_by uuid REFERENCES users,
  resolved_at timestamptz,
  closed_by uuid REFERENCES users,
  closed_at timestamptz
);
CREATE INDEX defects_unit_index ON defects (unit_id);

CREATE TABLE photos (
  id uuid PRIMARY KEY,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  unit_id uuid NOT NULL REFERENCES units,
  entry_id uuid REFERENCES checklist_entries,
  defect_id uuid REFERENCES defects,
  file_sha256 text NOT NULL REFERENCES stored_files,
  by_user_id uuid NOT NULL REFERENCES users,
  at timestamptz NOT NULL,
  removed_at timestamptz,
  CHECK (num_nonnulls(entry_id, defect_id) = 1)
);
CREATE INDEX photos_entry_index ON photos (entry_id) WHERE entry_id IS NOT NULL;
CREATE INDEX photos_defect_index ON photos (defect_id) WHERE defect_id IS NOT NULL;

CREATE TABLE documents (
  id uuid PRIMARY KEY,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  type text NOT NULL CHECK (type IN ('Certificate', 'Compliance', 'InspectionReport', 'Handover', 'Other')),
  file_sha256 text NOT NULL REFERENCES stored_files,
  file_name text NOT NULL,
  status text NOT NULL DEFAULT 'Pending' CHECK (status IN ('Pending', 'Verified', 'Rejected')),
  reviewed_by uuid REFERENCES users,
  reviewed_at timestamptz,
  reject_reason text,
  replaces_document_id uuid REFERENCES documents,
  uploaded_by uuid NOT NULL REFERENCES users,
  uploaded_at timestamptz NOT NULL,
  CHECK ((status = 'Rejected') = (reject_reason IS NOT NULL)),
  CHECK ((status = 'Pending') = (reviewed_by IS NULL))
);

CREATE TABLE document_units (
  unit_id uuid NOT NULL REFERENCES units,
  document_id uuid NOT NULL REFERENCES documents,
  PRIMARY KEY (unit_id, document_id)
);
CREATE INDEX document_units_document_index ON document_units (document_id);
