import { ruleWithWords } from '../dictionary.ts';
import type { Role } from '../rule.ts';
import { isHead, isHeavy, isModifier, isNumber } from './chemical-words.ts';
import type { FamilyTraits } from './family.ts';
import { isPlantWord, plantProducts } from './plant-names.ts';
import { knownPlantFamily, unknownPlantFamily } from './plants.ts';

const COLOUR =
  /^(?:ci ?[1-7]\d{4}(?: \d)?|(?:(?:ext )?(?:f ?)?d (?:and )?c |acid |basic |direct |disperse |solvent |pigment |hc )?(?:red|yellow|blue|green|orange|violet|black|brown) (?:no? )?\d{1,3})(?: (?:al|aluminum|aluminium|calcium|barium))?(?: lake)?$/;
const PEPTIDE = /^(?:(?:di|tri|tetra|penta|hexa|hepta|octa|nona|deca|dodeca|oligo|poly)peptide|sh|rh|sr)$/;
const SCENTED_ESTER =
  /^[\d ]*[a-z]+yl (?:acetate|formate|propionate|(?:iso)?butyrate)$|^[a-z]+ [a-z]+lactone$/;
/** `Apricot Kernel Oil PEG-6 Esters`: an oil, and what was done to it. */
const OIL_ESTERS =
  /^(?:hydrogenated )?(.+ (?:oil|butter|wax)) (?:(?:peg|ppg|polyglyceryl|glycereth) \d+|[a-z]+yl) esters$/;
const POLYMER = /^(?:co|cross)?polymers?$/;
/** Names that are whole with a number after them. */
const SERIES =
  /^(?:peg|ppg|polysorbate|(?:poly)?quaternium|polysilicone|poly[a-z]+|nylon|poloxamer|poloxamine|meroxapol|[a-z]+(?:eth|oxynol)|[a-z]+peptide|(?:cross|co)polymer)$/;
const SERIES_NAMES =
  /^(?:polysorbate|(?:poly)?quaternium|polysilicone|polyester|nylon|poloxamer|poloxamine)$/;

/** The first pattern that a well-formed name fits gives its role. */
const ROLES: readonly (readonly [RegExp, Role])[] = [
  [/peptide/, 'skin conditioner'],
  [/polymer|^poly(?:acrylate|urethane|ester|amide)|^nylon/, 'film former'],
  [/quaternium|monium|dimethylamine/, 'hair conditioner'],
  [/icon|silox|silsesqui/, 'emollient'],
  [/^hydroly[sz]ed|protein|amino acids/, 'skin conditioner'],
  [
    /(?:laur|coc|myr|capr|eth |olefin).*(?:sulf|taurate|isethion|sarcosin|glutamate|glycinate|betaine|sultaine|glucoside)|ampho/,
    'cleanser',
  ],
  [/^(?:peg|ppg|polyglyceryl|polysorbate|poloxam|sorbitan|sucrose)|eth \d/, 'emulsifier'],
  [/^(?:[a-z]*(?:sod|potass|calc|magnes|ammon)ium|zinc|alumin|copper|tea|mea)/, 'formula aid'],
  [/yl .*(?:ate|alcohol|ether)$|glycerides?$|(?:oil|butter|wax|esters)$/, 'emollient'],
];

/** Listed ingredients that other names are built on. Any other, after a modifier, has lost its comma. */
const takesModifiers = (word: string) =>
  /icon|lanolin|wax|collagen|keratin|silk|elastin|lecithin|betaine|glycol|ite$|ose$|chitosan|urea|pca|edta|amine$/.test(
    word,
  );

const isSource = (word: string) => plantProducts().has(word) || isPlantWord(word);

/**
 * Whether words make exactly one chemical name: modifiers, then heads. A modifier after a head starts
 * a second name, as in `sodium benzoate potassium sorbate`, unless the name is a polymer's list of parts.
 */
function isOneName(words: readonly string[]): boolean {
  const isPolymer = POLYMER.test(words.findLast((word) => !isNumber(word)) ?? '');
  let ended = false;
  let whole = false;
  for (const [at, word] of words.entries()) {
    if (isNumber(word)) {
      whole = SERIES.test(words[at - 1] ?? '') || (whole && isNumber(words[at - 1] ?? ''));
    } else if (POLYMER.test(word) || isHead(word)) {
      if (!isPolymer && (ended || !takesModifiers(word)) && ruleWithWords(word)) return false;
      // `ethylene` and `glycol` can also lead on, and a silicone often carries a chain.
      ended ||= !isModifier(word) && !word.includes('icone');
      whole = true;
    } else if (
      isModifier(word) ||
      PEPTIDE.test(word) ||
      SERIES_NAMES.test(word) ||
      (at > 0 && isSource(word))
    ) {
      const addsChain =
        /^p[ep]g$/.test(word) && ruleWithWords(words.slice(0, at).join(' '))?.role !== 'cleanser';
      if (ended && !isPolymer && !addsChain) return false;
      whole = false;
    } else return false;
  }
  return whole;
}

/** Colours, peptides, polymers, and the salts and esters of fats. */
export function chemicalFamily(name: string): FamilyTraits | null {
  if (COLOUR.test(name)) return { role: 'colour' };
  const oil = OIL_ESTERS.exec(name)?.[1];
  if (oil && (ruleWithWords(oil) ?? knownPlantFamily(oil) ?? unknownPlantFamily(oil)))
    return { role: 'emollient' };
  const words = name.split(' ');
  if (words.length < 2 || (words.length === 2 && isNumber(words[0] ?? '')) || !isOneName(words)) return null;
  // Small esters are mostly scents and solvents, which the table has to judge one by one.
  const heavy = words.some((word) => isHeavy(word) || POLYMER.test(word) || SERIES.test(word));
  if (!heavy || SCENTED_ESTER.test(name)) return null;
  return { role: ROLES.find(([pattern]) => pattern.test(name))?.[1] ?? 'formula aid' };
}
