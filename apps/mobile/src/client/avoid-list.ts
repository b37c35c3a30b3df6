import { resolveAvoidEntry, sameAvoidEntry } from '@skinscan/domain/ingredients/avoid';
import { MAX_AVOID_ENTRIES, MAX_AVOID_LENGTH } from '@skinscan/domain/limits';

/** A comma between digits is part of a name, as in 1,2-Hexanediol. */
const SEPARATOR = /[;\n，、]|,(?!\d)|(?<!\d),/;

/** Adds what was typed or pasted, which may be several names. It adds all of them or none. */
export function addToAvoidList(
  list: readonly string[],
  typed: string,
): { list: string[] } | { error: string } {
  const added = [...list];
  const names = resolveAvoidEntry(typed).kind === 'unknown' ? typed.split(SEPARATOR) : [typed];
  for (const name of names.map((part) => part.trim().replace(/\s+/g, ' ')).filter(Boolean)) {
    const target = resolveAvoidEntry(name);
    const entry = name.length > MAX_AVOID_LENGTH && target.kind !== 'unknown' ? target.name : name;
    if (entry.length > MAX_AVOID_LENGTH)
      return { error: `Use at most ${MAX_AVOID_LENGTH} characters for each ingredient.` };
    if (!added.some((other) => sameAvoidEntry(other, entry))) added.push(entry);
  }
  if (added.length > Math.max(MAX_AVOID_ENTRIES, list.length)) {
    return {
      error: `The list holds ${MAX_AVOID_ENTRIES} entries. Remove one, or name a group such as “parabens”.`,
    };
  }
  return { list: added };
}
