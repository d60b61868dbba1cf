// Runs before each end-to-end test file.
import { afterEach } from 'vitest';
import { assertNoPageErrors } from './pageErrors.js';

afterEach(assertNoPageErrors);
