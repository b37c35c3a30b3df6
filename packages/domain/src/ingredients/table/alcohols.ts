import { define, type Effect, type Traits } from './define.ts';

const drying: Effect = {
  weights: { dry: -9, sensitive: -7, normal: -3, combination: -2, dryness: -6, sensitivity: -5, redness: -3 },
  reason: 'Evaporates fast, and in quantity it can dry and sting the skin.',
  evidence: 'some',
};

const ethanol = { role: 'solvent', tags: ['drying_alcohol'], effect: drying } satisfies Traits;

const numbered = [
  '1',
  '3-A',
  '3-B',
  '3-C',
  '23-A',
  '23-H',
  '27-B',
  '30',
  '31-A',
  '36',
  '37',
  '38-B',
  '38-C',
  '38-D',
  '38-F',
  '39',
  '39-A',
  '39-B',
  '39-C',
  '39-D',
  '40',
  '40-A',
  '40-B',
  '40-C',
  '46',
]
  .map((formula) => `SD Alcohol ${formula}`)
  .join(' | ');

const FATTY = 'A waxy fatty alcohol, which softens the skin and does not dry it.';

export const ALCOHOLS = [
  ...define(
    {
      role: 'solvent',
      tags: ['drying_alcohol'],
      effect: {
        weights: {
          dry: -4,
          sensitive: -4,
          normal: -1,
          combination: -1,
          dryness: -3,
          sensitivity: -2,
          redness: -1,
        },
        reason: 'Dries the skin in quantity, though skincare mostly holds only a little.',
        evidence: 'some',
      },
    },
    `
Isopropyl Alcohol | Isopropanol | 2-Propanol | Propan-2-ol | Rubbing Alcohol | Alcool Isopropylique
Propyl Alcohol | Propanol | 1-Propanol
Methyl Alcohol | Methanol
`,
  ),
  ...define(
    { ...ethanol, like: 'alcohol' },
    `
Alcohol Denat. | Denatured Alcohol | Alcohol Denatured | Denat. Alcohol | Specially Denatured Alcohol | SD Alcohol | ${numbered} | Alcool Dénaturé | Alcool Denat. | Alkohol Denat. | Alcohol Desnaturalizado | Ethanol Denat. | Denaturierter Alkohol | 변성알코올
`,
  ),
  ...define(
    ethanol,
    `
Alcohol | Ethanol | Ethyl Alcohol | Grain Alcohol | Alcool | Alcool Éthylique | Alkohol | Etanol | Alcohol Etílico | Bioethanol | Weingeist | Cane Alcohol | Sugar Cane Alcohol | Corn Alcohol | Grape Alcohol | Alcol | Спирт Этиловый | Этиловый Спирт | エタノール | 乙醇 | 에탄올
`,
  ),
  ...define(
    { role: 'emollient', note: FATTY },
    `
Cetearyl Alcohol | Cetostearyl Alcohol | Cetylstearyl Alcohol | Alcool Cétéarylique | Alcool Cétostéarylique | Alcohol Cetearílico | Alcohol Cetoestearílico @maybe-animal
Cetyl Alcohol | Cetanol | Alcool Cétylique | Cetylalkohol | Alcohol Cetílico @maybe-animal
Stearyl Alcohol | Alcool Stéarylique | Alcohol Estearílico @maybe-animal
Behenyl Alcohol
Arachidyl Alcohol
Myristyl Alcohol
Lauryl Alcohol
Decyl Alcohol
Oleyl Alcohol @maybe-animal
Isostearyl Alcohol
Isocetyl Alcohol
Batyl Alcohol
Brassica Alcohol
Coconut Alcohol @coconut
Jojoba Alcohol
Palm Alcohol
Hydrogenated Rapeseed Alcohol
C12-16 Alcohols
C14-22 Alcohols
C20-22 Alcohols
C20-40 Alcohols
C30-50 Alcohols
Octyldodecanol
Hexyldecanol
Butyloctanol
Decyltetradecanol
`,
  ),
];
