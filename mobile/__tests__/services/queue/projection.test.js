// Tests applying pending actions to a record. storage.test.js compares each kind of action with the server's result.
import { applyPendingActions, projectRecord } from '../../../services/queue/projection.js';
import { createAdvanceAction } from '../../support/actions.js';

const user = { id: 'user-1', name: 'Engineer 1' };
const UNIT = { id: 'unit-1', stage: 'Dispatched', revertCount: 0, stageEvents: [] };
const FIRST_ADVANCE = createAdvanceAction(UNIT);
const SECOND_ADVANCE = createAdvanceAction({ ...UNIT, stage: 'PreInstallation' });

test('applies several advances in a row', () => {
  expect(applyPendingActions(UNIT, [FIRST_ADVANCE, SECOND_ADVANCE], user).stage).toBe('CivilInstallation');
});

test('shows neither a refused advance nor the one that follows it', () => {
  expect(applyPendingActions(UNIT, [{ ...FIRST_ADVANCE, status: 'conflict' }, SECOND_ADVANCE], user)).toBe(UNIT);
});

test('does not advance a unit that has been reverted since', () => {
  expect(applyPendingActions({ ...UNIT, revertCount: 1 }, [FIRST_ADVANCE], user).stage).toBe('Dispatched');
});

test('projectRecord does not apply the earlier actions again when one is added', () => {
  const firstResult = projectRecord({ record: UNIT, detail: UNIT, actions: [FIRST_ADVANCE], user });

  const secondResult = projectRecord({ record: UNIT, detail: UNIT, actions: [FIRST_ADVANCE, SECOND_ADVANCE], user });

  expect(secondResult.stage).toBe('CivilInstallation');
  expect(secondResult.stageEvents[0]).toBe(firstResult.stageEvents[0]);
});

test('projectRecord drops the effect of a removed action', () => {
  projectRecord({ record: UNIT, detail: UNIT, actions: [FIRST_ADVANCE, SECOND_ADVANCE], user });

  expect(projectRecord({ record: UNIT, detail: UNIT, actions: [FIRST_ADVANCE], user }).stage).toBe('PreInstallation');
});
