// The entry point of a parsing thread.
import { ApiError } from '@cellhaul/domain';
import { parseSpreadsheet } from './parsing/spreadsheet.js';

export default async function runParsingTask(task) {
  try {
    return { spreadsheet: await parseSpreadsheet(task) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    // A thrown error loses its class and its own properties between threads.
    return { refusal: error.toJSON() };
  }
}
