-- "Needs attention": the day limit of each stage, the checklists that shipments left open, and an index for each list.

CREATE TABLE stage_day_limits (
  stage stage PRIMARY KEY CHECK (stage <> 'ActiveOperation'),
  -- NULL is no limit.
  day_limit integer CHECK (day_limit > 0)
);
INSERT INTO stage_day_limits (stage, day_limit)
VALUES ('FactoryRegistered', 60), ('Packed', 30), ('InTransit', 60), ('PortArrived', 14), ('WarehouseStored', 90),
       ('Dispatched', 14), ('PreInstallation', 30), ('CivilInstallation', 30), ('DcInstallation', 30),
       ('AcInstallation', 30), ('Commissioning', 45);
-- Autovacuum never analyzes a table this small, and the planner would assume thousands of rows.
ANALYZE stage_day_limits;

-- The checklists that were incomplete when a shipment moved their unit. The server deletes a row when it finds the
-- checklist complete, so the table grows with the open work and not with the history.
CREATE TABLE open_checklists (
  unit_id uuid NOT NULL REFERENCES units,
  stage stage NOT NULL,
  stage_event_id uuid NOT NULL UNIQUE REFERENCES stage_events,
  left_at timestamptz NOT NULL,
  PRIMARY KEY (unit_id, stage)
);
CREATE INDEX open_checklists_left_index ON open_checklists (left_at, stage_event_id);

CREATE FUNCTION add_open_checklist() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO open_checklists (unit_id, stage, stage_event_id, left_at)
  VALUES (NEW.unit_id, NEW.from_stage, NEW.id, NEW.at)
  ON CONFLICT (unit_id, stage) DO UPDATE SET stage_event_id = excluded.stage_event_id, left_at = excluded.left_at;
  RETURN NULL;
END $$;
CREATE TRIGGER stage_events_open_checklist AFTER INSERT ON stage_events
  FOR EACH ROW WHEN (NEW.open_item_count > 0) EXECUTE FUNCTION add_open_checklist();

CREATE INDEX documents_pending_index ON documents (uploaded_at, id) WHERE status = 'Pending';
CREATE INDEX documents_rejected_index ON documents (uploaded_by, reviewed_at, id) WHERE status = 'Rejected';
CREATE INDEX defects_blocking_index ON defects (reported_at, id) WHERE is_blocking AND status <> 'Closed';
CREATE INDEX shipments_eta_index ON shipments ((eta::timestamp AT TIME ZONE 'UTC'), id)
  WHERE status IN ('Planned', 'InTransit', 'AtPort');
CREATE INDEX units_installation_index ON units (assigned_engineer_id, stage_entered_at, id)
  WHERE archived_at IS NULL AND stage BETWEEN 'Dispatched' AND 'Commissioning';
CREATE INDEX units_stage_entered_index ON units (stage, stage_entered_at, id)
  WHERE archived_at IS NULL AND stage <> 'ActiveOperation';
