// Tests ratings whose unit is in a separate column.
import { expect, test } from 'vitest';
import { createWorkbook, getFieldValues, parseUnits } from './support.js';

test.each([
  'Serial,Capacity,Capacity unit,Power,Power unit\nBX-0001,5,MWh,2,MW',
  'Serial,Capacity,Unit,Power,Unit\nBX-0001,5,MWh,2,MW',
  'Serial,Capacity,Power,Energy UoM,Power UoM\nBX-0001,5,2,MWh,MW',
])('applies the unit columns of %j', async (text) => {
  expect((await parseUnits(text)).records).toMatchObject([{ fields: { capacityKwh: 5000, powerKw: 2000 } }]);
});

test("applies each row's own unit to a number cell", async () => {
  const workbook = await createWorkbook([
    ['Serial', 'Capacity', 'Unit'],
    ['BX-0001', 5.015, 'MWh'],
    ['BX-0002', 5.015, 'kWh'],
  ]);

  expect(getFieldValues(await parseUnits(workbook, { decimalSeparator: ',' }), 'capacityKwh')).toEqual([5015, 5.015]);
});

test.each([
  ['Ah', "This column can't take a value in Ah"],
  ['MJ', "The unit of this value can't be read"],
  ['', 'The unit of this value is blank'],
])('rejects a capacity whose unit is %j', async (unit, message) => {
  const { errors } = await parseUnits(`Serial,Capacity,Capacity unit\nBX-0001,5,${unit}`);

  expect(errors).toEqual([{ rowNumber: 2, field: 'capacityKwh', message: `"5": ${message}` }]);
});
