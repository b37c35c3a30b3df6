export const SYMBOLOGIES = ['ean13', 'ean8', 'upc_a', 'upc_e'] as const;
export type Symbology = (typeof SYMBOLOGIES)[number];

/** The one key of a product, whichever symbology carried it. */
export const toGtin14 = (digits: string) => digits.padStart(14, '0');

export function checkDigit(body: string): number {
  let sum = 0;
  for (let i = 0; i < body.length; i++) sum += Number(body[body.length - 1 - i]) * (i % 2 === 0 ? 3 : 1);
  return (10 - (sum % 10)) % 10;
}

export const hasValidCheckDigit = (digits: string) =>
  checkDigit(digits.slice(0, -1)) === Number(digits.at(-1));

/** The twelve UPC-A digits that eight UPC-E digits stand for, or null where they cannot be UPC-E. */
export function expandUpcE(digits: string): string | null {
  if (!/^[01]\d{7}$/.test(digits)) return null;
  const [system, body, mode, check] = [
    digits.charAt(0),
    digits.slice(1, 6),
    digits.charAt(6),
    digits.charAt(7),
  ];
  const expanded =
    mode <= '2'
      ? `${body.slice(0, 2)}${mode}0000${body.slice(2)}`
      : mode === '3'
        ? `${body.slice(0, 3)}00000${body.slice(3)}`
        : mode === '4'
          ? `${body.slice(0, 4)}00000${body.slice(4)}`
          : `${body}0000${mode}`;
  return system + expanded + check;
}
