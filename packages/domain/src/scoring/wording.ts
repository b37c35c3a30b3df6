import type { IngredientRule } from '../ingredients/rule.ts';
import type { Concern, SkinType } from '../schemas/profile.ts';
import type { RuleEffect } from './rule-effect.ts';

export const TRAIT_WORDS: Record<SkinType | Concern, string> = {
  oily: 'oily skin',
  dry: 'dry skin',
  combination: 'combination skin',
  normal: 'normal skin',
  sensitive: 'sensitive skin',
  acne: 'acne',
  aging: 'signs of ageing',
  hyperpigmentation: 'dark spots',
  dryness: 'dryness',
  sensitivity: 'sensitivity',
  redness: 'redness',
  'large pores': 'large pores',
  dullness: 'dullness',
  oiliness: 'oiliness',
};

const MOST_NAMED = 3;

/** "a", "a and b", "a, b and c". */
const allOf = (items: readonly string[]) =>
  items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items.join('');

/** Like `allOf`, but a long list ends in "and 4 more". */
export const someOf = (items: readonly string[]) =>
  allOf(items.length > MOST_NAMED ? [...items.slice(0, 2), `${items.length - 2} more`] : items);

/** Why an ingredient moves this person's score, and which of their answers it is about. */
export function weightReason(rule: IngredientRule, { weights }: Pick<RuleEffect, 'weights'>): string {
  const traits = (sign: number) =>
    allOf(weights.filter(({ points }) => points * sign > 0).map(({ trait }) => TRAIT_WORDS[trait]));
  const [good, bad] = [traits(1), traits(-1)];
  return [rule.reason, good && `A plus for your ${good}.`, bad && `A minus for your ${bad}.`]
    .filter(Boolean)
    .join(' ');
}
