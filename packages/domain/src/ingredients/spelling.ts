import { distance } from 'fastest-levenshtein';

/** Spellings grouped by length, each with a bit for every letter that it has. */
export type SpellingIndex = readonly (readonly { spelling: string; letters: number }[] | undefined)[];

export interface NearSpelling {
  spelling: string;
  edits: number;
}

function lettersOf(spelling: string): number {
  let letters = 0;
  for (let at = 0; at < spelling.length; at++) letters |= 1 << (spelling.charCodeAt(at) - 97);
  return letters;
}

function hasMoreBits(bits: number, most: number): boolean {
  for (let left = most; left > 0; left--) bits &= bits - 1;
  return bits !== 0;
}

export function indexSpellings(spellings: Iterable<string>): SpellingIndex {
  const index: { spelling: string; letters: number }[][] = [];
  for (const spelling of spellings) {
    (index[spelling.length] ??= []).push({ spelling, letters: lettersOf(spelling) });
  }
  return index;
}

function swapsTwoLetters(a: string, b: string): boolean {
  let at = 0;
  while (a[at] === b[at]) at++;
  return a[at] === b[at + 1] && a[at + 1] === b[at] && a.slice(at + 2) === b.slice(at + 2);
}

/** The spellings within `mostEdits` of what was typed, nearest first. Swapping neighbours is one edit. */
export function nearSpellings(typed: string, index: SpellingIndex, mostEdits: number): NearSpelling[] {
  const letters = lettersOf(typed);
  const near: NearSpelling[] = [];
  for (let length = typed.length - mostEdits; length <= typed.length + mostEdits; length++) {
    for (const known of index[length] ?? []) {
      // An edit brings in one new letter at most, which rules out nearly everything cheaply.
      if (hasMoreBits(known.letters & ~letters, mostEdits)) continue;
      if (hasMoreBits(letters & ~known.letters, mostEdits)) continue;
      let edits = distance(typed, known.spelling);
      if (edits === 2 && swapsTwoLetters(typed, known.spelling)) edits = 1;
      if (edits <= mostEdits) near.push({ spelling: known.spelling, edits });
    }
  }
  return near.sort((a, b) => a.edits - b.edits);
}
