import { createFormatter } from './createFormatter';
import { createI18n } from './createI18n';

const i18n = createI18n('en');
const format = createFormatter(i18n, true);

const SATURDAY_EVENING = '2027-03-13T19:00';
const SUNDAY_NIGHT = '2027-03-14T02:00';

it('follows the 12-hour clock', () => {
  expect(createFormatter(i18n, false).formatTime(SATURDAY_EVENING)).toBe('7:00 PM');
});

it('accents the short Saturday in Portuguese', () => {
  expect(createFormatter(createI18n('pt-BR'), true).formatWeekday(SATURDAY_EVENING)).toBe('sáb');
});

it('reads a date without a time as a local day', () => {
  expect(format.formatDateTime('2027-03-14')).toBe('Sun 14 Mar, 00:00');
});

it.each([
  ['2027-03-13T23:00', 'Sat 13 Mar, 19:00 – 23:00'],
  [SUNDAY_NIGHT, 'Sat 13 Mar, 19:00 – Sun 14 Mar, 02:00'],
])('formats a range that ends at %s', (end, expected) => {
  expect(format.formatDateTimeRange(SATURDAY_EVENING, end)).toBe(expected);
});

it.each([
  ['2027-03-13', '19:00 – 02:00 Sun'],
  ['2027-03-14', '19:00 Sat – 02:00'],
])('names the weekday of a time that is not on %s', (day, expected) => {
  expect(format.formatTimeRange(SATURDAY_EVENING, SUNDAY_NIGHT, day)).toBe(expected);
});

it.each([
  ['2027-03-13T18:59:30', 'just now'],
  ['2027-03-13T09:14', '09:14'],
  ['2027-03-12T23:50', 'yesterday, 23:50'],
  ['2027-03-11T09:14', 'Thu 11 Mar, 09:14'],
  ['2026-03-11T09:14', '11 Mar 2026'],
])('formats %s relative to now', (time, expected) => {
  expect(format.formatRecent(time, Date.parse(SATURDAY_EVENING))).toBe(expected);
});

it.each([
  [59_999, '0 h 00 min'],
  [402 * 60_000, '6 h 42 min'],
  [1505 * 60_000, '25 h 05 min'],
])('formats a duration of %d ms', (durationMs, expected) => {
  expect(format.formatDuration(durationMs)).toBe(expected);
});

it('groups the digits of a count in a translation', () => {
  expect(i18n.t('itemCount', { count: 1240 })).toBe('1,240 items');
});

describe.each([
  ['es', 'sábado 13 de marzo de 2027', 'Marzo 2027'],
  ['pt-BR', 'sábado, 13 de março de 2027', 'Março 2027'],
] as const)('in %s', (language, expectedDate, expectedMonth) => {
  const { formatFullDate, formatMonth } = createFormatter(createI18n(language), true);

  it('uses the date pattern of the language', () => {
    expect(formatFullDate(SATURDAY_EVENING)).toBe(expectedDate);
  });

  it('capitalises the month heading', () => {
    expect(formatMonth(SATURDAY_EVENING)).toBe(expectedMonth);
  });
});
