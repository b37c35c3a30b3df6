import { define, type Effect } from './define.ts';

const ADJUSTS_PH = 'Low in a list it usually just sets the pH.';

const gentleAcid: Effect = {
  weights: { dullness: 2, aging: 1, 'large pores': 1 },
  reason: 'A gentle acid that smooths the surface and rarely stings.',
  evidence: 'some',
};

export const EXFOLIANTS = [
  ...define(
    {
      role: 'exfoliant',
      tags: ['exfoliant_aha_bha', 'dose_dependent'],
      note: ADJUSTS_PH,
      effect: {
        weights: {
          sensitive: -4,
          dry: -1,
          dullness: 4,
          aging: 2,
          hyperpigmentation: 2,
          acne: 1,
          'large pores': 1,
          sensitivity: -3,
          redness: -2,
        },
        reason: 'Loosens dead cells to smooth and brighten, but can sting and makes sunburn easier.',
        evidence: 'strong',
      },
    },
    `
Glycolic Acid | Acide Glycolique | Glykolsäure | Ácido Glicólico
`,
  ),
  // Most lists that name it use a trace, so it weighs less than its place in a peel would earn.
  ...define(
    {
      role: 'exfoliant',
      tags: ['exfoliant_aha_bha', 'dose_dependent'],
      note: ADJUSTS_PH,
      effect: {
        weights: { sensitive: -1, dullness: 2, hyperpigmentation: 1 },
        reason: 'In quantity it smooths and brightens the skin, and can sting.',
        evidence: 'strong',
      },
    },
    `
Lactic Acid | L-Lactic Acid | Acide Lactique | Milchsäure | Ácido Láctico
`,
  ),
  ...define(
    { role: 'exfoliant', tags: ['exfoliant_aha_bha', 'dose_dependent'], note: ADJUSTS_PH },
    `
Malic Acid | Acide Malique
Tartaric Acid | Acide Tartrique
Pyruvic Acid
Ammonium Lactate
Ammonium Glycolate
`,
  ),
  ...define(
    {
      role: 'exfoliant',
      tags: ['exfoliant_aha_bha'],
      effect: {
        weights: {
          sensitive: -2,
          acne: 2,
          dullness: 2,
          hyperpigmentation: 2,
          'large pores': 1,
          sensitivity: -1,
        },
        reason: 'A slower acid that helps with spots and uneven tone, and may sting.',
        evidence: 'some',
      },
    },
    `
Mandelic Acid | Acide Mandélique | Mandelsäure
`,
  ),
  ...define(
    {
      role: 'exfoliant',
      tags: ['exfoliant_aha_bha'],
      effect: {
        weights: {
          oily: 2,
          combination: 1,
          dry: -2,
          sensitive: -2,
          acne: 5,
          'large pores': 2,
          oiliness: 2,
          dryness: -1,
          sensitivity: -2,
        },
        reason: 'Clears blocked pores and helps with spots, but can dry the skin.',
        evidence: 'strong',
      },
    },
    `
Salicylic Acid | Beta Hydroxy Acid | Acide Salicylique | Salicylsäure | Ácido Salicílico
`,
  ),
  ...define(
    {
      role: 'exfoliant',
      tags: ['exfoliant_aha_bha'],
      effect: {
        weights: { oily: 1, combination: 1, sensitive: -1, acne: 3, 'large pores': 2, dullness: 1 },
        reason: 'A milder relative of salicylic acid that helps to keep pores clear.',
        evidence: 'some',
      },
    },
    `
Capryloyl Salicylic Acid | LHA
Betaine Salicylate
`,
  ),
  ...define(
    {
      role: 'exfoliant',
      tags: ['exfoliant_aha_bha', 'dose_dependent'],
      note: 'Low in a list it is usually part of the preservative.',
      effect: { ...gentleAcid, weights: { dullness: 1 } },
    },
    `
Gluconolactone
`,
  ),
  ...define(
    { role: 'exfoliant', tags: ['exfoliant_aha_bha', 'dose_dependent'], effect: gentleAcid },
    `
Lactobionic Acid @maybe-animal
Maltobionic Acid
`,
  ),
  ...define(
    {
      role: 'exfoliant',
      effect: {
        weights: { sensitive: -2, dullness: 2, sensitivity: -1 },
        reason: 'An enzyme that loosens dead cells, and can irritate.',
        evidence: 'weak',
      },
    },
    `
Papain | Papaïne
Bromelain
Protease
Subtilisin
`,
  ),
  ...define(
    {
      role: 'abrasive',
      effect: {
        weights: { sensitive: -4, acne: -2, sensitivity: -2, redness: -2, dullness: 1 },
        reason: 'A gritty scrub that smooths the surface but can aggravate sore or spotty skin.',
        evidence: 'weak',
      },
    },
    `
Juglans Regia Shell Powder | Walnut Shell Powder @nut
Prunus Armeniaca Seed Powder | Apricot Seed Powder | Apricot Kernel Powder
Prunus Amygdalus Dulcis Shell Powder | Almond Shell Powder @nut
Prunus Persica Seed Powder | Peach Seed Powder
Argania Spinosa Shell Powder | Argan Shell Powder @nut
Cocos Nucifera Shell Powder | Coconut Shell Powder @coconut
Olea Europaea Seed Powder | Olive Stone Powder
Pumice | Pierre Ponce
`,
  ),
  ...define(
    { role: 'abrasive' },
    `
Bambusa Arundinacea Stem Powder | Bamboo Powder
Coffea Arabica Seed Powder | Coffee Powder
Vitis Vinifera Seed Powder
Vaccinium Macrocarpon Seed Powder
Rubus Idaeus Seed Powder
Luffa Cylindrica Fruit Powder
Actinidia Chinensis Seed
Papaver Somniferum Seed
Hydrated Silica | Silice Hydratée | Sílice Hidratada
Alumina | Aluminum Oxide
Quartz | Quartz Powder
Sand
Diatomaceous Earth | Solum Diatomeae
Volcanic Ash
Polylactic Acid
`,
  ),
];
