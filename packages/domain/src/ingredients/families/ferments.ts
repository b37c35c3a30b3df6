import { ruleWithWords } from '../dictionary.ts';
import type { FamilyTraits } from './family.ts';

const FERMENT =
  /^(?:lactobacillus|lactococcus|saccharomyces|bifida|bifidobacterium|bacillus|galactomyces|aspergillus|leuconostoc|pichia|candida|pseudoalteromonas|alteromonas|streptococcus|thermus|monascus|schizosaccharomyces|yeast)((?: [a-z]+){0,12}) ferment(?: (?:extract|filtrate|lysate|oil|lees|powder))*$/;

/** A microbe, what it was fed on, and "ferment". */
export function fermentFamily(name: string): FamilyTraits | null {
  const feed = FERMENT.exec(name)?.[1];
  if (feed === undefined) return null;
  const hidesScent = feed.split(' ').some((word) => ruleWithWords(word)?.tags.includes('fragrance'));
  return hidesScent ? null : { role: 'skin conditioner' };
}
