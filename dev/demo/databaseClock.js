// Backdates the times that the server sets itself, such as those of a registration, a review or an audit record.
import sql from 'sql-template-tag';

/** Adds a trigger to each table that limits every time column of a written row to the simulated time. */
export async function installDatabaseClock(transaction) {
  await transaction.queryRows(sql`
    DO $$
    DECLARE
      target record;
    BEGIN
      CREATE SCHEMA demo_clock;
      FOR target IN
        SELECT table_name AS name, string_agg(
          format('IF NEW.%1$I > simulated_time THEN NEW.%1$I := simulated_time; END IF;', column_name), ' '
        ) AS statements
        FROM information_schema.columns JOIN information_schema.tables USING (table_schema, table_name)
        WHERE table_schema = 'public' AND table_type = 'BASE TABLE' AND data_type = 'timestamp with time zone'
        GROUP BY table_name
      LOOP
        EXECUTE format(
          'CREATE FUNCTION demo_clock.%1$I() RETURNS trigger LANGUAGE plpgsql AS $function$
             DECLARE simulated_time timestamptz := current_setting(''demo_clock.time'');
             BEGIN %2$s RETURN NEW; END $function$;
           CREATE TRIGGER demo_clock BEFORE INSERT OR UPDATE ON %1$I FOR EACH ROW EXECUTE FUNCTION demo_clock.%1$I()',
          target.name, target.statements);
      END LOOP;
    END $$`);
}

export async function setDatabaseTime(transaction, time) {
  await transaction.queryRows(sql`SELECT set_config('demo_clock.time', ${time.toISOString()}, true)`);
}

/** Call it before the commit, so that no other transaction ever sees the triggers. */
export async function removeDatabaseClock(transaction) {
  await transaction.queryRows(sql`DROP SCHEMA demo_clock CASCADE`);
}
