import { MAX_AVOID_LENGTH } from '../schemas/profile.ts';
import { dictionary, namesOf, ruleNamed } from './dictionary.ts';
import { hasWords, lookupKey, normaliseName } from './normalise-name.ts';
import type { LabelEntry } from './reading.ts';
import type { IngredientRule } from './rule.ts';

/** What an entry of the avoid list names. */
export interface AvoidTarget {
  /** `source` is a plant or animal; `unknown` matches whole words of a listed name. */
  kind: 'ingredient' | 'group' | 'source' | 'unknown';
  /** Equal for two entries that name the same thing. */
  id: string;
  /** For display, and storable as an entry itself. */
  name: string;
  matchesRule: (rule: IngredientRule) => boolean;
  /** Whether an entry's printed words, normalised, name it whatever rule they were given. */
  matchesWords: (words: string) => boolean;
}

export interface AvoidSuggestion {
  /** What to show and to store. */
  name: string;
  kind: Exclude<AvoidTarget['kind'], 'unknown'>;
  /** The other name that the typing matched, such as "vitamin B3" for Niacinamide. */
  alias?: string;
}

export interface GroupSuggestion {
  name: string;
  /** The entries of the list that the group covers. */
  replaces: string[];
}

export function resolveAvoidEntry(text: string): AvoidTarget {
  const named = ruleNamed(text);
  if (named) {
    const matchesRule = (rule: IngredientRule) => rule.key === named.key;
    return { kind: 'ingredient', id: named.key, name: named.name, matchesRule, matchesWords: () => false };
  }
  const phrase = normaliseName(text);
  const matchesWords = (words: string) => phrase !== '' && hasWords(words, phrase);
  const matchesRule = (rule: IngredientRule) => rule.groups.some((group) => normaliseName(group) === phrase);
  return { kind: 'unknown', id: phrase, name: text.trim(), matchesRule, matchesWords };
}

export const sameAvoidEntry = (a: string, b: string): boolean =>
  resolveAvoidEntry(a).id === resolveAvoidEntry(b).id;

/** What "Avoid this" stores for an entry of a label. */
export const avoidEntryFor = (entry: Pick<LabelEntry, 'name' | 'rule'>): string =>
  (entry.rule?.name ?? entry.name).slice(0, MAX_AVOID_LENGTH);

export function suggestAvoidEntries(typed: string, limit = 8): AvoidSuggestion[] {
  const start = lookupKey(typed);
  if (start === '') return [];
  return [...new Set(dictionary().values())]
    .filter((rule) => namesOf(rule).some((name) => lookupKey(name).startsWith(start)))
    .slice(0, limit)
    .map(({ name }) => ({ name, kind: 'ingredient' }));
}

/** The group that would free the most room in a full list, if any covers two entries or more. */
export function suggestGroupFor(avoidList: readonly string[]): GroupSuggestion | null {
  const groups = avoidList.flatMap((entry) => ruleNamed(entry)?.groups ?? []);
  const [best] = groups
    .map((name) => ({ name, replaces: avoidList.filter((entry) => ruleNamed(entry)?.groups.includes(name)) }))
    .sort((a, b) => b.replaces.length - a.replaces.length);
  return best && best.replaces.length > 1 ? best : null;
}
