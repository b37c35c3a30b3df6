import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { sharedData } from '../../../testing/shared-data.ts';

/** The rows of one of the European Commission's CosIng files. */
export const cosing = (file: string) =>
  parse<Record<string, string>>(readFileSync(sharedData(`cosing/${file}.csv`)), {
    columns: true,
    relax_column_count: true,
  });
