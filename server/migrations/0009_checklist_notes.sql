-- The author and time of each part of a checklist note.

-- Each element is { text, isReplaced, byUserId, at }, oldest first.
ALTER TABLE checklist_entries ADD COLUMN notes jsonb NOT NULL DEFAULT '[]';

-- The audit trail has every change to a note. A note consists of its last replacement and the lines appended since.
WITH changes AS (
  SELECT id, record_id, by_user_id, recorded_at, new_values ->> 'note' AS new_text,
         CASE WHEN starts_with(new_values ->> 'note', old_values ->> 'note' || E'\n')
              THEN length(old_values ->> 'note') ELSE 0 END AS kept_length
  FROM audit_records
  WHERE action = 'checklist.update' AND new_values ? 'note'
), parts AS (
  SELECT id, record_id, by_user_id, recorded_at, ltrim(substr(new_text, kept_length + 1), E'\n') AS text,
         max(id) FILTER (WHERE kept_length = 0) OVER (PARTITION BY record_id) AS last_replacement_id
  FROM changes
)
UPDATE checklist_entries SET notes = attributed.notes
FROM (
  SELECT record_id, jsonb_agg(
    jsonb_build_object('text', text, 'isReplaced', false, 'byUserId', by_user_id, 'at', to_iso_time(recorded_at))
    ORDER BY id
  ) AS notes
  FROM parts
  WHERE id >= last_replacement_id AND text IS NOT NULL
  GROUP BY record_id
) AS attributed
WHERE checklist_entries.id = attributed.record_id;
