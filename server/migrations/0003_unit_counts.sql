-- Counts of units by site and stage, maintained by triggers so that no screen counts the units table.

CREATE TABLE unit_counts (
  site_id uuid,
  stage stage NOT NULL,
  unit_count integer NOT NULL,
  capacity_kwh numeric NOT NULL,
  UNIQUE NULLS NOT DISTINCT (site_id, stage)
);

CREATE FUNCTION add_unit_counts(deltas unit_counts[]) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  -- The ORDER BY gives concurrent statements one lock order.
  INSERT INTO unit_counts (site_id, stage, unit_count, capacity_kwh)
  SELECT site_id, stage, sum(unit_count), sum(capacity_kwh)
  FROM unnest(deltas)
  GROUP BY site_id, stage
  HAVING sum(unit_count) <> 0 OR sum(capacity_kwh) <> 0
  ORDER BY site_id, stage
  ON CONFLICT (site_id, stage) DO UPDATE
  SET unit_count = unit_counts.unit_count + excluded.unit_count,
      capacity_kwh = unit_counts.capacity_kwh + excluded.capacity_kwh;
END $$;

CREATE FUNCTION update_unit_counts() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  deltas unit_counts[] := ARRAY(
    SELECT (site_id, stage, 1, capacity_kwh)::unit_counts FROM new_units WHERE archived_at IS NULL
  );
BEGIN
  IF TG_OP = 'UPDATE' THEN
    deltas := deltas || ARRAY(
      SELECT (site_id, stage, -1, -capacity_kwh)::unit_counts FROM old_units WHERE archived_at IS NULL
    );
  END IF;
  PERFORM add_unit_counts(deltas);
  RETURN NULL;
END $$;

CREATE TRIGGER units_count_inserts AFTER INSERT ON units REFERENCING NEW TABLE AS new_units
  FOR EACH STATEMENT EXECUTE FUNCTION update_unit_counts();
CREATE TRIGGER units_count_updates AFTER UPDATE ON units REFERENCING OLD TABLE AS old_units NEW TABLE AS new_units
  FOR EACH STATEMENT EXECUTE FUNCTION update_unit_counts();
