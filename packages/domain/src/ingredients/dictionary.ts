import { lazy } from './lazy.ts';
import { joinWords, lookupKey, normaliseName } from './normalise-name.ts';
import type { IngredientRule } from './rule.ts';
import { RULES } from './table/rules.ts';

export interface KnownName {
  /** As the table writes it. */
  alias: string;
  /** Normalised. */
  words: string;
  rule: IngredientRule;
}

/** Every name and alias in the table. */
export const knownNames = lazy((): readonly KnownName[] =>
  RULES.flatMap((rule) => rule.aliases.map((alias) => ({ alias, words: normaliseName(alias), rule }))),
);

/** The table by look-up key. */
export const dictionary = lazy((): ReadonlyMap<string, IngredientRule> => {
  const rules = new Map<string, IngredientRule>();
  for (const { words, rule } of knownNames()) rules.set(joinWords(words), rule);
  return rules;
});

export const ruleNamed = (name: string): IngredientRule | null => dictionary().get(lookupKey(name)) ?? null;

/** Like `ruleNamed`, for a name that is already normalised. */
export const ruleWithWords = (words: string): IngredientRule | null =>
  dictionary().get(joinWords(words)) ?? null;
