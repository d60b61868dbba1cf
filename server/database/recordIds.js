// Creates the ids of new records.
import { v7 as createUuidV7 } from 'uuid';

/** The ids ascend with time, so a large insert fills a few index pages. Random ids would change one page for each row. */
export function createRecordId() {
  return createUuidV7();
}
