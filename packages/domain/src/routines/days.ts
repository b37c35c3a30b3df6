import { lightFormat } from 'date-fns/lightFormat';
import { WEEKDAYS } from '../choices.ts';
import type { Period, StepDetails, Weekday } from '../schemas/records.ts';

/** An evening runs until this hour of the next day. */
export const NIGHT_ENDS_AT = 4;

const DAY_MS = 86_400_000;

/** The date on the user's wall calendar, wherever they are. */
export const localDay = (now: Date) => lightFormat(now, 'yyyy-MM-dd');

/** Counted in UTC, where every day exists and has 24 hours. */
export const shiftDay = (day: string, days: number) =>
  new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);

export const weekdayOf = (day: string) => WEEKDAYS[(new Date(day).getUTCDay() + 6) % 7] as Weekday;

export const daysOf = ({ days }: Pick<StepDetails, 'days'>): readonly Weekday[] => days ?? WEEKDAYS;

export const isDueOn = (step: Pick<StepDetails, 'days'>, day: string) =>
  daysOf(step).includes(weekdayOf(day));

export interface RoutineTime {
  day: string;
  period: Period;
  /** In the small hours, the day whose evening routine can still be finished. */
  lastNight: string | null;
}

export function routineTime(now: Date): RoutineTime {
  const day = localDay(now);
  const hour = now.getHours();
  return {
    day,
    period: hour < 12 ? 'morning' : 'evening',
    lastNight: hour < NIGHT_ENDS_AT ? shiftDay(day, -1) : null,
  };
}
