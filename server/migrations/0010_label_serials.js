// The serial that a unit's label states, when it is not the unit's own. Only the label parser can compute it.
import { findOtherSerialKey } from '@cellhaul/domain';

const BATCH_SIZE = 10_000;

export async function up({ db: database }) {
  await database.query(`
    ALTER TABLE units ADD COLUMN label_serial_key text COLLATE "C";
    CREATE INDEX units_label_serial_index ON units (label_serial_key)
      WHERE archived_at IS NULL AND label_serial_key IS NOT NULL;
    DECLARE labelled_units CURSOR FOR SELECT id, serial, qr_code AS "qrCode" FROM units WHERE qr_code <> serial`);

  let units;
  do {
    units = await database.select(`FETCH ${BATCH_SIZE} FROM labelled_units`);
    const labels = units.map((unit) => ({ id: unit.id, key: findOtherSerialKey(unit) })).filter(({ key }) => key);
    await database.query(
      `UPDATE units SET label_serial_key = label.key
       FROM json_to_recordset($1) AS label (id uuid, key text)
       WHERE units.id = label.id`,
      [JSON.stringify(labels)],
    );
  } while (units.length === BATCH_SIZE);
  await database.query('CLOSE labelled_units');
}
