import { printedName } from './label/printed-name.ts';
import { normaliseName } from './normalise-name.ts';

const BEFORE =
  /^(?:(?:no|all|any|avoid|without|free (?:from|of)|anything(?: with| containing| from)?|allerg(?:ic|y) to|synthetic|artificial|added|oxidi[sz]ed|hydroperoxides? of) )+/;
const AFTER =
  /(?: (?:free|allergy|derived|based|derivatives?|ingredients|products|family|hydroperoxides?|i|ii|gel))+$/;

/** The normalised name inside what people type around it: `no parabens`, `peanut allergy`, `Retinol 1%`. */
export const bareWords = (text: string): string =>
  normaliseName(printedName(text).name)
    .replace(BEFORE, '')
    .replace(AFTER, '')
    .replace(/^(?:vit )?(b\d{1,2})$|^vit ([a-k])$/, 'vitamin $1$2')
    .replace(/ essential(?= oil$)/, '')
    .replace(/ dye(?= \d)/, '');

/** The words in the other number, and without the `nuts` of `macadamia nuts`. */
export const otherForms = (words: string): string[] => [
  words.endsWith('s') ? words.slice(0, -1) : `${words}s`,
  words.replace(/ies$/, 'y').replace(/oes$/, 'o'),
  words.replace(/ (?:nuts?|seeds?)$/, ''),
];
