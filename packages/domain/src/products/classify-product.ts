import type { ProductKind } from '../schemas/product.ts';
import { fold } from './words.ts';

export interface ProductClues {
  name: string;
  brand?: string;
  categories?: string;
  ingredientsText?: string;
}

const KINDS: [ProductKind, RegExp][] = [
  ['not skincare', /shamp|hair|cheveux|tooth|dent|deo|mascara|foundation|parfum/],
  ['sunscreen', /sun|solaire|spf/],
  ['lip', /\blip\b|levres/],
  ['body', /body|corps|hand|mains|shower|douche/],
  ['cleanser', /clean|wash|nettoy|micell|demaq/],
  ['eye care', /\beye|yeux/],
  ['mask', /mask|masque/],
  ['toner', /toner|toni[cq]/],
  ['serum', /serum/],
  ['moisturiser', /cream|crem[ae]|moistur|lotion/],
];

export function classifyProduct({ name, categories = '' }: ProductClues): ProductKind {
  const text = fold(`${name} ${categories}`);
  return KINDS.find(([, pattern]) => pattern.test(text))?.[0] ?? 'not skincare';
}
