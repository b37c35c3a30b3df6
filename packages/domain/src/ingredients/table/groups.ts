import type { Group, Role, Tag } from '../rule.ts';

export interface AvoidWords {
  /** What the app suggests and shows. Typing it works too. */
  name: string;
  /** Other things that people type for it. */
  words: readonly string[];
}

const known = (name: string, words: string): AvoidWords => ({ name, words: words.split(', ') });

export const GROUPS: Record<Group, AvoidWords> = {
  parabens: known('Parabens', 'paraben, parabene, parabenos'),
  sulfates: known('Sulfates', 'sulfate, sulphates, sulphate, sulfatos'),
  silicones: known('Silicones', 'silicone, siloxanes, siloxane, silicon, cones, silikone, siliconas'),
  isothiazolinones: known(
    'Isothiazolinones',
    'isothiazolinone, isothiazolones, mi, mit, mci, cmit, mi/mci, mci/mi, kathon, kathon cg',
  ),
  'formaldehyde releasers': known(
    'Formaldehyde releasers',
    'formaldehyde, formalin, formaldehyde releaser, formaldehyde donors, formaldehyde donor, formaldehyde releasing preservatives',
  ),
  'fragrance allergens': known(
    'Fragrance allergens',
    'fragrance allergen, perfume allergens, perfume allergen, eu allergens, fragrance mix',
  ),
  lanolin: known(
    'Lanolin',
    'lanoline, lanolina, lanolin derivatives, wool, wool wax, wool fat, wool alcohol, wool alcohols, amerchol, amerchol l101',
  ),
  'tree nuts': known('Tree nuts', 'tree nut, treenuts, nuts, nut, nut oils, nut oil, fruits a coque'),
  coconut: known('Coconut', 'coconuts, coco, noix de coco, kokos, coconut derivatives, cocos nucifera'),
  soy: known(
    'Soy',
    'soya, soja, soybean, soybeans, soy bean, soya bean, soya beans, glycine soja, glycine max',
  ),
  wheat: known('Wheat', 'triticum, triticum vulgare'),
  'chemical UV filters': known(
    'Chemical UV filters',
    'chemical uv filter, chemical filters, chemical filter, chemical sunscreens, chemical sunscreen, organic uv filters',
  ),
  retinoids: known('Retinoids', 'retinoid, vitamin a, vitamin a derivatives'),
};

/** Words that stand for everything with a tag. They win over an ingredient of the same name. */
export const TAG_WORDS: Partial<Record<Tag, AvoidWords>> = {
  fragrance: known('Fragrance', 'fragrances, perfume, perfumes, parfum, scent, scents, aroma'),
  essential_oil: known('Essential oils', 'essential oil'),
  drying_alcohol: known('Drying alcohol', 'drying alcohols, alcohol, alcohols'),
  exfoliant_aha_bha: known(
    'Exfoliating acids',
    'exfoliating acid, exfoliants, exfoliant, chemical exfoliants, acids, aha/bha, hydroxy acids',
  ),
  gluten: known('Gluten', 'gluten grains'),
  vitamin_c: known('Vitamin C', 'vit c, vitamin c derivatives'),
  animal_derived: known('Animal ingredients', 'animal, animal derived, animal products'),
  comedogenic: known('Pore-clogging ingredients', 'comedogenic, comedogenic ingredients, pore clogging'),
};

/** Words that people use for more than one thing. They find each of them, and win over any one. */
export const SEVERAL_WORDS: readonly (AvoidWords & { means: readonly string[] })[] = [
  { ...known('Nuts', 'nut, nut oils, nut oil'), means: ['tree nuts', 'peanut'] },
  { ...known('Seafood', 'sea food'), means: ['fish', 'shellfish'] },
  { ...known('Legumes', 'legume, pulses'), means: ['peanut', 'soy', 'lupin', 'pea', 'lentil'] },
  { ...known('BHA', 'bhas'), means: ['salicylic acid', 'butylated hydroxyanisole'] },
];

/** Words that stand for everything with a role. */
export const ROLE_WORDS: Partial<Record<Role, AvoidWords>> = {
  preservative: known('Preservatives', 'preservative'),
  'UV filter': known('UV filters', 'uv filter'),
};
