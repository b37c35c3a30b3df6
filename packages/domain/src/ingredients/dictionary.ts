import { lazy } from './lazy.ts';
import { lookupKey } from './normalise-name.ts';
import type { IngredientRule } from './rule.ts';
import { RULES } from './table/rules.ts';

export const namesOf = (rule: IngredientRule): string[] => [rule.key, rule.name, ...rule.aliases];

/** Every name in the table, by its look-up key. */
export const dictionary = lazy((): ReadonlyMap<string, IngredientRule> => {
  const rules = new Map<string, IngredientRule>();
  for (const rule of RULES) {
    rules.set(lookupKey(rule.key), rule);
    if (rule.name.toLowerCase() !== rule.key) rules.set(lookupKey(rule.name), rule);
    for (const alias of rule.aliases) rules.set(lookupKey(alias), rule);
  }
  return rules;
});

export const ruleNamed = (name: string): IngredientRule | null => dictionary().get(lookupKey(name)) ?? null;
