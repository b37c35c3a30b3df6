import { pipeline, type Readable } from 'node:stream';
import { parse } from 'csv-parse';
import { parse as parseSync } from 'csv-parse/sync';
import { ImportError } from './import-error.ts';
import { readLines } from './read-lines.ts';
import { FIELD_NAMES, type Field, type SkippedRow, type SourceRow } from './source-row.ts';

const DELIMITERS = ['\t', ',', ';', '|'];
const LINE_ENDS = ['\r\n', '\n', '\r'];
const MAX_LINES_ABOVE_HEADER = 20;
const MAX_ROW_BYTES = 2_000_000;

const UNDECODABLE = '\ufffd';

const notUtf8 = (what: string) =>
  new ImportError(`${what} is not UTF-8 text. Save the table as "CSV UTF-8".`);

const simplify = (heading: string) => heading.toLowerCase().replace(/[^a-z0-9]/g, '');

function columnOf(headings: readonly string[], field: Field): number {
  const simple = headings.map(simplify);
  return FIELD_NAMES[field].map((name) => simple.indexOf(simplify(name))).find((index) => index >= 0) ?? -1;
}

/** The header is the first line that names a barcode column. Spreadsheets often have a title above it. */
function findHeader(head: string) {
  for (const [index, text] of head.split(/\r\n|\n|\r/, MAX_LINES_ABOVE_HEADER).entries()) {
    for (const delimiter of DELIMITERS) {
      const [headings = []] = parseSync(text, {
        delimiter,
        relax_quotes: true,
        skip_records_with_error: true,
      });
      if (headings.length < 2 || columnOf(headings, 'barcode') < 0) continue;
      if (columnOf(headings, 'name') < 0 || columnOf(headings, 'ingredientsText') < 0) {
        throw new ImportError(
          `The header on line ${index + 1} needs the columns barcode, name and ingredientsText.`,
        );
      }
      return { line: index + 1, delimiter, headings };
    }
  }
  if (head.includes(UNDECODABLE) || head.includes('\0')) throw notUtf8('The file');
  throw new ImportError(
    'No header row was found. A table needs the columns barcode, name and ingredientsText, and may have brand and imageUrl. JSON needs one product to a line.',
  );
}

const unquote = (cell: string) =>
  /^"([^"]|"")*"$/.test(cell) ? cell.slice(1, -1).replaceAll('""', '"') : cell;

/** Open Beauty Facts writes a product to a line, and a cell of it may open a quote that never closes. */
async function* exportRecords(bytes: Readable, headerLine: number): AsyncIterable<string[]> {
  let line = 0;
  for await (const text of readLines(bytes)) if (++line > headerLine) yield text.split('\t');
}

function csvRecords(bytes: Readable, headerLine: number, delimiter: string): AsyncIterable<string[]> {
  const parser = parse({
    delimiter,
    record_delimiter: LINE_ENDS,
    relax_quotes: true,
    ltrim: true,
    relax_column_count: true,
    max_record_size: MAX_ROW_BYTES,
    from_line: headerLine + 1,
  });
  return pipeline(bytes, parser, () => {});
}

export async function* readTable(head: string, bytes: Readable): AsyncGenerator<SourceRow | SkippedRow> {
  const { line: headerLine, delimiter, headings } = findHeader(head);
  const isExport = delimiter === '\t' && headings.includes('code') && headings.includes('product_name');
  const records = isExport ? exportRecords(bytes, headerLine) : csvRecords(bytes, headerLine, delimiter);
  const columns = new Map(
    (Object.keys(FIELD_NAMES) as Field[]).map((field) => [field, columnOf(headings, field)]),
  );

  let line = headerLine;
  let endsShort = false;
  for await (const cells of records) {
    line++;
    if (cells.every((cell) => cell.trim() === '')) continue;
    endsShort = cells.length < headings.length;
    if (!isExport && cells.some((cell) => cell.includes(UNDECODABLE))) throw notUtf8(`Row ${line}`);
    // The extra cells are usually the rest of a list of ingredients, and a list cut short could hide an allergen.
    if (cells.slice(headings.length).some((cell) => cell.trim() !== '')) {
      yield {
        line,
        reason: 'The row has more cells than the header. Put quotes around text that holds commas',
      };
      continue;
    }
    const read = (field: Field) => {
      const cell = cells[columns.get(field) ?? -1] ?? '';
      return isExport ? unquote(cell) : cell;
    };
    yield {
      line,
      barcode: read('barcode'),
      name: read('name'),
      brand: read('brand'),
      quantity: read('quantity'),
      categories: read('categories'),
      ingredientsText: read('ingredientsText'),
      imageUrl: read('imageUrl'),
    };
  }
  if (isExport && endsShort)
    throw new ImportError(`The file is cut off: line ${line} stops in the middle of a product.`);
}
