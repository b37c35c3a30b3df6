import type { Concern, Preference, SkinType } from '@skinscan/domain/schemas/profile';

type Options<Key extends string> = Record<Key, { title: string; detail: string }>;

export const SKIN_TYPE_OPTIONS: Options<SkinType> = {
  oily: { title: 'Oily', detail: 'Shiny all over by midday' },
  dry: { title: 'Dry', detail: 'Tight or flaky after washing' },
  combination: { title: 'Combination', detail: 'Oily forehead and nose, drier cheeks' },
  normal: { title: 'Normal', detail: 'Seldom oily or tight' },
  sensitive: { title: 'Sensitive', detail: 'Stings or flushes easily' },
};

export const CONCERN_OPTIONS: Options<Concern> = {
  acne: { title: 'Acne', detail: 'Spots and blocked pores' },
  aging: { title: 'Aging', detail: 'Lines and loss of firmness' },
  hyperpigmentation: { title: 'Hyperpigmentation', detail: 'Dark spots and uneven tone' },
  dryness: { title: 'Dryness', detail: 'Tight or rough patches' },
  sensitivity: { title: 'Sensitivity', detail: 'Reacts to new products' },
  redness: { title: 'Redness', detail: 'Flushing or lasting red areas' },
  'large pores': { title: 'Large pores', detail: 'Visible on the nose and cheeks' },
  dullness: { title: 'Dullness', detail: 'Looks tired or flat' },
  oiliness: { title: 'Oiliness', detail: 'Shine that soon comes back' },
};

export const PREFERENCE_OPTIONS: Options<Preference> = {
  fragranceFree: { title: 'Fragrance-free', detail: 'No parfum, scent allergens or essential oils' },
  alcoholFree: { title: 'Alcohol-free', detail: 'No drying alcohols. Fatty alcohols are fine' },
  vegan: { title: 'Vegan', detail: 'Nothing that surely comes from an animal' },
  noEssentialOils: { title: 'No essential oils', detail: 'Such as lavender, citrus peel and tea tree' },
};
