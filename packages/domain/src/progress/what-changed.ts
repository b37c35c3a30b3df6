import { localDay, shiftDay } from '../routines/days.ts';
import type { RoutineChange, Tick } from '../schemas/history.ts';
import type { Period } from '../schemas/records.ts';

const UNDONE_WITHIN_MS = 10 * 60_000;

const keyOf = ({ period, productId }: Pick<Tick, 'period' | 'productId'>) => `${period}_${productId}`;

/** Leaves out each change that was undone at once, with its undoing. Both lists are oldest first. */
export function lastingChanges(changes: readonly RoutineChange[]): RoutineChange[] {
  const kept = new Set<RoutineChange>();
  const latest = new Map<string, RoutineChange>();
  for (const change of changes) {
    const before = latest.get(keyOf(change));
    const undoes =
      before &&
      before.change !== change.change &&
      Date.parse(change.at) - Date.parse(before.at) < UNDONE_WITHIN_MS;
    if (undoes && kept.delete(before)) latest.delete(keyOf(change));
    else {
      kept.add(change);
      latest.set(keyOf(change), change);
    }
  }
  return [...kept];
}

/** One product in one routine, between two moments. */
export interface ProductUse {
  productId: string;
  productName: string;
  period: Period;
  /** Oldest first. Empty where it was in the routine throughout. */
  changes: RoutineChange[];
  /** Local days on which it was in the routine, or was ticked off. */
  days: number;
  daysTicked: number;
}

/** `all` are one product's changes in one routine, up to `to`. */
function daysInRoutine(all: readonly RoutineChange[], from: Date, to: Date): Set<string> {
  const days = new Set<string>();
  all.forEach(({ change, at }, index) => {
    const next = all[index + 1];
    const [start, end] = [new Date(Math.max(Date.parse(at), from.getTime())), next ? new Date(next.at) : to];
    if (change !== 'entered' || end < start) return;
    for (let day = localDay(start), last = localDay(end); day <= last; day = shiftDay(day, 1)) days.add(day);
  });
  return days;
}

/**
 * Every product that was in a routine between two photos, those that entered or left first. `changes` is the
 * whole history, oldest first, and `ticks` are those of the days from one photo to the other.
 */
export function whatChanged(
  from: Date,
  to: Date,
  changes: readonly RoutineChange[],
  ticks: readonly Tick[],
): ProductUse[] {
  const histories = new Map<string, RoutineChange[]>();
  for (const change of changes)
    if (new Date(change.at) <= to)
      histories.set(keyOf(change), [...(histories.get(keyOf(change)) ?? []), change]);
  const ticked = new Map<string, Set<string>>();
  for (const tick of ticks)
    ticked.set(keyOf(tick), (ticked.get(keyOf(tick)) ?? new Set<string>()).add(tick.day));

  const uses: ProductUse[] = [];
  for (const [key, history] of histories) {
    const days = daysInRoutine(history, from, to);
    if (days.size === 0) continue;
    // A tick after midnight belongs to the evening before, which can be before the product was added.
    for (const day of ticked.get(key) ?? []) days.add(day);
    const { productId, productName, period } = history[history.length - 1]!;
    const between = history.filter(({ at }) => new Date(at) > from);
    uses.push({
      productId,
      productName,
      period,
      changes: between,
      days: days.size,
      daysTicked: ticked.get(key)?.size ?? 0,
    });
  }

  const firstChange = ({ changes: [first] }: ProductUse) => (first ? Date.parse(first.at) : Number.MAX_VALUE);
  return uses.sort((a, b) => firstChange(a) - firstChange(b) || a.productName.localeCompare(b.productName));
}
