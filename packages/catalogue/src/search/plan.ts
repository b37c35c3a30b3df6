import { allowsTypo, allowsTypoInPrefix } from '@skinscan/domain/products/match-product';
import { corrections, lookUp, type Vocabulary } from './vocabulary.ts';

// Words hold only letters and digits, so in quotes they are never FTS5 syntax.
const whole = (word: string) => `"${word}"`;
const starting = (word: string) => `"${word}"*`;
const anyOf = (terms: readonly string[]) => `(${terms.join(' OR ')})`;

/** The FTS5 terms for one typed word, from strictest to loosest. Each finds all that the one before does. */
function readingsOf(vocabulary: Vocabulary, typed: string) {
  const { isWord, startsLongerWord } = lookUp(vocabulary, typed);
  const asTyped = startsLongerWord ? [starting(typed)] : isWord ? [whole(typed)] : [];

  function withTypos() {
    const edits = allowsTypo(typed) ? corrections(vocabulary, typed) : [];
    const words = edits.filter((edit) => lookUp(vocabulary, edit).isWord).map(whole);
    if (!allowsTypoInPrefix(typed)) return { words, all: [...asTyped, ...words] };
    const shortest = edits.filter((edit) => !edits.some((other) => other !== edit && edit.startsWith(other)));
    return { words, all: shortest.map(starting) };
  }

  if (asTyped.length > 0) {
    return { strict: isWord ? [whole(typed)] : asTyped, prefix: asTyped, loose: () => withTypos().all };
  }
  const { words, all } = withTypos();
  return { strict: words.length > 0 ? words : all, prefix: all, loose: () => all };
}

/**
 * FTS5 queries from best match to worst: whole words, then prefixes, then typos. A word that the catalogue
 * lacks is corrected from the first. They are made on demand, as the first often fills the page.
 */
export function* planQueries(vocabulary: Vocabulary, typedWords: readonly string[]): Generator<string> {
  const words = typedWords.map((typed) => readingsOf(vocabulary, typed));
  if (words.some(({ strict }) => strict.length === 0)) return;

  const strict = words.map((word) => anyOf(word.strict)).join(' AND ');
  yield strict;
  const prefix = words.map((word) => anyOf(word.prefix)).join(' AND ');
  if (prefix !== strict) yield prefix;
  const loose = words.map((word) => anyOf(word.loose())).join(' AND ');
  if (loose !== prefix) yield loose;
}
