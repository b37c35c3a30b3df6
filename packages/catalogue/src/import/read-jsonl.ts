import type { Readable } from 'node:stream';
import { ImportError } from './import-error.ts';
import { readLines } from './read-lines.ts';
import { FIELD_NAMES, type Field, type SkippedRow, type SourceRow } from './source-row.ts';

type Document = Record<string, unknown>;

function asText(value: unknown): string {
  if (Array.isArray(value)) return value.filter((item) => typeof item === 'string').join(', ');
  return typeof value === 'string' || typeof value === 'number' ? String(value).trim() : '';
}

/** Where the main field is blank, Open Beauty Facts may hold it in some language: `product_name_fr`. */
function translated(document: Document, name: string): string {
  const pattern = new RegExp(`^${name}_[a-z]{2}$`);
  const names = [
    `${name}_${asText(document.lang)}`,
    `${name}_en`,
    ...Object.keys(document).filter((key) => pattern.test(key)),
  ];
  return names.map((key) => asText(document[key])).find(Boolean) ?? '';
}

function toRow(document: Document, line: number): SourceRow {
  const read = (field: Field) => FIELD_NAMES[field].map((name) => asText(document[name])).find(Boolean) ?? '';
  return {
    line,
    barcode: read('barcode'),
    name: read('name') || translated(document, 'product_name'),
    brand: read('brand'),
    quantity: read('quantity'),
    categories: read('categories'),
    ingredientsText: read('ingredientsText') || translated(document, 'ingredients_text'),
    imageUrl: read('imageUrl'),
  };
}

function parseDocument(text: string): Document | null {
  try {
    return text.startsWith('{') ? JSON.parse(text) : null;
  } catch {
    return null;
  }
}

export async function* readJsonl(bytes: Readable): AsyncGenerator<SourceRow | SkippedRow> {
  let line = 0;
  let endsBroken = false;
  for await (const raw of readLines(bytes)) {
    line++;
    const text = raw.trim();
    if (text === '') continue;
    const document = parseDocument(text);
    endsBroken = !document && text.startsWith('{');
    yield document ? toRow(document, line) : { line, reason: 'The line is not a JSON object' };
  }
  if (endsBroken)
    throw new ImportError(`The file is cut off: line ${line} stops in the middle of a product.`);
}
