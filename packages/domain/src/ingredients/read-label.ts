import { MAX_LABEL_LENGTH } from '../schemas/product.ts';
import { ruleNamed } from './dictionary.ts';
import type { LabelEntry, LabelReading } from './reading.ts';

export class LabelTooLongError extends Error {
  override name = 'LabelTooLongError';

  constructor(length: number) {
    super(
      `This text has ${length} characters and the limit is ${MAX_LABEL_LENGTH}. Keep only the list of ingredients.`,
    );
  }
}

export function readLabel(text: string): LabelReading {
  if (text.length > MAX_LABEL_LENGTH) throw new LabelTooLongError(text.length);
  const entries = text
    .replace(/^[^,]{0,40}:/, '')
    .split(/[;•\n]|,(?!\d)/)
    .map((part) => part.trim())
    .filter(Boolean)
    .map((part, index): LabelEntry => {
      const name = part
        .replace(/\([^()]*\)|[\d.]{1,6} ?%|[*.]/g, '')
        .replace(/\s+/g, ' ')
        .trim();
      const rule = ruleNamed(name) ?? name.split('/').map(ruleNamed).find(Boolean) ?? null;
      return {
        text: part,
        name,
        position: index + 1,
        percent: null,
        mayContain: false,
        probablyUnderOnePercent: false,
        match: rule && 'name',
        rule,
        within: [],
      };
    });
  return { entries, recognised: entries.filter((entry) => entry.rule).length };
}
