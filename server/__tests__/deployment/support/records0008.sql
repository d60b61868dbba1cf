-- Records as the server stored them when 0008 was the last migration.

INSERT INTO users (email, name, role) VALUES ('ada@example.com', 'Ada', 'engineer'), ('ben@example.com', 'Ben', 'manager');

INSERT INTO units (serial, qr_code, model, capacity_kwh, power_kw, chemistry, manufacture_date, stage, created_by)
SELECT serial, qr_code, 'GridBlock 5000', 5015, 2500, 'LFP', '2026-03-01', 'Commissioning', users.id
FROM (VALUES ('OLD-1', 'OLD-1'), ('OLD-2', 'SN:STATED-1'), ('OLD-3', 'SN:OLD-1')) AS codes (serial, qr_code)
JOIN users ON users.name = 'Ben';

INSERT INTO unit_codes (code_key, unit_id) SELECT serial_key, id FROM units UNION SELECT lower(qr_code), id FROM units;

INSERT INTO checklist_entries (unit_id, item_id, stage, item_snapshot, done, note, by_user_id, at)
SELECT units.id, items.id, items.stage, jsonb_build_object('text', items.text), true, note, users.id,
       '2026-03-01T07:00Z'::timestamptz + sort_order * interval '1 minute'
FROM (VALUES (1, E'Tag 41\nЗаземление проверено'), (2, NULL)) AS notes (sort_order, note)
JOIN checklist_template_items AS items USING (sort_order)
JOIN units ON units.serial = 'OLD-1' AND units.stage = items.stage
JOIN users ON users.name = 'Ada';

INSERT INTO audit_records (action, record_id, unit_id, old_values, new_values, by_user_id, recorded_at)
SELECT 'checklist.update', entries.id, entries.unit_id, jsonb_build_object('note', old_note),
       jsonb_build_object('note', new_note), users.id, recorded_at::timestamptz
FROM (
  VALUES (1, 'Ada', NULL, 'Tag 14', '2026-03-01T08:00Z'),
         (1, 'Ben', 'Tag 14', 'Tag 41', '2026-03-01T09:00Z'),
         (1, 'Ada', 'Tag 41', E'Tag 41\nЗаземление проверено', '2026-03-01T10:00Z'),
         (2, 'Ada', NULL, 'Wrong unit', '2026-03-01T11:00Z'),
         (2, 'Ada', 'Wrong unit', NULL, '2026-03-01T12:00Z')
) AS changes (sort_order, name, old_note, new_note, recorded_at)
JOIN users USING (name)
JOIN checklist_template_items AS items USING (sort_order)
JOIN checklist_entries AS entries ON entries.item_id = items.id
ORDER BY recorded_at;

INSERT INTO stored_files (sha256, size_bytes, content_type) VALUES (repeat('0', 64), 1, 'application/pdf');

INSERT INTO documents (id, type, file_sha256, file_name, status, reviewed_by, reviewed_at, uploaded_by, uploaded_at)
SELECT gen_random_uuid(), 'Handover', repeat('0', 64), 'Handover-OLD-1-draft.pdf', 'Verified', id, now(), id, now()
FROM users WHERE name = 'Ben';

INSERT INTO document_units (unit_id, document_id) SELECT units.id, documents.id FROM units, documents WHERE serial = 'OLD-1';

INSERT INTO handovers (document_id, revision, evidence_hash, is_draft)
SELECT document_id, 'revision', compute_evidence_hash(unit_id), true FROM document_units;

INSERT INTO checklist_template_items (stage, sort_order, text, photo_required, allows_not_applicable, created_at)
VALUES ('ActiveOperation', 99, 'Edited', false, false, '2026-01-01T08:00Z');

INSERT INTO audit_records (action, record_id, old_values, new_values, by_user_id, recorded_at)
SELECT 'template.update', items.id, '{"text": "Original"}', '{"text": "Edited"}', users.id, '2026-02-01T08:00Z'
FROM checklist_template_items AS items, users
WHERE items.text = 'Edited' AND users.name = 'Ada';
