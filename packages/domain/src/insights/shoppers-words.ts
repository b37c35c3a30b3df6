import type { Group, IngredientRule, Tag } from '../ingredients/rule.ts';

/** Tried in order on a rule's key. */
const BY_KEY: readonly [RegExp, string][] = [
  [/^ceramide/, 'ceramides'],
  [/hyaluron/, 'hyaluronic acid'],
  [/peptide/, 'peptides'],
  [/^tocopher(ol|yl acetate)$/, 'vitamin E'],
  [/^ubiquinone$/, 'coenzyme Q10'],
  [/^butyrospermum/, 'shea butter'],
  [/^theobroma cacao.* butter/, 'cocoa butter'],
  [/^mangifera.* butter/, 'mango butter'],
  [/^cocos nucifera oil|^hydrogenated coconut oil/, 'coconut oil'],
  [/^helianthus.* oil$/, 'sunflower oil'],
  [/^simmondsia.* oil$/, 'jojoba oil'],
  [/^argania.* oil$/, 'argan oil'],
  [/^persea.* oil$/, 'avocado oil'],
  [/^prunus amygdalus.* oil$/, 'almond oil'],
  [/^prunus armeniaca.* oil$/, 'apricot oil'],
  [/^aloe /, 'aloe'],
  [/^avena |oatmeal/, 'oat'],
  [/^centella|^madecass|^asiatic/, 'centella'],
  [/glycyrrh/, 'liquorice'],
  [/^camellia sinensis leaf|^epigallocatechin/, 'green tea'],
  [/^chamomilla.* extract/, 'chamomile'],
  [/^calendula.* extract/, 'calendula'],
  [/^melaleuca alternifolia.* oil$/, 'tea tree oil'],
  [/^mentha .* extract$/, 'mint'],
  [/^salix .*bark/, 'willow bark'],
  [/^olea .* oil$/, 'olive oil'],
  [/^hamamelis/, 'witch hazel'],
  [/^(kaolin|bentonite|montmorillonite|illite)$| clay$/, 'clay'],
  [/^zinc (pca|gluconate|sulfate)$/, 'zinc'],
  [/^cera alba$/, 'beeswax'],
  [/^mel$/, 'honey'],
  [/^paraffinum liquidum$/, 'mineral oil'],
  [/^petrolatum$/, 'petroleum jelly'],
];

const BY_TAG: readonly [Tag, string][] = [
  ['drying_alcohol', 'drying alcohol'],
  ['fragrance', 'fragrance'],
  ['essential_oil', 'fragrance'],
  ['vitamin_c', 'vitamin C'],
  ['comedogenic', 'pore-clogging oils'],
];

const BY_GROUP: readonly [Group, string][] = [
  ['retinoids', 'retinoids'],
  ['sulfates', 'sulfates'],
  ['lanolin', 'lanolin'],
  ['isothiazolinones', 'isothiazolinones'],
  ['formaldehyde releasers', 'formaldehyde releasers'],
];

/** A name as it reads inside a sentence. Initials such as the PCA of "zinc PCA" keep their capitals. */
export const midSentence = (name: string) =>
  name.replace(/\b\p{Lu}(?=\p{Ll}{2})/gu, (first) => first.toLowerCase());

/** What a shopper calls one ingredient. */
export const plainName = ({ key, name }: IngredientRule) =>
  BY_KEY.find(([pattern]) => pattern.test(key))?.[1] ?? midSentence(name);

/** What a shopper calls it and its kin, which then count as one thing. */
export function shoppersWord(rule: IngredientRule): string {
  const { key, role, tags, groups, weights } = rule;
  if (role === 'abrasive') return 'scrub grains';
  if (role === 'UV filter' && key !== 'zinc oxide' && !tags.includes('known_allergen')) return 'UV filters';
  if (role === 'cleanser' && (weights.sensitive ?? 0) > 0) return 'mild cleansing agents';
  return (
    BY_TAG.find(([tag]) => tags.includes(tag))?.[1] ??
    BY_GROUP.find(([group]) => groups.includes(group))?.[1] ??
    plainName(rule)
  );
}

const EVERYDAY = new Set([...BY_KEY, ...BY_TAG, ...BY_GROUP].map(([, word]) => word));

/** Whether a shopper would know the word: "urea" and "salicylic acid", but not "isononyl isononanoate". */
export const isEveryday = (word: string) =>
  EVERYDAY.has(word) || /^[a-z]{1,12}( acid| oxide)?$|^benzoyl peroxide$|s$/.test(word);
