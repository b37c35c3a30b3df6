import { distance } from 'fastest-levenshtein';

interface Alike {
  spellings: string[];
  /** For each spelling, a bit for every letter that it has. Kept apart, since a search mostly reads only these. */
  letters: number[];
}

/** Spellings by their length and either end. A misprint seldom spoils both ends of a name. */
export type SpellingIndex = ReadonlyMap<number, Alike>;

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

function endsOf(spelling: string): [number, number] {
  const letter = (at: number) => spelling.charCodeAt(at) & 31;
  const { length } = spelling;
  const last = (letter(length - 3) << 10) | (letter(length - 2) << 5) | letter(length - 1);
  return [((letter(0) << 5) | letter(1)) << 9, (last << 9) | 256];
}

export function indexSpellings(spellings: Iterable<string>): SpellingIndex {
  const index = new Map<number, Alike>();
  for (const spelling of spellings) {
    const letters = lettersOf(spelling);
    for (const end of endsOf(spelling)) {
      let alike = index.get(end + spelling.length);
      if (!alike) index.set(end + spelling.length, (alike = { spellings: [], letters: [] }));
      alike.spellings.push(spelling);
      alike.letters.push(letters);
    }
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
  for (const end of endsOf(typed)) {
    for (let length = typed.length - mostEdits; length <= typed.length + mostEdits; length++) {
      const alike = index.get(end + length);
      for (let at = 0; alike && at < alike.letters.length; at++) {
        const known = alike.letters[at] ?? 0;
        // An edit brings in one new letter at most, which rules out nearly everything cheaply.
        if (hasMoreBits(known & ~letters, mostEdits) || hasMoreBits(letters & ~known, mostEdits)) continue;
        const spelling = alike.spellings[at] ?? '';
        let edits = distance(typed, spelling);
        if (edits === 2 && swapsTwoLetters(typed, spelling)) edits = 1;
        if (edits <= mostEdits) near.push({ spelling, edits });
      }
    }
  }
  return near.sort((a, b) => a.edits - b.edits);
}
