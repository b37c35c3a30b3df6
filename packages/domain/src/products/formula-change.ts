import { lookupKey } from '../ingredients/normalise-name.ts';
import { readLabel } from '../ingredients/read-label.ts';

function namesByIdentity(text: string): Map<string, string> {
  return new Map(
    readLabel(text).entries.flatMap(({ name, rule, within }): [string, string][] => [
      [rule?.key ?? lookupKey(name), rule?.name ?? name],
      ...within.map((inner): [string, string] => [inner.key, inner.name]),
    ]),
  );
}

/** The ingredients that came and went. Null where only spelling, punctuation or order changed. */
export function formulaChange(before: string, after: string): { added: string[]; removed: string[] } | null {
  if (before === after) return null;
  const [was, is] = [namesByIdentity(before), namesByIdentity(after)];
  const only = (these: Map<string, string>, others: Map<string, string>) =>
    [...these].flatMap(([key, name]) => (others.has(key) ? [] : [name]));
  const [added, removed] = [only(is, was), only(was, is)];
  return added.length + removed.length > 0 ? { added, removed } : null;
}
