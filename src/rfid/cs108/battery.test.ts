import { getBatteryPercent } from './battery';

it.each([
  [4200, false, 100],
  [3734, false, 55],
  [3573, false, 10],
  [3573, true, 50],
  [2000, false, 0],
])('maps %i mV (inventory running: %s) to %i %%', (millivolts, isInventoryRunning, expected) => {
  expect(getBatteryPercent(millivolts, isInventoryRunning)).toBe(expected);
});
