import { CsvError } from 'csv-parse';
import { ImportError } from './import-error.ts';
import { isUrl, openSource } from './open-source.ts';
import { readJsonl } from './read-jsonl.ts';
import { readTable } from './read-table.ts';
import type { SkippedRow, SourceRow } from './source-row.ts';

function explain(error: unknown, source: string): string {
  const { code, message, cause } = error as NodeJS.ErrnoException;
  if (error instanceof CsvError) return `The table cannot be read. ${message}`;
  if (code === 'ENOENT') return `There is no file at ${source}.`;
  if (code === 'EISDIR') return `${source} is a folder. Name the file in it.`;
  if (code?.startsWith('Z_')) return `The gzip file is cut off or damaged (${message}).`;
  if (isUrl(source)) return `The download failed (${cause instanceof Error ? cause.message : message}).`;
  return `${source} cannot be read (${message}).`;
}

/** Streams the rows of a path or a URL, whose format is told from its content. */
export async function* readSource(source: string): AsyncGenerator<SourceRow | SkippedRow> {
  try {
    const { head, bytes } = await openSource(source);
    try {
      const start = new TextDecoder().decode(head);
      if (start.trim() === '') throw new ImportError('The file is empty.');
      yield* start.trimStart().startsWith('{') ? readJsonl(bytes) : readTable(start, bytes);
    } finally {
      bytes.destroy();
    }
  } catch (error) {
    throw error instanceof ImportError ? error : new ImportError(explain(error, source), { cause: error });
  }
}
