import { define } from './define.ts';

const scent = {
  weights: { sensitive: -1, sensitivity: -1 },
  reason: 'A scent that some people become allergic to.',
  evidence: 'strong',
} as const;

export const COMMON = [
  ...define(
    { role: 'solvent' },
    `
Aqua | Water | Eau | Agua | Wasser
1,2-Hexanediol
Butylene Glycol
Propylene Glycol
Propanediol
Pentylene Glycol
Dipropylene Glycol
Hexylene Glycol
`,
  ),
  ...define(
    {
      role: 'humectant',
      tags: ['hydrating'],
      effect: {
        weights: { dry: 2, normal: 1, dryness: 1 },
        reason: 'Draws water into the outer skin.',
        evidence: 'strong',
      },
    },
    `
Glycerin | Glycerine | Glycerol | Glicerina @maybe-animal
Hyaluronic Acid
Sodium Hyaluronate
Urea
Panthenol
Sodium Lactate
Sodium PCA
`,
  ),
  ...define(
    {
      role: 'active',
      tags: ['barrier', 'brightening'],
      effect: {
        weights: {
          oily: 3,
          combination: 3,
          normal: 2,
          acne: 2,
          aging: 2,
          hyperpigmentation: 4,
          redness: 2,
          'large pores': 3,
          dullness: 2,
          oiliness: 3,
        },
        reason: 'Supports the skin barrier, evens tone and can reduce oil.',
        evidence: 'strong',
      },
    },
    `
Niacinamide | Vitamin B3 | Nicotinamide
`,
  ),
  ...define(
    {
      role: 'skin conditioner',
      tags: ['barrier'],
      effect: {
        weights: { dry: 2, sensitive: 2, dryness: 1, sensitivity: 1 },
        reason: 'One of the fats that make up the skin barrier.',
        evidence: 'some',
      },
    },
    `
Ceramide NP | Ceramide 3
Ceramide AP
Ceramide EOP
`,
  ),
  ...define(
    {
      role: 'active',
      tags: ['retinoid', 'pregnancy_caution'],
      groups: ['retinoids'],
      effect: {
        weights: { sensitive: -5, aging: 9, acne: 4 },
        reason: 'Softens lines and clears pores, but often irritates at first.',
        evidence: 'strong',
      },
    },
    `
Retinol
`,
  ),
  ...define(
    { role: 'active', tags: ['retinoid', 'trace_ester', 'pregnancy_caution'], groups: ['retinoids'] },
    `
Retinyl Palmitate
`,
  ),
  ...define(
    {
      role: 'active',
      tags: ['vitamin_c', 'brightening'],
      effect: {
        weights: { dullness: 4, hyperpigmentation: 5 },
        reason: 'Vitamin C can fade dark marks.',
        evidence: 'some',
      },
    },
    `
Ascorbic Acid | Vitamin C
`,
  ),
  ...define(
    {
      role: 'exfoliant',
      tags: ['exfoliant_aha_bha', 'dose_dependent'],
      effect: {
        weights: { sensitive: -3, dullness: 4 },
        reason: 'Loosens dead skin cells, but can sting.',
        evidence: 'strong',
      },
    },
    `
Glycolic Acid
Lactic Acid
`,
  ),
  ...define(
    {
      role: 'exfoliant',
      tags: ['exfoliant_aha_bha'],
      effect: {
        weights: { oily: 3, acne: 6, sensitive: -3 },
        reason: 'Clears pores, but can be drying.',
        evidence: 'strong',
      },
    },
    `
Salicylic Acid
`,
  ),
  ...define(
    {
      role: 'fragrance',
      tags: ['fragrance', 'undisclosed_fragrance', 'known_allergen'],
      effect: {
        weights: { sensitive: -7, dry: -2, normal: -2, sensitivity: -4, redness: -3 },
        reason: 'Perfume is a leading cause of skin reactions to cosmetics.',
        evidence: 'strong',
      },
    },
    `
Parfum | Fragrance | Perfume | Aroma
`,
  ),
  ...define(
    {
      role: 'fragrance',
      tags: ['fragrance', 'known_allergen'],
      groups: ['fragrance allergens'],
      effect: scent,
    },
    `
Linalool
Limonene
Citronellol
Geraniol
Citral
Coumarin
Eugenol
Hexyl Cinnamal
Benzyl Salicylate
Menthol
`,
  ),
  ...define(
    { role: 'fragrance', tags: ['fragrance', 'essential_oil'], effect: scent },
    `
Lavandula Angustifolia Oil | Lavender Oil
Melaleuca Alternifolia Leaf Oil | Tea Tree Oil
`,
  ),
  ...define(
    { role: 'preservative' },
    `
Phenoxyethanol
Benzyl Alcohol
Sodium Benzoate
Potassium Sorbate
Ethylhexylglycerin
Caprylyl Glycol
Imidazolidinyl Urea
`,
  ),
  ...define(
    { role: 'preservative', groups: ['parabens'] },
    `
Methylparaben
Propylparaben
`,
  ),
  ...define(
    { role: 'emollient' },
    `
Squalane @maybe-animal
Stearic Acid @maybe-animal
Caprylic/Capric Triglyceride
Dimethicone @silicone
Cera Alba | Beeswax @animal
Synthetic Beeswax
Butyrospermum Parkii Butter | Shea Butter @nut
Cocos Nucifera Oil | Coconut Oil @coconut
Rosa Canina Fruit Oil
Simmondsia Chinensis Seed Oil | Jojoba Oil
Paraffinum Liquidum | Mineral Oil
Petrolatum
`,
  ),
  ...define(
    { role: 'plant extract' },
    `
Centella Asiatica Extract
Avena Sativa Kernel Extract
Rosmarinus Officinalis Leaf Extract
Aloe Barbadensis Leaf Juice
`,
  ),
  ...define(
    { role: 'formula aid' },
    `
Adenosine
Coco-Glucoside @coconut
PEG-100 Stearate
Glyceryl Stearate
Xanthan Gum
Carbomer
Talc
Mica
Titanium Dioxide | CI 77891
CI 75470 | Carmine @animal
Ethylhexyl Salicylate | Octisalate
Citric Acid
BHA
BHT
Tocopherol
Disodium EDTA
Sodium Hydroxide
Sodium Chloride
`,
  ),
];
