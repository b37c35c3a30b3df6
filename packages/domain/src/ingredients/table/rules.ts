import type { IngredientRule } from '../rule.ts';
import { ALCOHOLS } from './alcohols.ts';
import { COMMON } from './common.ts';

export const RULES: readonly IngredientRule[] = [...ALCOHOLS, ...COMMON];
