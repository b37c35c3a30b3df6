import { ruleNamed } from './dictionary.ts';
import type { IngredientRule } from './rule.ts';

/** The rule whose `key` this is, whether the table lists it or a family rule made it. */
export const ruleForKey = (key: string): IngredientRule | null => ruleNamed(key);
