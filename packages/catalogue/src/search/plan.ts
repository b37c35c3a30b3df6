import { allowsTypo, allowsTypoInPrefix } from '@skinscan/domain/products/match-product';
import { corrections, lookUp, type Vocabulary } from './vocabulary.ts';

// Words hold only letters and digits, so in quotes they are never FTS5 syntax.
const whole = (word: string) => `"${word}"`;
const starting = (word: string) => `"${word}"*`;
const anyOf = (terms: readonly string[]) => `(${terms.join(' OR ')})`;

const MAX_TITLES = 8;
const MAX_REMEMBERED_WORDS = 20_000;

/** How to look for one typed word. Each FTS5 expression finds all that the one before it does. */
interface WordPlan {
  /** The words that it most likely is: itself, or its corrections if the catalogue lacks it. */
  spellings: string[];
  strict: string;
  prefix: string;
  loose: string;
}

/** FTS5 queries for whole words, prefixes too, and typos too. A word that the catalogue lacks is corrected in all. */
export interface Plan extends Omit<WordPlan, 'spellings'> {
  /** The words of the names that the query may state outright. */
  titles: string[][];
}

function planWord(vocabulary: Vocabulary, typed: string): WordPlan | null {
  const { isWord, startsLongerWord } = lookUp(vocabulary, typed);
  const asTyped = startsLongerWord ? [starting(typed)] : isWord ? [whole(typed)] : [];
  const edits = allowsTypo(typed) ? corrections(vocabulary, typed) : [];
  const corrected = edits.filter((edit) => lookUp(vocabulary, edit).isWord);
  // The word without its last letter is among the edits, and that prefix covers the word as typed.
  const loose = allowsTypoInPrefix(typed)
    ? edits.filter((edit) => !edits.some((other) => other !== edit && edit.startsWith(other))).map(starting)
    : [...asTyped, ...corrected.map(whole)];
  if (loose.length === 0) return null;

  const spellings = isWord ? [typed] : asTyped.length > 0 ? [] : corrected;
  const prefix = asTyped.length > 0 ? asTyped : loose;
  const strict = spellings.length > 0 ? spellings.map(whole) : prefix;
  return { spellings, strict: anyOf(strict), prefix: anyOf(prefix), loose: anyOf(loose) };
}

/** Returns a function that plans a query, or gives null if one of its words can match nothing. */
export function createPlanner(vocabulary: Vocabulary) {
  // Correctly spelled words recur from one query to the next, and typos hardly do.
  const remembered = new Map<string, WordPlan>();

  return function plan(typedWords: readonly string[]): Plan | null {
    const words: WordPlan[] = [];
    let titles: string[][] = [[]];
    for (const typed of typedWords) {
      const word = remembered.get(typed) ?? planWord(vocabulary, typed);
      if (!word) return null;
      if (word.spellings[0] === typed && remembered.size < MAX_REMEMBERED_WORDS) remembered.set(typed, word);
      words.push(word);
      titles = titles
        .flatMap((title) => word.spellings.map((spelling) => [...title, spelling]))
        .slice(0, MAX_TITLES);
    }
    const all = (level: 'strict' | 'prefix' | 'loose') => words.map((word) => word[level]).join(' AND ');
    return {
      titles: words.length > 1 ? titles : [],
      strict: all('strict'),
      prefix: all('prefix'),
      loose: all('loose'),
    };
  };
}
