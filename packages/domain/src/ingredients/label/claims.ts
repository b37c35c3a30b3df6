import { ruleNamed } from '../dictionary.ts';
import type { IngredientRule, Tag } from '../rule.ts';
import { listedCandidate } from './match-entry.ts';
import type { ReadPart } from './rejoin.ts';
import { BRACKETS } from './split-parts.ts';
import { FREE_FROM, WITHOUT } from './vocabulary.ts';

const OPENER = new RegExp(`${BRACKETS}|(?:^|[^a-zà-ÿ])(?:(${FREE_FROM})|(${WITHOUT}))(?![a-zà-ÿ])`, 'gi');
const FREE = /[ -]free\b|(?<=[a-zà-ÿ]{3})-?frei\b/i;
const SUSPECT = new RegExp(`${FREE.source}|(?:^|[^a-z])(?:${FREE_FROM}|${WITHOUT})(?![a-z])`, 'i');
const DENIAL = /^(?:none|no|nil|non|aucun|free)$/;

const CLAIMED_ABOUT: readonly Tag[] = ['fragrance', 'essential_oil', 'drying_alcohol', 'animal_derived'];

/** No pack boasts of leaving these out, so they show that a list is under way. */
const isEveryday = (rule: IngredientRule) =>
  rule.groups.length === 0 && !rule.tags.some((tag) => CLAIMED_ABOUT.includes(tag));

function isList(parts: readonly ReadPart[], enough: number): boolean {
  const rules = parts.flatMap(({ candidate }) => candidate.match?.rule ?? []);
  return (
    rules.some(({ key }) => key === 'aqua' || key === 'glycerin') || rules.filter(isEveryday).length >= enough
  );
}

/** Where `free from` or `sans` starts in a part, outside its brackets. */
function openerIn(text: string) {
  for (const { 0: found, 1: strong, 2: weak, index } of text.matchAll(OPENER)) {
    if (strong || weak)
      return { index, strong: Boolean(strong), rest: text.slice(index + found.length).trim() };
  }
  return null;
}

/** Takes out `fragrance-free` and `mineral oil and paraben free`, and leaves what stands around them. */
function withoutFree(text: string): string {
  const [first = '', ...others] = text.split(new RegExp(FREE, 'gi'));
  const kept = [first, ...others].map((before, at) => {
    if (at === others.length) return before;
    const words = before.trim().split(' ');
    do {
      const length = [3, 2].find((last) => ruleNamed(words.slice(-last).join(' '))) ?? 1;
      words.splice(-length);
    } while (/^(?:and|or|&|\/)$/i.test(words.at(-1) ?? '') && words.pop());
    return words.join(' ');
  });
  return kept.join(' ').trim();
}

const LONGEST_CLAIM = 30;
const continues = (part: ReadPart | undefined, lines: boolean) =>
  part?.after === 'comma' ||
  part?.after === 'colon' ||
  (lines && (part?.after === 'line' || part?.after === 'dash'));

/** Takes out what a pack says it does not contain. Where a claim's reach is in doubt, the names stay. */
export function dropClaims(parts: readonly ReadPart[]): ReadPart[] {
  const kept: ReadPart[] = [];
  for (let at = 0, part = parts[0]; part; part = parts[++at]) {
    const next = parts[at + 1];
    if (next?.after === 'colon' && DENIAL.test(next.candidate.words)) {
      at++;
      continue;
    }
    if ((part.candidate.match && part.candidate.percent !== 0) || !SUSPECT.test(part.text)) {
      kept.push(part);
      continue;
    }

    const opener = openerIn(part.text);
    let text = part.text.slice(0, opener?.index);
    if (opener && (opener.strong || part.after !== 'comma')) {
      let end = at + 1;
      while (end < at + LONGEST_CLAIM && continues(parts[end], opener.rest === '')) end++;
      if (!isList(parts.slice(at + 1, end), opener.strong ? 6 : 2)) at = end - 1;
    }

    if (FREE.test(text.replace(new RegExp(BRACKETS, 'g'), ''))) {
      // `Paraben, alcohol and fragrance free` reaches back over its commas.
      if (part.after === 'comma' && /(?:\band|\bor|&) .*free\W*$/i.test(text)) {
        const start = kept.slice(-LONGEST_CLAIM).findLastIndex(({ after }) => after !== 'comma');
        const from = start + Math.max(0, kept.length - LONGEST_CLAIM);
        if (start >= 0 && !isList(kept.slice(from), 1)) kept.length = from;
      }
      text = withoutFree(text);
    }
    if (text === part.text) kept.push(part);
    else if (/\p{L}/u.test(text)) {
      const candidate = listedCandidate(text);
      // What is left of a claim is worth keeping only if it may hold a name.
      if (candidate.match || part.after === 'comma' || text.includes(' '))
        kept.push({ ...part, text, candidate });
    }
  }
  return kept;
}
