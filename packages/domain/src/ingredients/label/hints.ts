import { originRule } from '../families/family.ts';
import type { IngredientRule, Tag } from '../rule.ts';
import { namesInside } from './name-runs.ts';

const WARNINGS: readonly Tag[] = [
  'fragrance',
  'essential_oil',
  'animal_derived',
  'known_allergen',
  'pregnancy_caution',
];

/** Whether missing this ingredient could hurt someone, or break their preference. */
export const needsWarning = ({ key, tags }: IngredientRule): boolean =>
  key === 'alcohol denat.' || tags.some((tag) => WARNINGS.includes(tag));

/** What a name that could not be read still gives away: an allergen inside it, or where it comes from. */
export function hintsIn(name: string): IngredientRule[] {
  const origin = originRule(name);
  const inside = namesInside(name).filter(needsWarning);
  return origin ? [...inside, origin] : inside;
}

/** A translation often reads as a family's member. It counts only if it tells us more than the entry's rule. */
export const addsTo = (known: IngredientRule | null | undefined, { tags, groups }: IngredientRule): boolean =>
  tags.some((tag) => !known?.tags.includes(tag)) || groups.some((group) => !known?.groups.includes(group));
