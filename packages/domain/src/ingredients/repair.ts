import { dictionary, knownNames } from './dictionary.ts';
import { isHead, isModifier } from './families/chemical-words.ts';
import { isPlantWord } from './families/plant-names.ts';
import { lazy } from './lazy.ts';
import { joinWords } from './normalise-name.ts';
import type { IngredientRule } from './rule.ts';
import { indexSpellings, type NearSpelling, nearSpellings } from './spelling.ts';

const knownWords = lazy(() => {
  const words = new Set<string>();
  for (const name of knownNames()) for (const word of name.words.split(' ')) words.add(word);
  return words;
});
const wordIndex = lazy(() => indexSpellings(knownWords()));
const nameIndex = lazy(() => indexSpellings(dictionary().keys()));

/** Shorter words are often pieces of a word that a line break or a camera cut up. */
const SHORTEST_WORD = 4;

const isRealWord = (word: string) =>
  knownWords().has(word) || isPlantWord(word) || isModifier(word) || isHead(word);

function editsAllowed({ length }: string): number {
  if (length < 6) return 0;
  if (length < 11) return 1;
  return length < 22 ? 2 : 3;
}

/** The nearest spelling, provided that nothing else is as near. */
function clearlyNearest<T>(near: readonly NearSpelling[], meaningOf: (spelling: string) => T): T | null {
  const [best] = near;
  if (!best) return null;
  const meaning = meaningOf(best.spelling);
  const tied = near.some(({ spelling, edits }) => edits === best.edits && meaningOf(spelling) !== meaning);
  return tied ? null : meaning;
}

/** A digit among letters is a misread letter, as in `a1cohol`; any other is part of the name. */
const numbersIn = (name: string) => name.replace(/[015](?=[a-z]{2})|(?<=[a-z]{3})[01]\b|\D/g, '');

/**
 * The listed ingredient that normalised words are a misprint of. Only words that do not exist are changed,
 * and never a number, so one real ingredient does not turn into another.
 */
export function repairName(words: string): IngredientRule | null {
  const typed = joinWords(words);
  const mostEdits = editsAllowed(typed);
  if (mostEdits === 0) return null;
  const all = words.split(' ');
  const real = all.filter(isRealWord);
  if (real.length === all.length) return null;
  const kept = real.filter((word) => word.length >= SHORTEST_WORD);
  const numbers = numbersIn(words);
  const near = nearSpellings(typed, nameIndex(), mostEdits).filter(
    ({ spelling }) =>
      spelling.replace(/\D/g, '') === numbers && kept.every((word) => spelling.includes(word)),
  );
  return clearlyNearest(near, (spelling) => dictionary().get(spelling) ?? null);
}

/** Puts back the space in `LimoneneLinalool`, where a word that does not exist is two that do. */
export const respace = (text: string): string =>
  text.replace(/[a-z]{9,60}/gi, (printed) => {
    const word = printed.toLowerCase();
    if (isRealWord(word)) return printed;
    for (let cut = SHORTEST_WORD; cut <= word.length - SHORTEST_WORD; cut++) {
      const [first, second] = [word.slice(0, cut), word.slice(cut)];
      if (!knownWords().has(first) || !knownWords().has(second) || isModifier(first)) continue;
      if (dictionary().has(first) || dictionary().has(second))
        return `${printed.slice(0, cut)} ${printed.slice(cut)}`;
    }
    return printed;
  });

/** The words with each misprinted one put right, for a name that only a family rule knows; null if none is. */
export function repairWords(words: string): string | null {
  const all = words.split(' ');
  const wrong = all.filter((word) => !/\d/.test(word) && !isRealWord(word));
  const [word] = wrong;
  if (!word || wrong.length > 1 || all.length < 2 || word.length < 6) return null;
  const right = clearlyNearest(nearSpellings(word, wordIndex(), 1), (spelling) => spelling);
  return right && all.map((each) => (each === word ? right : each)).join(' ');
}
