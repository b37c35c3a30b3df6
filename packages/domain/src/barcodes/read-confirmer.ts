import { SYMBOLOGIES } from './gtin.ts';
import { parseBarcode, type Barcode } from './parse-barcode.ts';

const AGREE_WITHIN_MS = 3000;

/**
 * A misread can pass the check digit, so a camera's code counts only when two reads agree.
 * The confirmer answers once, and ignores the frames that follow.
 * `onSighting` hears of each read that still waits for its second.
 */
export function createReadConfirmer(onSighting?: (barcode: Barcode) => void) {
  const lastRead = new Map<string, number>();
  let done = false;

  return function confirm(data: string, type: string, atMs: number): Barcode | null {
    const symbology = SYMBOLOGIES.find((known) => known === type);
    const barcode = done || !symbology ? null : parseBarcode(data, symbology);
    if (!barcode) return null;
    const [key] = barcode.keys;
    done = atMs - (lastRead.get(key) ?? -Infinity) <= AGREE_WITHIN_MS;
    lastRead.set(key, atMs);
    if (!done) onSighting?.(barcode);
    return done ? barcode : null;
  };
}
