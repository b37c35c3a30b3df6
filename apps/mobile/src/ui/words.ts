import type { ProductKind } from '@skinscan/domain/schemas/product';

export const capitalise = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

export const count = (amount: number, one: string, many = `${one}s`) =>
  `${amount < 1000 ? amount : amount.toLocaleString('en-GB')} ${amount === 1 ? one : many}`;

export const messageOf = (error: unknown) =>
  error instanceof Error ? error.message : 'Something went wrong. Try again.';

/** The catalogue's "not skincare" also holds what could not be told apart, so the app says less. */
export const kindLabel = (kind: ProductKind) => (kind === 'not skincare' ? 'Other' : capitalise(kind));
