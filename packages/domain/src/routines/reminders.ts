import { stepsOf } from '../commands/select.ts';
import type { UserState } from '../commands/state.ts';
import { tickId } from '../commands/ids.ts';
import type { Tick } from '../schemas/history.ts';
import { PERIODS } from '../choices.ts';
import type { Period, Weekday } from '../schemas/records.ts';
import { isDueOn, localDay, NIGHT_ENDS_AT, shiftDay, weekdayOf } from './days.ts';

export interface TimeOfDay {
  hour: number;
  minute: number;
}

export type ReminderSettings = Record<Period, TimeOfDay & { on: boolean }>;

export const NO_REMINDERS: ReminderSettings = {
  morning: { on: false, hour: 7, minute: 30 },
  evening: { on: false, hour: 21, minute: 30 },
};

/** One that repeats every week by the wall clock, or one that comes once. */
export type Reminder = { period: Period } & ((TimeOfDay & { weekday: Weekday }) | { at: Date });

// With no offset, a date and time is read as local.
function atTime(day: string, { hour, minute }: TimeOfDay) {
  const date = new Date(`${day}T12:00:00`);
  date.setHours(hour, minute);
  return date;
}

/** What to schedule: nothing for a day with no steps, or for a routine that is already done. */
export function planReminders(
  settings: ReminderSettings,
  state: Pick<UserState, 'steps'>,
  recentTicks: readonly Tick[],
  now: Date,
): Reminder[] {
  const ticked = new Set(recentTicks.map(({ id }) => id));
  const today = localDay(now);

  return PERIODS.filter((period) => settings[period].on).flatMap((period) => {
    const { hour, minute } = settings[period];
    const time = { hour, minute };
    const steps = stepsOf(state, period);
    const firstDay = atTime(today, time) > now ? today : shiftDay(today, 1);
    const isAfterMidnight = period === 'evening' && hour < NIGHT_ENDS_AT;

    return Array.from({ length: 7 }, (_, at) => shiftDay(firstDay, at)).flatMap((day): Reminder[] => {
      const routineDay = isAfterMidnight ? shiftDay(day, -1) : day;
      const due = steps.filter((step) => isDueOn(step, routineDay));
      if (due.length === 0) return [];
      // A weekly reminder cannot skip a week, so next week's stands in for it until the app is opened again.
      return due.every(({ id }) => ticked.has(tickId(routineDay, id)))
        ? [{ period, at: atTime(shiftDay(day, 7), time) }]
        : [{ period, weekday: weekdayOf(day), ...time }];
    });
  });
}
