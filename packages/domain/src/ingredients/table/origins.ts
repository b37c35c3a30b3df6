import type { Group, Tag } from '../rule.ts';

export interface Origins {
  tags: Tag[];
  groups: Group[];
}

const GROUP_PATTERNS: readonly (readonly [Group, RegExp])[] = [
  ['coconut', /(?<!poria )\bcocos\b|coconut|coco(?!a\b|abutter|a?s\b|on|cc)|cocam|coceth|cocimi|\bcopra/],
  ['soy', /(?<!mas)soy|\bsoja|glycine max|\bnatto/],
  ['wheat', /(?<!buck)wheat|triticum|(?<!corn |mays )gluten/],
  [
    'tree nuts',
    /almond|amygdalus|prunus dulcis|\bamandes?\b|mandorl[ae]|almendra|argan(?:ia|ate|\b)|\bshea|butyrospermum|vitellaria|macad[ae]mi|corylus|hazelnut|juglans|walnut|anacardium|cashew|bertholletia|brazil nut|pistacia vera|pistachio|\bcarya|hickory|(?<!horse )chestnut|pecan|castanea|aleurites molucc|kukui|sclerocarya|marula|gevuina|canarium (?:indicum|ovatum)|schinziophyton|mongongo|caryodendron|\bpinus \w+ (?:seed|kernel)/,
  ],
  ['lanolin', /(?<!si)lanol|laneth|lanae|lanosterol|\bwool (?:wax|fat|alcohol)/],
  ['parabens', /paraben|hydroxybenzoate/],
  ['isothiazolinones', /isothiazol/],
  ['silicones', /methicon|siloxan|silicone|silsesquioxane|siloxy/],
  ['retinoids', /retin(?:ol|al|yl|oate|oic|oyl|amid|oxy)|tretinoin/],
  [
    'sulfates',
    /(?:lauryl|eth|coco|cetearyl|cetyl|decyl|myristyl|alkyl|caprylyl)(?:[- ]?\d+)?[- ]sul(?:f|ph)ates?\b/,
  ],
];

const OTHER_GLUTEN_GRAINS = /hordeum|barley|secale|\brye\b|\bmalt\b|\bbeer\b/;

const ANIMAL =
  /beeswax|cera (?:alba|flava)|honey(?!suckle|dew|bush)|\bmel\b|propolis|royal jelly|\bbee\b|(?<!si)lanol|laneth|lanae|(?<!indigo )carmine|cochineal|\b(?:goat|donkey|camel|mare|sheep|hydrolyzed|skim|nonfat) milk|^milk(?! thistle)|\blac\b|whey|casein|yogh?urt|colostrum|(?<!corn |mays |corn\) )\bsilk\b|sericin|fibroin|collagen|elastin|keratin|gelatin|snail|\bwool\b|\b(?:fish|pig|pigskin|calf|bovine|porcine|sheep|equus|roe|salmon|tuna|pisc(?:es|um)|placental?|umbilical|larva)\b|\bhorse (?:fat|oil|amnion|tissue)|tallow|\blard\b|shellac|\bpearl\b|caviar|\begg\b|\b(?:emu|mink|menhaden|alligator|crocodile|badger|bear|donkey|marmot|ostrich|seal|snake|turtle|whale|boar|eel|neatsfoot|cricket|grasshopper|mealworm|liver|roughy) oil|\b(?:deer|antler|oyster(?! mushroom)|ostrea|silkworm|spongilla|shark|salmo|gadus|krill|euphausia|jellyfish|starfish|squid|shrimp|milt|ov(?:i|um)|castoreum|ambergris|connective tissue|sea (?:cucumber|hare|urchin))\b|^coral (?:extract|powder)|(?:us|ces|bifida)[ /]milk(?! thistle)/;
const NOT_ANIMAL = /synthetic|vegan|vegetable|\bplant\b|phyto|\b[sr]h-/;

/**
 * What a lower-case name shows of where an ingredient comes from. Family rules use it so that an
 * unlisted derivative keeps its group, and the table's tests hold every listed name to it.
 */
export function originsOf(name: string): Origins {
  const groups = GROUP_PATTERNS.filter(([, pattern]) => pattern.test(name)).map(([group]) => group);
  const tags: Tag[] = ANIMAL.test(name) && !NOT_ANIMAL.test(name) ? ['animal_derived'] : [];
  if (groups.includes('wheat') || OTHER_GLUTEN_GRAINS.test(name)) tags.push('gluten');
  if (groups.includes('retinoids')) tags.push('retinoid', 'pregnancy_caution');
  return { tags, groups };
}
