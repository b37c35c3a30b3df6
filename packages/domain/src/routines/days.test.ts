import { afterEach, expect, test, vi } from 'vitest';
import { monthRange, shiftMonth, tickedDays, weeksOf } from './calendar.ts';
import { isDueOn, routineTime, shiftDay } from './days.ts';

afterEach(() => vi.unstubAllEnvs());

function timeIn(zone, instant) {
  vi.stubEnv('TZ', zone);
  return routineTime(new Date(instant));
}

test.each([
  ['00:00', 'morning', '2026-12-31'],
  ['03:59', 'morning', '2026-12-31'],
  ['04:00', 'morning', null],
  ['11:59', 'morning', null],
  ['12:00', 'evening', null],
  ['23:59', 'evening', null],
])('at %s it is %s, and the open evening is %s', (time, period, lastNight) => {
  expect(timeIn('Pacific/Auckland', `2027-01-01T${time}+13:00`)).toEqual({
    day: '2027-01-01',
    period,
    lastNight,
  });
});

test.each([
  ['Europe/London', '2027-03-28'],
  ['Europe/London', '2027-10-31'],
  ['America/New_York', '2027-03-14'],
  // Midnight does not exist on the first of these days, and the last hour before the second comes twice.
  ['America/Santiago', '2027-09-05'],
  ['America/Santiago', '2027-04-04'],
  ['Australia/Lord_Howe', '2027-10-03'],
])('a clock change in %s on %s neither loses nor doubles a routine', (zone, day) => {
  const seen = [];
  for (let quarter = -300; quarter < 300; quarter++) {
    const time = timeIn(zone, Date.parse(day) + quarter * 900_000);
    const name = time.lastNight ? `${time.lastNight} evening` : `${time.day} ${time.period}`;
    if (seen.at(-1) !== name) seen.push(name);
  }
  const expected = [-1, 0, 1].flatMap((by) =>
    ['morning', 'evening'].map((period) => `${shiftDay(day, by)} ${period}`),
  );
  expect(seen.slice(seen.indexOf(expected[0]), seen.lastIndexOf(expected[5]) + 1)).toEqual(expected);
});

test('a traveller’s day is the one where they are', () => {
  const instant = '2027-01-06T17:30Z';
  expect(timeIn('America/Los_Angeles', instant)).toEqual({
    day: '2027-01-06',
    period: 'morning',
    lastNight: null,
  });
  expect(timeIn('Europe/London', instant)).toEqual({ day: '2027-01-06', period: 'evening', lastNight: null });
  expect(timeIn('Asia/Tokyo', instant)).toEqual({
    day: '2027-01-07',
    period: 'morning',
    lastNight: '2027-01-06',
  });
});

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])('weekdays and months are the same in %s', (zone) => {
  vi.stubEnv('TZ', zone);
  expect(
    [{ days: ['wed'] }, { days: ['tue', 'thu'] }, {}].map((step) => isDueOn(step, '2027-01-06')),
  ).toEqual([true, false, true]);
  expect(monthRange('2028-02')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
  expect([shiftMonth('2027-01', -1), shiftMonth('2027-01', 1), shiftMonth('2027-03', -1)]).toEqual([
    '2026-12',
    '2027-02',
    '2027-02',
  ]);
  expect(weeksOf('2027-02')).toHaveLength(4);
  expect(weeksOf('2027-01')[0]).toEqual([null, null, null, null, '2027-01-01', '2027-01-02', '2027-01-03']);
});

test('the calendar counts a day once, however many steps were ticked', () => {
  const ticks = ['2027-01-05', '2027-01-05', '2026-12-31'].map((day) => ({ day, period: 'evening' }));
  expect(tickedDays(ticks, '2027-01')).toEqual({ morning: new Set(), evening: new Set(['2027-01-05']) });
});
