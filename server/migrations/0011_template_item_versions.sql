-- When a checklist template item last changed. A phone sends this time with its work, to name the version that it showed.

ALTER TABLE checklist_template_items ADD COLUMN updated_at timestamptz NOT NULL DEFAULT now();

UPDATE checklist_template_items AS items
SET updated_at = greatest(
  created_at,
  (SELECT max(recorded_at) FROM audit_records WHERE unit_id IS NULL AND record_id = items.id)
);
