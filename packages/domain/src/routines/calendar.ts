import type { Tick } from '../schemas/history.ts';
import { WEEKDAYS } from '../choices.ts';
import type { Period } from '../schemas/records.ts';
import { shiftDay, weekdayOf } from './days.ts';

/** A month is written YYYY-MM. */
export const monthOf = (day: string) => day.slice(0, 7);

export const shiftMonth = (month: string, by: 1 | -1) => monthOf(shiftDay(`${month}-15`, 30 * by));

export const monthRange = (month: string) => ({
  from: `${month}-01`,
  to: shiftDay(`${shiftMonth(month, 1)}-01`, -1),
});

/** Rows from Monday to Sunday, with null for the days of other months. */
export function weeksOf(month: string): (string | null)[][] {
  const { from, to } = monthRange(month);
  const weeks = [];
  for (
    let monday = shiftDay(from, -WEEKDAYS.indexOf(weekdayOf(from)));
    monday <= to;
    monday = shiftDay(monday, 7)
  )
    weeks.push(
      WEEKDAYS.map((_, at) => shiftDay(monday, at)).map((day) => (monthOf(day) === month ? day : null)),
    );
  return weeks;
}

/** The days of a month on which each routine had a tick. One is enough: what was due back then is not kept. */
export function tickedDays(ticks: readonly Tick[], month: string): Record<Period, ReadonlySet<string>> {
  const days = { morning: new Set<string>(), evening: new Set<string>() };
  for (const { day, period } of ticks) if (monthOf(day) === month) days[period].add(day);
  return days;
}
