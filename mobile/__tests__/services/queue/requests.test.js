// Tests the API request of a pending action.
import { createActionRequest } from '../../../services/queue/requests.js';

test.each([
  [{ measuredValue: 0 }, 'MΩ'],
  [{ done: true }, undefined],
])('sends the entry update %j with the unitSymbol %s', (payload, expectedUnitSymbol) => {
  const action = { kind: 'updateEntry', payload, templateItem: { measurement: { unitSymbol: 'MΩ' } } };

  expect(createActionRequest(action).data.unitSymbol).toBe(expectedUnitSymbol);
});
