import { BANNED_IN_EU, define, type Traits } from './define.ts';

const retinoid = {
  role: 'active',
  tags: ['retinoid', 'pregnancy_caution'],
  groups: ['retinoids'],
} satisfies Traits;
const vitaminC = { role: 'active', tags: ['vitamin_c', 'brightening'] } satisfies Traits;

export const ACTIVES = [
  ...define(
    {
      role: 'active',
      tags: ['barrier', 'brightening'],
      effect: {
        weights: {
          oily: 2,
          combination: 2,
          normal: 1,
          dry: 1,
          sensitive: 1,
          acne: 2,
          aging: 1,
          hyperpigmentation: 3,
          redness: 1,
          'large pores': 2,
          dullness: 2,
          oiliness: 2,
        },
        reason: 'Strengthens the skin’s barrier, evens its tone and can reduce oil.',
        evidence: 'strong',
      },
    },
    `
Niacinamide | Nicotinamide | Vitamin B3 | Vitamine B3 | Vitamina B3 | Niacinamida | Niacinamid | Vitamin PP | Nikotinsäureamid
`,
  ),
  ...define(
    {
      ...retinoid,
      effect: {
        weights: {
          sensitive: -6,
          dry: -2,
          aging: 7,
          acne: 2,
          hyperpigmentation: 2,
          'large pores': 1,
          dullness: 1,
          sensitivity: -4,
          redness: -3,
          dryness: -2,
        },
        reason: 'Softens lines and evens the skin over months, but often dries and irritates at first.',
        evidence: 'strong',
      },
    },
    `
Retinol
Retinal | Retinaldehyde
`,
  ),
  ...define(
    {
      ...retinoid,
      note: 'A medicine: follow its leaflet or your clinician’s advice.',
      effect: {
        weights: {
          sensitive: -9,
          dry: -4,
          oily: 2,
          aging: 10,
          acne: 12,
          hyperpigmentation: 4,
          'large pores': 4,
          sensitivity: -6,
          redness: -5,
          dryness: -4,
        },
        reason: 'A medical retinoid that treats acne and sun damage, and often dries and irritates.',
        evidence: 'strong',
      },
    },
    `
Adapalene
Tazarotene
Trifarotene
Retinoic Acid | Tretinoin | Isotretinoin
`,
  ),
  ...define(
    {
      ...retinoid,
      effect: {
        weights: { sensitive: -2, aging: 4, acne: 1, hyperpigmentation: 1, sensitivity: -2 },
        reason: 'A gentler relative of retinol, with fewer studies behind it.',
        evidence: 'weak',
      },
    },
    `
Hydroxypinacolone Retinoate | Granactive Retinoid
Retinyl Retinoate
Retinyl Propionate
Sodium Retinoyl Hyaluronate
Tocopheryl Retinoate
`,
  ),
  ...define(
    {
      ...retinoid,
      tags: [...retinoid.tags, 'trace_ester'],
      effect: {
        weights: { aging: 1 },
        reason: 'A weak form of vitamin A, usually present in traces.',
        evidence: 'weak',
      },
    },
    `
Retinyl Palmitate | Vitamin A Palmitate | Retinol Palmitate | Palmitate de Rétinyle
Retinyl Acetate | Vitamin A Acetate
Retinyl Linoleate
Vitamin A | Vitamine A | Vitamina A
`,
  ),
  ...define(
    {
      ...vitaminC,
      effect: {
        weights: { sensitive: -1, aging: 2, hyperpigmentation: 3, dullness: 4 },
        reason: 'Vitamin C can fade dark marks and limit sun damage, though strong serums may sting.',
        evidence: 'some',
      },
    },
    `
Ascorbic Acid | L-Ascorbic Acid | Vitamine C | Vitamina C | Acide Ascorbique | Ascorbinsäure | Ácido Ascórbico | Vitamin C
`,
  ),
  ...define(
    {
      ...vitaminC,
      effect: {
        weights: { aging: 1, hyperpigmentation: 2, dullness: 2 },
        reason: 'A stable form of vitamin C that may brighten and even the skin.',
        evidence: 'some',
      },
    },
    `
3-O-Ethyl Ascorbic Acid | Ethyl Ascorbic Acid | Ethylascorbic Acid
Ascorbyl Glucoside
Magnesium Ascorbyl Phosphate
Tetrahexyldecyl Ascorbate | THD Ascorbate
Ascorbyl Tetraisopalmitate
Aminopropyl Ascorbyl Phosphate
3-Glyceryl Ascorbate
Trisodium Ascorbyl Palmitate Phosphate
`,
  ),
  ...define(
    {
      ...vitaminC,
      effect: {
        weights: { acne: 1, aging: 1, hyperpigmentation: 2, dullness: 2 },
        reason: 'A stable form of vitamin C that may brighten the skin and help with spots.',
        evidence: 'some',
      },
    },
    `
Sodium Ascorbyl Phosphate
`,
  ),
  ...define(
    {
      role: 'antioxidant',
      tags: ['vitamin_c', 'trace_ester'],
      note: 'A form of vitamin C that is usually there to keep the formula fresh.',
    },
    `
Ascorbyl Palmitate | Palmitate d'Ascorbyle
Ascorbyl Dipalmitate
Ascorbyl Methylsilanol Pectinate
Sodium Ascorbate
Calcium Ascorbate
`,
  ),
  ...define(
    {
      role: 'active',
      tags: ['brightening'],
      effect: {
        weights: { hyperpigmentation: 5, dullness: 1 },
        reason: 'Slows the making of pigment, which fades dark marks over weeks.',
        evidence: 'some',
      },
    },
    `
Tranexamic Acid | Acide Tranexamique
Alpha-Arbutin
Arbutin
Kojic Acid | Acide Kojique | Ácido Kójico @allergen
Isobutylamido Thiazolyl Resorcinol | Thiamidol
4-Butylresorcinol
Hexylresorcinol
Phenylethyl Resorcinol
2-Mercaptonicotinoyl Glycine | Melasyl
Cysteamine HCl | Cysteamine
`,
  ),
  ...define(
    {
      role: 'active',
      tags: ['brightening'],
      effect: {
        weights: { hyperpigmentation: 2, dullness: 1 },
        reason: 'May help to even the skin’s tone.',
        evidence: 'weak',
      },
    },
    `
Acetyl Glucosamine | N-Acetyl Glucosamine @maybe-animal
Undecylenoyl Phenylalanine
Kojic Dipalmitate | Kojic Acid Dipalmitate
Glabridin
Glutathione
Ellagic Acid
Diglucosyl Gallic Acid
Octadecenedioic Acid
Potassium Methoxysalicylate
Cetyl Tranexamate Mesylate
Tetrahydrodiferuloylmethane | Tetrahydrocurcumin
Morus Alba Root Extract | Morus Alba Bark Extract | Morus Alba Leaf Extract | Morus Alba Fruit Extract | Mulberry Extract
Arctostaphylos Uva Ursi Leaf Extract | Arctostaphylos Uva-Ursi Leaf Extract | Bearberry Extract
`,
  ),
  ...define(
    {
      role: 'active',
      tags: ['brightening', 'pregnancy_caution', 'banned_in_eu'],
      note: 'Not allowed in skincare cosmetics in the EU, where it is a prescription medicine.',
      effect: {
        weights: { hyperpigmentation: 9, sensitive: -5, sensitivity: -3, redness: -2 },
        reason: 'Fades dark patches well, but can irritate and is meant for short courses.',
        evidence: 'strong',
      },
    },
    `
Hydroquinone | Hydrochinon | Hidroquinona
`,
  ),
  ...define(
    {
      role: 'active',
      tags: ['brightening'],
      effect: {
        weights: {
          oily: 2,
          combination: 2,
          sensitive: -2,
          acne: 6,
          redness: 5,
          hyperpigmentation: 5,
          sensitivity: -1,
        },
        reason: 'Treats spots, redness and the marks that they leave, and may tingle at first.',
        evidence: 'strong',
      },
    },
    `
Azelaic Acid | Acide Azélaïque | Azelainsäure | Ácido Azelaico
`,
  ),
  ...define(
    {
      role: 'active',
      tags: ['brightening'],
      effect: {
        weights: { acne: 2, redness: 2, hyperpigmentation: 2, oiliness: 1 },
        reason: 'A milder relative of azelaic acid that may lessen redness and marks.',
        evidence: 'weak',
      },
    },
    `
Potassium Azeloyl Diglycinate
`,
  ),
  ...define(
    {
      role: 'active',
      tags: ['known_allergen'],
      note: 'It bleaches towels and clothes.',
      effect: {
        weights: { oily: 3, acne: 12, dry: -6, sensitive: -8, dryness: -4, sensitivity: -5, redness: -3 },
        reason: 'Kills the bacteria behind acne, but dries and often irritates.',
        evidence: 'strong',
      },
    },
    `
Benzoyl Peroxide | Peroxyde de Benzoyle | Benzoylperoxid | Peróxido de Benzoílo
`,
  ),
  ...define(
    {
      role: 'active',
      effect: {
        weights: { oily: 2, acne: 5, oiliness: 2, dry: -3, dryness: -2 },
        reason: 'Dries out spots and absorbs oil.',
        evidence: 'some',
      },
    },
    `
Sulfur | Sulphur | Colloidal Sulfur | Soufre | Schwefel | Azufre
`,
  ),
  ...define(
    {
      role: 'active',
      effect: {
        weights: { oily: 2, combination: 1, acne: 2, oiliness: 2, 'large pores': 1 },
        reason: 'Zinc may reduce oil and calm spots.',
        evidence: 'some',
      },
    },
    `
Zinc PCA
`,
  ),
  ...define(
    {
      role: 'active',
      effect: {
        weights: { oily: 1, acne: 1, oiliness: 1 },
        reason: 'May help with oil and spots.',
        evidence: 'weak',
      },
    },
    `
Zinc Gluconate | Gluconate de Zinc
Zinc Sulfate | Sulfate de Zinc
Capryloyl Glycine
Sarcosine
Succinic Acid
10-Hydroxydecanoic Acid
Carnitine | L-Carnitine | Carnitine HCl
Salix Alba Bark Extract | Salix Nigra Bark Extract | Salix Alba Bark Water | Willow Bark Extract
`,
  ),
  ...define(
    {
      role: 'active',
      effect: {
        weights: { aging: 3, hyperpigmentation: 1 },
        reason: 'Softened lines and marks in small studies, with less irritation than retinol.',
        evidence: 'some',
      },
    },
    `
Bakuchiol
`,
  ),
  ...define(
    {
      role: 'active',
      effect: { weights: { aging: 2 }, reason: 'Softened fine lines in small studies.', evidence: 'some' },
    },
    `
Adenosine | Adenosin
Hydroxypropyl Tetrahydropyrantriol | Pro-Xylane
`,
  ),
  ...define(
    { role: 'active', note: 'Gives a fake tan, which does not protect from the sun.' },
    `
Dihydroxyacetone
Erythrulose
`,
  ),
  ...define(
    {
      role: 'active',
      effect: {
        weights: { sensitive: -4, sensitivity: -3, redness: -5 },
        reason: 'Warms and flushes the skin on purpose.',
        evidence: 'strong',
      },
    },
    `
Methyl Nicotinate
Benzyl Nicotinate
Vanillyl Butyl Ether
Capsaicin
Capsicum Annuum Fruit Extract | Capsicum Frutescens Fruit Extract | Capsicum Frutescens Resin | Chilli Extract
`,
  ),
  ...define(
    { role: 'active', note: 'A medicine: follow its leaflet or your clinician’s advice.' },
    `
Hydrocortisone | Hydrocortisone Acetate
Clindamycin | Clindamycin Phosphate
Ketoconazole
Minoxidil
Lidocaine | Lidocaine HCl @allergen
Benzocaine @allergen
Pramoxine HCl | Pramoxine Hydrochloride
`,
  ),
  ...define(
    { role: 'active', tags: ['known_allergen', 'banned_in_eu'], note: BANNED_IN_EU },
    `
Phytonadione | Vitamin K1
`,
  ),
  ...define(
    { role: 'skin conditioner' },
    `
Caffeine | Caféine | Coffein | Koffein | Cafeína
Biotin | Vitamin B7 | Vitamin H | Biotine | Biotina
Niacin | Nicotinic Acid
Pyridoxine HCl | Pyridoxine | Pyridoxine Hydrochloride | Vitamin B6
Thiamine HCl | Thiamine | Vitamin B1
Riboflavin | Vitamin B2 | Lactoflavin
Folic Acid | Vitamin B9
Cyanocobalamin | Vitamin B12
Calcium Pantothenate
Pantothenic Acid
Pantethine
Cholecalciferol | Vitamin D3 | Vitamin D @maybe-animal
Ergocalciferol | Vitamin D2
Teprenone
Palmatine
Aminobutyric Acid
3-Aminopropane Sulfonic Acid
Ketoglutaric Acid
Glucuronic Acid
Fulvic Acid
Sodium Pyruvate
Disodium Acetyl Glucosamine Phosphate
Methylglucoside Phosphate
Copper Lysinate/Prolinate
Calcium Pantetheine Sulfonate
Calcium Hydroxymethionine
Glutamylamidoethyl Imidazole
Palmitoyl Isoleucine
Hydroxyectoin
Human Fibroblast Conditioned Media @animal
Human Stem Cell Conditioned Media @animal
Phytonadione Epoxide
Menadione
Creatine
Creatinine
1-Methylhydantoin-2-Imide
Dimethyl MEA | DMAE
Dimethyl Sulfone | MSM
Adenosine Phosphate
Adenosine Triphosphate | Disodium Adenosine Triphosphate
Nicotinamide Adenine Dinucleotide
Sodium DNA | PDRN @maybe-animal
Hydrolyzed DNA @maybe-animal
Hydrolyzed RNA | Sodium RNA | RNA
Copper Gluconate
Magnesium Aspartate
Magnesium Gluconate
Manganese Gluconate
Calcium Gluconate
Copper Sulfate
Dipalmitoyl Hydroxyproline
Palmitoyl Glycine
Undecylenoyl Glycine
Darutoside
Esculin
Diacetyl Boldine
Safflower Glucoside
Sodium Methylesculetin Acetate
Dihydroxypropyl Arginine HCl
Oleoyl Tyrosine
10-Hydroxydecenoic Acid
Tetradecyl Aminobutyroylvalylaminobutyric Urea Trifluoroacetate | Syn-Hycan
Methylthiopropylamido Acetyl Methionine
Ursolic Acid
Oleanolic Acid
Chrysin
N-Hydroxysuccinimide
Hesperidin Methyl Chalcone
Glucosyl Hesperidin
Sodium Dextran Sulfate
Methylsilanol Mannuronate
Methylsilanol Hydroxyproline Aspartate
Methylsilanol Carboxymethyl Theophylline Alginate | Theophyllisilane
Silanetriol
Sodium Mannose Phosphate
Sodium Tetrahydrojasmonate
Acetyl Tyrosine
Melanin
Phytol
Perfluorodecalin
Cannabidiol | CBD
Hydroxyethylpiperazine Ethane Sulfonic Acid | HEPES
`,
  ),
];
