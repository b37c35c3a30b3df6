import { type } from 'arktype';
import { Instant, requiredText } from './text.ts';

export const SKIN_TYPES = ['oily', 'dry', 'combination', 'normal', 'sensitive'] as const;
export const CONCERNS = [
  'acne',
  'aging',
  'hyperpigmentation',
  'dryness',
  'sensitivity',
  'redness',
  'large pores',
  'dullness',
  'oiliness',
] as const;
export const PREFERENCES = ['fragranceFree', 'alcoholFree', 'vegan', 'noEssentialOils'] as const;
export const MAX_AVOID_ENTRIES = 20;
export const MAX_AVOID_LENGTH = 40;

export const SkinType = type.enumerated(...SKIN_TYPES);
export type SkinType = typeof SkinType.infer;

export const Concern = type.enumerated(...CONCERNS);
export type Concern = typeof Concern.infer;

export const Preferences = type({
  fragranceFree: 'boolean',
  alcoholFree: 'boolean',
  vegan: 'boolean',
  noEssentialOils: 'boolean',
});
export type Preferences = typeof Preferences.infer;
export type Preference = keyof Preferences;

export const AvoidEntry = requiredText(MAX_AVOID_LENGTH, 'Type an ingredient to avoid');

/** What the quiz asks. */
export const ProfileAnswers = type({
  skinType: SkinType,
  concerns: Concern.array().atLeastLength(1).atMostLength(CONCERNS.length),
  preferences: Preferences,
  avoidList: AvoidEntry.array().atMostLength(MAX_AVOID_ENTRIES),
  'pregnancyCaution?': 'boolean',
});
export type ProfileAnswers = typeof ProfileAnswers.infer;

// Two phones that each add an allergen to a nearly full list both keep theirs, so no limit applies here.
export const SkinProfile = ProfileAnswers.merge({ avoidList: AvoidEntry.array(), updatedAt: Instant });
export type SkinProfile = typeof SkinProfile.infer;
