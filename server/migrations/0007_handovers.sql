-- Stored handovers, the hash that tells when one is outdated, and signed site acceptances.

CREATE INDEX photos_unit_index ON photos (unit_id) WHERE removed_at IS NULL;

-- Hashes the evidence that a handover attests to. Users and sites enter by id, so that renaming one changes nothing.
-- handovers.evidence_hash stores the result: a change to these fields or their order outdates every stored handover.
CREATE FUNCTION compute_evidence_hash(target_unit_id uuid) RETURNS text LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN (
    SELECT encode(sha256(convert_to(jsonb_build_array(
      serial, model, trim_scale(capacity_kwh), trim_scale(power_kw), chemistry, manufacture_date, site_id, site_position,
      ARRAY(SELECT id FROM stage_events WHERE unit_id = units.id AND to_stage <> 'ActiveOperation' ORDER BY id),
      ARRAY(
        SELECT id FROM photos
        WHERE unit_id = units.id AND removed_at IS NULL
          AND (SELECT stage FROM checklist_entries WHERE id = photos.entry_id) IS DISTINCT FROM 'ActiveOperation'
        ORDER BY id
      ),
      ARRAY(
        SELECT jsonb_build_array(
          id, item_snapshot -> 'text', item_snapshot #> '{measurement,unitSymbol}',
          item_snapshot #> '{measurement,minimum}', item_snapshot #> '{measurement,maximum}',
          done, not_applicable_reason, note, by_user_id, to_iso_time(at),
          ARRAY(SELECT id FROM checklist_readings WHERE entry_id = entries.id AND measured_value IS NOT NULL ORDER BY id)
        )
        FROM checklist_entries AS entries
        WHERE unit_id = units.id AND superseded_at IS NULL
          -- A failed reading at any stage makes a handover a draft.
          AND (entries.stage <> 'ActiveOperation' OR measured_value IS NOT NULL)
        ORDER BY item_id
      ),
      ARRAY(
        SELECT jsonb_build_array(
          id, description, is_blocking, status, resolution_note, to_iso_time(resolved_at), to_iso_time(closed_at)
        )
        FROM defects
        WHERE unit_id = units.id
        ORDER BY id
      ),
      ARRAY(
        SELECT jsonb_build_array(id, status)
        FROM document_units JOIN documents ON documents.id = document_id
        WHERE unit_id = units.id AND type <> 'Handover'
        ORDER BY id
      )
    )::text, 'UTF8')), 'hex')
    FROM units
    WHERE id = target_unit_id
  );
END $$;

CREATE TABLE handovers (
  document_id uuid PRIMARY KEY REFERENCES documents,
  revision text NOT NULL,
  evidence_hash text NOT NULL,
  is_draft boolean NOT NULL
);
CREATE TRIGGER handovers_append_only BEFORE UPDATE OR DELETE ON handovers
  FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();

-- Names and serials are copied, so that an acceptance always reads as it did when it was signed.
CREATE TABLE acceptances (
  id uuid PRIMARY KEY,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  site_id uuid NOT NULL REFERENCES sites,
  site_name text NOT NULL,
  site_region text NOT NULL,
  manager_name text NOT NULL,
  manager_signature jsonb NOT NULL,
  client_name text NOT NULL,
  client_organisation text NOT NULL,
  client_signature jsonb NOT NULL,
  by_user_id uuid NOT NULL REFERENCES users,
  signed_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX acceptances_site_index ON acceptances (site_id, sequence);
CREATE TRIGGER acceptances_append_only BEFORE UPDATE OR DELETE ON acceptances
  FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();

CREATE TABLE acceptance_handovers (
  acceptance_id uuid NOT NULL REFERENCES acceptances,
  unit_id uuid NOT NULL REFERENCES units,
  serial text NOT NULL,
  document_id uuid NOT NULL REFERENCES handovers,
  sha256 text NOT NULL REFERENCES stored_files,
  PRIMARY KEY (acceptance_id, unit_id)
);
CREATE INDEX acceptance_handovers_document_index ON acceptance_handovers (document_id);
CREATE TRIGGER acceptance_handovers_append_only BEFORE UPDATE OR DELETE ON acceptance_handovers
  FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();
