import { PERIODS } from '@skinscan/domain/choices';
import type { StepDetails, Weekday } from '@skinscan/domain/schemas/records';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { capitalise } from '@/ui/words';

export const PERIOD_OPTIONS = PERIODS.map((value) => ({ value, label: capitalise(value) }));

export const PERIOD_ICONS = { morning: 'weather-sunset-up', evening: 'weather-night' } as const;

export const WEEKDAY_NAMES: Record<Weekday, string> = {
  mon: 'Monday',
  tue: 'Tuesday',
  wed: 'Wednesday',
  thu: 'Thursday',
  fri: 'Friday',
  sat: 'Saturday',
  sun: 'Sunday',
};

export const describeDays = (days: StepDetails['days']) => days?.map(capitalise).join(', ') ?? 'Every day';

export const dayName = (day: string) => format(parseISO(day), 'EEEE d MMMM');
