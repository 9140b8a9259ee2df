import { createRepeatFilter, SCAN_COOLDOWN_MS } from './repeatFilter';

function createFilterWithClock() {
  const clock = { nowMs: 1_000_000 };
  return { clock, filter: createRepeatFilter(() => clock.nowMs) };
}

it('accepts each label once when the camera reports one 40 times and then another', () => {
  const { clock, filter } = createFilterWithClock();
  const reportedCodes = [...Array(40).fill('SPK0412'), 'SPK0413'];

  const acceptedCodes = reportedCodes.filter((code) => {
    clock.nowMs += 33;
    return filter.acceptCode(code);
  });

  expect(acceptedCodes).toEqual(['SPK0412', 'SPK0413']);
});

it('accepts a code again after it was out of view for the cooldown', () => {
  const { clock, filter } = createFilterWithClock();
  filter.acceptCode('SPK0412');
  clock.nowMs += SCAN_COOLDOWN_MS;

  expect(filter.acceptCode('SPK0412')).toBe(true);
});

it('ignores a code that stays in view for longer than the cooldown', () => {
  const { clock, filter } = createFilterWithClock();
  filter.acceptCode('SPK0412');
  clock.nowMs += SCAN_COOLDOWN_MS - 1;
  filter.acceptCode('SPK0412');
  clock.nowMs += SCAN_COOLDOWN_MS - 1;

  expect(filter.acceptCode('SPK0412')).toBe(false);
});

it('ignores two labels that alternate in one view', () => {
  const { filter } = createFilterWithClock();

  expect(['A', 'B', 'A', 'B'].filter(filter.acceptCode)).toEqual(['A', 'B']);
});

it('ignores a code that is still in view after a pause', () => {
  const { clock, filter } = createFilterWithClock();
  filter.acceptCode('CASE014');
  filter.pause();
  clock.nowMs += 60_000;
  filter.resume();

  expect(filter.acceptCode('CASE014')).toBe(false);
});

it('accepts a code that had left the view before a pause', () => {
  const { clock, filter } = createFilterWithClock();
  filter.acceptCode('CASE014');
  clock.nowMs += SCAN_COOLDOWN_MS;
  filter.pause();
  filter.resume();

  expect(filter.acceptCode('CASE014')).toBe(true);
});

it('accepts a code after the clock was set back', () => {
  const { clock, filter } = createFilterWithClock();
  filter.acceptCode('SPK0412');
  clock.nowMs -= 60_000;

  expect(filter.acceptCode('SPK0412')).toBe(true);
});
