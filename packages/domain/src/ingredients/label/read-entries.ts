import { nameSpelt } from '../dictionary.ts';
import { originRule } from '../families/family.ts';
import { type LabelEntry, rulesOf } from '../reading.ts';
import type { IngredientRule, Tag } from '../rule.ts';
import { dropClaims } from './claims.ts';
import { findList, type Listed } from './find-list.ts';
import { markUnderOnePercent } from './one-percent-line.ts';
import { rejoin } from './rejoin.ts';
import { splitParts } from './split-parts.ts';
import { namesInside } from './unglue.ts';

/** Brackets that explain the name before them, and name no second ingredient. */
const GLOSS = /^\W*(?:(?:pro[ -]?)?vit(?:amine?)?\b[^,]*|[abp]ha|nano)$/i;
const ORIGIN = /\b(?:derived|from|source|origin)\b/i;

const WARNINGS: readonly Tag[] = [
  'fragrance',
  'essential_oil',
  'animal_derived',
  'known_allergen',
  'pregnancy_caution',
];
const needsWarning = ({ tags }: IngredientRule) => tags.some((tag) => WARNINGS.includes(tag));

function bracketedEntries({ candidate: { brackets, match } }: Listed): LabelEntry[] {
  if (brackets.length === 0) return [];
  return brackets.flatMap(({ before, inside, after }) => {
    // In `Mentha Piperita (Peppermint) Leaf Extract` the brackets only translate.
    if (
      match &&
      (GLOSS.test(inside) ||
        (before && after && !inside.includes(',') && !match.rule.tags.includes('undisclosed_fragrance')))
    )
      return [];
    if (match && nameSpelt(inside)?.rule === match.rule) return [];
    const entries = readEntries(inside, true);
    return ORIGIN.test(inside) ? entries.filter((entry) => rulesOf(entry).some(needsWarning)) : entries;
  });
}

/** One entry, or several where its brackets hold a list of their own. */
function entriesOf(listed: Listed): LabelEntry[] {
  const { candidate, synonyms, mayContain } = listed;
  const entry: LabelEntry = {
    text: candidate.text,
    name: candidate.name || candidate.text,
    position: 0,
    percent: candidate.percent,
    mayContain,
    probablyUnderOnePercent: false,
    match: candidate.match?.kind ?? null,
    rule: candidate.match?.rule ?? null,
    within: synonyms,
  };

  const inside = bracketedEntries(listed);
  if (entry.rule && inside.length === 0 && synonyms.length === 0) return [entry];
  const within = new Set(synonyms);
  if (!entry.rule) {
    const named = new Set(inside.flatMap(({ rule }) => rule ?? []));
    if (named.size > 1 || candidate.name === '') {
      const blend =
        candidate.name === ''
          ? []
          : entriesOf({ ...listed, candidate: { ...candidate, text: candidate.name, brackets: [] } });
      return [...blend, ...inside.map((each) => ({ ...each, mayContain: mayContain || each.mayContain }))];
    }
    // `Voda (Aqua)`: the brackets give the name that we know.
    const translation = inside.find(({ rule }) => rule);
    if (translation && candidate.brackets.every(({ after }) => after === '')) {
      entry.match = translation.match;
      entry.rule = translation.rule;
    }
    // A name that could not be read may still give away something that matters.
    for (const rule of namesInside(candidate.name))
      if (needsWarning(rule) || rule.key === 'alcohol denat.') within.add(rule);
    const origin = originRule(candidate.name);
    if (origin) within.add(origin);
  }
  for (const each of inside) {
    for (const rule of rulesOf(each)) {
      const addsNothing =
        each.match === 'family' &&
        rule.tags.every((tag) => entry.rule?.tags.includes(tag)) &&
        rule.groups.every((group) => entry.rule?.groups.includes(group));
      if (!addsNothing) within.add(rule);
    }
  }
  if (entry.rule) within.delete(entry.rule);
  return [{ ...entry, within: [...within] }];
}

/** Reads cleaned text, or what a pair of brackets holds, through every stage. */
export function readEntries(text: string, inBrackets = false): LabelEntry[] {
  const entries: LabelEntry[] = [];
  let [list, start] = [0, 0];
  for (const listed of findList(dropClaims(rejoin(splitParts(text))), inBrackets)) {
    if (listed.list !== list) {
      markUnderOnePercent(entries.slice(start));
      [list, start] = [listed.list, entries.length];
    }
    for (const entry of entriesOf(listed)) entry.position = entries.push(entry);
  }
  markUnderOnePercent(entries.slice(start));
  return entries;
}
