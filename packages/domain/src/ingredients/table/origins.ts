import type { Group, Tag } from '../rule.ts';

export interface Origins {
  tags: Tag[];
  groups: Group[];
}

const GROUP_PATTERNS: readonly (readonly [Group, RegExp])[] = [
  [
    'coconut',
    /(?<!poria )\bcocos\b|coconut|coco(?!a\b|abutter|a?s\b|on|cc)|cocam|coceth|cocimi|\bcopra|kokos/,
  ],
  ['soy', /(?<!mas)soy|\bsoja|glycine max|\bnatto/],
  [
    'wheat',
    /(?<!buck ?)wheat|triticum|\bquaternium[- ]86\b|silicone quaternium[- ]7\b|\bweizen|\bde (?:ble|trigo)\b|(?<!corn |mays )gluten/,
  ],
  [
    'tree nuts',
    /almond|amygdal[ui]|prunus dulcis|\bamandes?\b|mandelol|amendoa|mandorl[ae]|almendra|argan(?:ia|ate|amph|amid|\b)|\bshea|butyrosper|\bkarite|vitellaria|macad[ae]mi|corylus|hazelnut|juglans|walnut|anacardium|cashew|bertholletia|brazil nut|pistacia vera|pistachio|\bcarya|hickory|(?<!horse )chestnut|pecan|castanea|aleurites molucc|kukui|sclerocarya|marula|gevuina|canarium (?:indicum|ovatum)|schinziophyton|mongongo|caryodendron|\bpinus \w+ (?:seed|kernel)/,
  ],
  ['lanolin', /(?<!si)lanol|laneth|lanae|lanosterol|\bquaternium[- ](?:60|92)\b|\bwool (?:wax|fat|alcohol)/],
  ['parabens', /paraben|hydroxybenzoate/],
  ['isothiazolinones', /isoth?iazol|chloroisoth?ia/],
  [
    'formaldehyde releasers',
    /\bdmdm|azolidinyl|bronopol|\d[- ]nitro[- ]?(?:propan|1[, ]3[- ]diox)|hydroxymethylglycin/,
  ],
  [
    'chemical UV filters',
    /[lx][- ]?methoxycinnamate|^methoxycinnamate|dibenzoylmethane|benzophenone|octocrylen|triazone\b/,
  ],
  ['silicones', /methicon|siloxan|silicone|silsesquioxane|siloxy/],
  ['retinoids', /retin(?:ol|al|yl|oate|oic|oyl|amid|oxy)|tretinoin/],
  [
    'sulfates',
    /(?:lauryl|eth|coco|cetearyl|cetyl|decyl|myristyl|alkyl|caprylyl)(?:[- ]?\d+)?[- ]sul(?:f|ph)ates?\b/,
  ],
];

const OTHER_GLUTEN_GRAINS = /hordeum|barley|secale|\brye\b|\bmalt\b|\bbeer\b/;

const ANIMAL =
  /beeswax|cera (?:alba|flava)|honey(?!suckle|dew|bush)|\bmel\b|propolis|royal jelly|\bbee\b|(?<!si)lanol|laneth|lanae|(?<!indigo )carmine|cochineal|\b(?:goat|donkey|camel|mare|sheep|hydrolyzed|skim|nonfat) milk|^milk(?! thistle)|\blac\b|whey|casein|yogh?urt|colostrum|(?<!corn |mays |corn\) )\bsilk\b|sericin|fibroin|collagen|elastin|keratin|gelatin|snail|\bwool\b|\b(?:fish|pig|pigskin|calf|bovine|porcine|sheep|equus|roe|salmon|(?<!opuntia )tuna|pisc(?:es|um)|placental?|umbilical|larva)\b|\bhorse (?:fat|oil|amnion|tissue)|tallow|\blard\b|shellac|\bpearl\b|caviar|\begg\b|\b(?:emu|mink|menhaden|alligator|crocodile|badger|bear|donkey|marmot|ostrich|seal|snake|turtle|whale|boar|eel|neatsfoot|cricket|grasshopper|mealworm|liver|roughy) oil|\b(?:deer|antler|oyster(?! mushroom)|ostrea|silkworm|spongilla|shark|salmo|gadus|krill|euphausia|jellyfish|starfish|squid|shrimp|milt|ov(?:i|um)|castoreum|ambergris|connective tissue|sea (?:cucumber|hare|urchin))\b|\b(?:abalone|chicken|cow|rabbit|carp|bream|brevoortia|hoplostethus|ericerus|amniotic|aorta|spleen|spinal|omental|cartilage|hemoglobin|cheese|goat butter|(?:dry|ass|buffalo) milk|milk glycerides|lactis proteinum|cire d abeilles?)\b|\bquaternium[- ](?:60|92)\b|lactalbumin|milkamid|buttermilk|oleostearine|^(?:sponge|sus)(?: extract)?$|^coral (?:extract|powder)|(?:us|ces|bifida)[ /]milk(?! thistle)/;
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
