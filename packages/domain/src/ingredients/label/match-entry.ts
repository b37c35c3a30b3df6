import { listedRule, LONGEST_NAME, type Match, matchFamily, matchLoosely } from '../match-name.ts';
import { normaliseName } from '../normalise-name.ts';
import { type PrintedName, printedName } from './printed-name.ts';

/** Text that is taken to be one entry. */
export interface Candidate extends PrintedName {
  text: string;
  /** The name, normalised. */
  words: string;
  match: Match | null;
}

/** The names that brackets can make: `Ginger (Zingiber Officinale) Root Extract` is also the Latin one. */
function bracketedNames({ brackets }: PrintedName): string[] {
  return brackets.slice(0, 2).flatMap(({ before, inside, after }) => {
    if (inside.length > LONGEST_NAME || inside.includes(',')) return [];
    const whole = `${before} ${inside} ${after}`.trim();
    return after && before ? [whole, `${inside} ${after}`] : [whole];
  });
}

/** Reads text as one name that the table lists. */
export function listedCandidate(text: string): Candidate {
  const { name, brackets, percent } = printedName(text);
  const words = normaliseName(name);
  const candidate: Candidate = { text, name, brackets, percent, words, match: null };
  let rule = listedRule(words);
  for (const other of rule ? [] : bracketedNames(candidate)) rule ??= listedRule(normaliseName(other));
  if (rule) candidate.match = { kind: 'name', rule };
  return candidate;
}

/** Tries the families, then spelling repair, on a candidate that the table does not list. */
export function matchUnlisted(candidate: Candidate): Candidate {
  if (candidate.match || candidate.text.length > LONGEST_NAME * 2) return candidate;
  const names = [candidate.name, ...bracketedNames(candidate)].filter(Boolean);
  for (const attempt of [matchFamily, matchLoosely]) {
    for (const name of names) {
      const match = attempt(name, normaliseName(name));
      if (match) return { ...candidate, match };
    }
  }
  return candidate;
}

export const matchEntry = (text: string): Candidate => matchUnlisted(listedCandidate(text));
