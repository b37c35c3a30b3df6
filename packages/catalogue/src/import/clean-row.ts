import { parseBarcode } from '@skinscan/domain/barcodes/parse-barcode';
import { classifyProduct } from '@skinscan/domain/products/classify-product';
import { MAX_LABEL_LENGTH, MAX_NAME_LENGTH } from '@skinscan/domain/limits';
import { decodeHTMLStrict } from 'entities';
import type { ProductRow } from '../format.ts';
import { mainBrand } from './brands.ts';
import type { SkippedRow, SourceRow } from './source-row.ts';

/** Stands in where the source has a product's ingredients but not its name. A scan of it still gets a score. */
export const UNNAMED = 'Unnamed product';

export interface CleanRow extends Omit<ProductRow, 'rank'> {
  /** The other reading of an eight-digit code. */
  otherKey: string | null;
  /** Every brand that the source lists, since any of them should find the product. */
  brands: string;
}

const MAX_URL_LENGTH = 500;

/** Some rows were escaped twice, as in `&amp;quot;`. Line breaks stay, since they can part ingredients. */
const cleanText = (text = '') =>
  decodeHTMLStrict(decodeHTMLStrict(text))
    .replace(/\r\n?/g, '\n')
    .replace(/(?![\n ])[\p{Cc}\p{Zs}\ufffc]/gu, ' ')
    .replace(/ {2,}/g, ' ')
    .toWellFormed()
    .normalize()
    .trim();

function cleanLine(text = '') {
  const line = cleanText(text).replace(/\s+/g, ' ');
  return line.length > MAX_NAME_LENGTH
    ? `${line.slice(0, MAX_NAME_LENGTH - 1).replace(/[\ud800-\udbff]$/, '')}…`
    : line;
}

/** Undoes what spreadsheets do to a long number without losing digits: `="0123"`, `'0123`, `123.0`, `1,234,567`. */
const unformat = (code: string) =>
  code
    .replace(/^="(.*)"$|^'(.*)$/, '$1$2')
    .replace(/[.,]0{1,2}$/, '')
    .replace(/^\d{1,3}([.,'’]\d{3})+$/, (grouped) => grouped.replace(/\D/g, ''));

function whyNotABarcode(code: string): string {
  if (code === '') return 'The row has no barcode';
  if (/^\d([.,]\d+)?e\+?\d+$/i.test(code)) {
    return 'A spreadsheet turned the barcode into scientific notation, which loses digits. Format the column as text and enter the barcodes again';
  }
  if (/^\d{1,7}$/.test(code)) {
    return 'The barcode has fewer than 8 digits. If a spreadsheet dropped its leading zeros, format the column as text';
  }
  return 'The barcode is not 8 to 14 digits';
}

export function cleanRow(row: SourceRow): CleanRow | SkippedRow {
  const code = row.barcode.trim();
  const skip = (reason: string) => ({ line: row.line, reason, value: cleanLine(code) });
  const barcode = parseBarcode(unformat(code));
  if (!barcode) return skip(whyNotABarcode(code));

  // Some contributors' apps fill in the barcode for a missing name.
  const name = cleanLine(row.name).replace(/^\d{8,14}$/, '');
  const text = cleanText(row.ingredientsText);
  const ingredientsText = /\p{L}/u.test(text) ? text : '';
  if (name === '' && ingredientsText === '') return skip('The row has neither a name nor ingredients');
  // Cutting the list short could hide an allergen.
  if (text.length > MAX_LABEL_LENGTH)
    return skip(`The ingredients are longer than ${MAX_LABEL_LENGTH} characters`);

  const brands = cleanLine(row.brand);
  const imageUrl = row.imageUrl?.trim() ?? '';
  return {
    id: barcode.keys[0],
    otherKey: barcode.keys[1] ?? null,
    barcode: barcode.digits,
    name: name || UNNAMED,
    brand: mainBrand(brands),
    brands,
    quantity: cleanLine(row.quantity) || null,
    kind: row.kind ?? classifyProduct({ name, brand: brands, categories: row.categories, ingredientsText }),
    imageUrl: /^https?:\/\/[!-~]+$/.test(imageUrl) && imageUrl.length <= MAX_URL_LENGTH ? imageUrl : null,
    ingredientsText,
  };
}
