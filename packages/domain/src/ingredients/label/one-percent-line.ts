import type { LabelEntry } from '../reading.ts';

/** US drug labels may list by alphabet, where position says nothing. */
function isAlphabetical(list: readonly LabelEntry[]): boolean {
  const initials = list.map(({ name }) => name.charAt(0).toLowerCase());
  const stepsBack = initials.filter((initial, at) => initial < (initials[at - 1] ?? '')).length;
  return list.length >= 6 && stepsBack <= list.length / 10;
}

/**
 * Marks what follows phenoxyethanol, which is capped at 1%, in one list that runs by weight.
 * Colours may come last whatever their share.
 */
export function markUnderOnePercent(list: readonly LabelEntry[]): void {
  const line = list.findIndex(({ rule }) => rule?.key === 'phenoxyethanol');
  if (line < 0 || isAlphabetical(list)) return;
  for (const entry of list.slice(line + 1)) {
    entry.probablyUnderOnePercent =
      entry.percent === null && !entry.mayContain && entry.rule?.role !== 'colour';
  }
}
