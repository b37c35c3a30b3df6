import type { EditOf } from '../commands/command.ts';
import { WEEKDAYS } from '../choices.ts';
import type { Weekday } from '../schemas/records.ts';
import { daysOf } from './days.ts';
import type { RoutineItem } from './routine.ts';

/** What clashes with an exfoliant, the harsher first. */
const CLASHING = ['retinoid', 'vitamin C'] as const;

export interface Conflict {
  kind: (typeof CLASHING)[number];
  /** The step with the retinoid or the vitamin C. */
  active: RoutineItem;
  exfoliant: RoutineItem;
}

function clashBetween(a: RoutineItem, b: RoutineItem): Conflict | undefined {
  if (a.product.id === b.product.id) return undefined;
  for (const kind of CLASHING) {
    if (a.actives[kind] && b.actives.exfoliant) return { kind, active: a, exfoliant: b };
    if (b.actives[kind] && a.actives.exfoliant) return { kind, active: b, exfoliant: a };
  }
  return undefined;
}

const shareADay = (a: RoutineItem, b: RoutineItem) =>
  daysOf(a.step).some((day) => daysOf(b.step).includes(day));

/** At most one for each pair of steps in a routine. */
export const findConflicts = (routine: readonly RoutineItem[]): Conflict[] =>
  routine.flatMap((a, at) =>
    routine.slice(at + 1).flatMap((b) => (shareADay(a, b) && clashBetween(a, b)) || []),
  );

export function describeConflict({ kind, active, exfoliant }: Conflict) {
  const [first, second] = [active.actives[kind], exfoliant.actives.exfoliant];
  // Product names run long, so they follow the advice, a line each.
  const sources = `\n• ${first} is in ${active.product.name}\n• ${second} is in ${exfoliant.product.name}`;
  return kind === 'retinoid'
    ? {
        title: 'Conflict: retinoid and exfoliant',
        message: `${first} and ${second} can irritate your skin when used together. Use them on different days.${sources}`,
      }
    : {
        title: 'Conflict: vitamin C and exfoliant',
        message: `${first} and ${second} can sting when used together. Use them on different days, or keep vitamin C for the morning and the exfoliant for the evening.${sources}`,
      };
}

/** Gives the two steps different days. Each keeps to days that it had where it can, so no new conflict arises. */
export function alternate(conflict: Conflict, routine: readonly RoutineItem[]): EditOf<'step.setDays'> {
  const { active, exfoliant } = conflict;
  const [activeDays, exfoliantDays] = splitDays(conflict, routine);
  return {
    type: 'step.setDays',
    schedules: [
      { stepId: active.step.id, days: [...activeDays] },
      { stepId: exfoliant.step.id, days: [...exfoliantDays] },
    ],
  };
}

type Days = readonly Weekday[];
const without = (days: Days, others: Days) => days.filter((day) => !others.includes(day));

function splitDays({ active, exfoliant }: Conflict, routine: readonly RoutineItem[]): [Days, Days] {
  const [first, second] = [daysOf(active.step), daysOf(exfoliant.step)];
  const [onlyFirst, onlySecond] = [without(first, second), without(second, first)];
  // The step with more days to spare gives up the shared ones.
  if (onlyFirst.length > onlySecond.length) return [onlyFirst, second];
  if (onlySecond.length > 0) return [first, onlySecond];
  if (first.length > 1) return [first.filter((_, at) => at % 2 === 0), first.filter((_, at) => at % 2 === 1)];

  // Both run on one day only, so the exfoliant moves: to a day free of its other clashes, where there is one.
  const taken = routine.filter((item) => clashBetween(item, exfoliant)).flatMap(({ step }) => daysOf(step));
  return [first, [...without(WEEKDAYS, taken), ...without(WEEKDAYS, first)].slice(0, 1)];
}
