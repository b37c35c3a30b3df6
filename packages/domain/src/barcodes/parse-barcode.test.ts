import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { expandUpcE } from './gtin.ts';
import { parseBarcode, unambiguousDigits } from './parse-barcode.ts';

test('UPC-A and its 13-digit form are one product', () => {
  expect(parseBarcode('042563008123').keys).toEqual(['00042563008123']);
  expect(parseBarcode('0042563008123').keys).toEqual(['00042563008123']);
});

test.each([
  ['04252614', '042100005264'],
  ['00985234', '009800000524'],
  ['01234543', '012340000053'],
  ['01234565', '012345000065'],
])('UPC-E %s expands to %s', (short, long) => expect(expandUpcE(short)).toBe(long));

test('eight typed digits are tried as UPC-E and as EAN-8', () => {
  expect(parseBarcode('00985234').keys).toEqual(['00009800000524', '00000000985234']);
  expect(parseBarcode('96385074').keys).toEqual(['00000096385074']);
});

test('the symbology that the scanner reports is trusted', () => {
  expect(parseBarcode('00985234', 'upc_e').keys).toEqual(['00009800000524']);
  expect(parseBarcode('00985234', 'ean8').keys).toEqual(['00000000985234']);
  expect(parseBarcode('0042100005264', 'upc_e').keys).toEqual(['00042100005264']);
});

test.each([
  '3 337875 597210',
  '333-7875–597210\n',
  '٣٣٣٧٨٧٥٥٩٧٢١٠',
  '３３３７８７５５９７２１０',
  '\u200e३३३७८७५५९७२१०',
])('reads %j as people type it', (typed) => expect(parseBarcode(typed).keys).toEqual(['03337875597210']));

test.each(['hello', '12345', '', '123456789012345', '3.6E+12', '1234567a'])('refuses %j', (typed) =>
  expect(parseBarcode(typed)).toBeNull(),
);

test('a wrong check digit is a hint, not a refusal', () => {
  expect(parseBarcode('3600000000017')).toMatchObject({ keys: ['03600000000017'], looksMistyped: true });
  expect(parseBarcode('3337875597210').looksMistyped).toBe(false);
});

test('any text gives null or 14-digit keys that read back as themselves', () => {
  const text = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[0-9٠-٩𝟎-𝟿 -]{6,18}$/u));
  fc.assert(
    fc.property(text, (typed) => {
      for (const key of parseBarcode(typed)?.keys ?? []) {
        expect(key).toMatch(/^\d{14}$/);
        expect(parseBarcode(key).keys).toEqual([key]);
      }
    }),
    { seed: 1, numRuns: 3000 },
  );
});

test.each([
  ['00985234', 'upc_e'],
  ['00985234', 'ean8'],
  ['00985234', undefined],
  ['96385074', 'ean8'],
  ['3337875597210', 'ean13'],
])('a link to %s as %s finds the same product', (digits, symbology) => {
  const barcode = parseBarcode(digits, symbology);
  expect(parseBarcode(unambiguousDigits(barcode)).keys).toEqual(barcode.keys);
});
