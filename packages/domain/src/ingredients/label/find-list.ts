import type { IngredientRule } from '../rule.ts';
import { type Candidate, listedCandidate } from './match-entry.ts';
import type { ReadPart } from './rejoin.ts';
import { namesInside, type Piece, unglue } from './unglue.ts';
import { CONTAINS, isProse, QUALIFIERS } from './vocabulary.ts';

/** An entry of the list. */
export interface Listed {
  candidate: Candidate;
  /** Other ingredients that its slashes name. */
  synonyms: IngredientRule[];
  mayContain: boolean;
  /** Counts the headings before it: a label can hold several lists. */
  list: number;
}

/** Formula and batch codes, sizes, and stray letters. */
const CODE = /^(?:(?:code )?f ?i ?l\b.*|(?:[a-z]{0,2} ?\d[a-z\d]* ?)+|[a-z]{0,2}|n a)$/;

const isCode = ({ words, brackets }: Candidate) =>
  words.length < 60 && CODE.test(words) && (brackets.length === 0 || /\d/.test(words));

const isSentence = ({ match, words }: Candidate) => !match && isProse(words);

const isFiller = ({ words }: Candidate) =>
  words !== '' && words.split(' ').every((word) => QUALIFIERS.has(word));

/** Sentences speak of "fragrance" or "water", but name linalool or a preservative only to declare it. */
const isDeclared = ({ tags, groups }: IngredientRule) =>
  tags.includes('known_allergen') ||
  (groups.includes('fragrance allergens') && !tags.includes('essential_oil'));

/** What is left of prose that is dropped: its brackets, if they declare an allergen. */
const declaredInBrackets = (piece: Piece): Piece[] =>
  piece.brackets.some(({ inside }) => namesInside(inside).some(isDeclared))
    ? [{ ...piece, name: '', words: '' }]
    : [];

/** The names among prose, but for those that a sentence only mentions: "rinse with water". */
function listedInProse(pieces: readonly Piece[], opensSentence: boolean, beforeList: boolean): Piece[] {
  let mentioned = opensSentence;
  return pieces.flatMap((piece, at) => {
    if (!piece.match) {
      const lastWord = piece.words.slice(piece.words.lastIndexOf(' ') + 1);
      mentioned = isSentence(piece) && !CONTAINS.has(lastWord);
      return declaredInBrackets(piece);
    }
    const next = pieces[at + 1];
    // Names with nothing between them are a list that lost its commas.
    if (next ? next.match && next.gap !== 'link' : beforeList) mentioned = false;
    return !mentioned || isDeclared(piece.match.rule) ? piece : [];
  });
}

/** `Aqua/Water/Eau` is one entry, and so is `Aqua Water`. */
function mergeSynonyms(text: string, pieces: readonly Piece[]) {
  const merged: { candidate: Candidate; synonyms: IngredientRule[] }[] = [];
  // Past two different ingredients, slashes are the list's separator.
  const slashesSeparate =
    new Set(pieces.flatMap(({ match }) => (match?.kind === 'name' ? match.rule : []))).size > 2;
  let from = 0;
  let cursor = 0;
  for (const piece of pieces) {
    const start = text.indexOf(piece.text, cursor);
    const adjacent = start >= 0 && !/[a-z]/i.test(text.slice(cursor, start));
    if (start >= 0) cursor = start + piece.text.length;
    const last = merged.at(-1);
    const rule = piece.match?.rule;
    const same = rule && rule === last?.candidate.match?.rule;
    if (
      !last ||
      !adjacent ||
      !(same || (piece.gap === 'slash' && !(slashesSeparate && rule && last.candidate.match))) ||
      cursor - from > 400
    ) {
      merged.push({ candidate: piece, synonyms: [] });
      from = Math.max(start, from);
      continue;
    }
    const earlier = last.candidate.match;
    const [match, other] =
      earlier?.kind === 'name' || !piece.match || (earlier && piece.match.kind !== 'name')
        ? [earlier, piece.match]
        : [piece.match, earlier];
    last.candidate = { ...listedCandidate(text.slice(from, cursor)), match };
    // A translation often reads as a family's member, which would count the same thing twice.
    if (other && (other.kind !== 'family' || other.rule.tags.some((tag) => !match?.rule.tags.includes(tag))))
      last.synonyms.push(other.rule);
  }
  return merged;
}

/** Picks the ingredients out from the prose, headings and codes around them. */
export function findList(parts: readonly ReadPart[], inBrackets: boolean): Listed[] {
  const pieces = parts.map(({ candidate }) => (candidate.match ? null : unglue(candidate)));
  const isKnown = (at: number) => at in parts && (pieces[at]?.some(({ match }) => match) ?? true);
  const listed: Listed[] = [];
  let list = 0;
  let inProse = false;
  let anyKnown = false;

  parts.forEach(({ text, after, mayContain, candidate }, at) => {
    if (after === 'heading') {
      list++;
      // What stands before the first heading, with no ingredient in it, is the pack's title.
      if (!anyKnown && isKnown(at)) listed.length = 0;
      inProse = false;
    }
    let own = pieces[at];
    if (!own) {
      listed.push({ candidate, synonyms: [], mayContain, list });
      anyKnown = true;
      inProse = false;
      return;
    }

    const next = parts[at + 1]?.after;
    const afterList =
      after === 'heading' || at === 0 ? next === 'comma' : !inProse && after !== 'stop' && isKnown(at - 1);
    const beforeList = next !== 'stop' && next !== 'heading' && isKnown(at + 1);
    const amidList = afterList && beforeList && after === 'comma' && next === 'comma';
    const isFootnote = after === 'stop' && at > 0 && text.startsWith('*') && !beforeList && !isKnown(at);
    if (own.some(isSentence) || isFootnote) {
      const names = inBrackets
        ? own.filter(({ match }) => match)
        : listedInProse(own, after === 'stop' && next !== 'comma', beforeList);
      if (!amidList || names.length > 0) own = names;
      inProse = !amidList && !(beforeList && names.length > 0);
    } else if (isKnown(at)) inProse = false;
    else if (inProse) own = own.flatMap(declaredInBrackets);
    // An unknown name before a colon is a title.
    else if (next === 'colon') own = own.filter(({ brackets }) => brackets.length > 0);

    for (const entry of mergeSynonyms(text, own)) {
      if (!entry.candidate.match && (isCode(entry.candidate) || isFiller(entry.candidate))) continue;
      listed.push({ ...entry, mayContain, list });
      anyKnown ||= entry.candidate.match !== null;
    }
  });
  return listed;
}
