import type { ProductKind } from '../schemas/product.ts';
import { compositionOf } from './composition.ts';
import * as words from './kind-words.ts';
import { fold, splitFolded } from './words.ts';

export interface ProductClues {
  name: string;
  brand?: string;
  categories?: string;
  ingredientsText?: string;
}

const spaced = (text: string) => ` ${splitFolded(fold(text)).join(' ')} `.replace(words.DISTRACTIONS, '');

const firstMatch = (kinds: typeof words.KIND_WORDS, text: string) =>
  kinds.find(([, pattern]) => pattern.test(text))?.[0];

/** The kind that a name, or a list of categories, states outright. */
function statedKind(text: string): ProductKind | undefined {
  if (words.MAKE_UP_REMOVER.test(text) && !words.SHAMPOO.test(text)) return 'cleanser';
  if (words.NOT_SKINCARE.test(text)) return 'not skincare';
  if (words.SHOWER.test(text) || words.SOAP.test(text)) return 'cleanser';
  const kind = firstMatch(words.KIND_WORDS, text);
  const isForBody = words.BODY.test(text) && !words.FACE.test(text);
  if (kind) return isForBody && (kind === 'toner' || kind === 'serum') ? 'body' : kind;
  if (words.SUN_FACTOR.test(text) && !words.DAY_CREAM.test(text)) return 'sunscreen';
  return isForBody ? 'body' : undefined;
}

/**
 * Goes by the name, then the categories, then the brand, and checks the answer against the ingredients.
 * Whatever washes skin is a cleanser, shower gel and soap included. In doubt it answers 'not skincare',
 * since that only keeps a product out of recommendations.
 */
export function classifyProduct({
  name,
  brand = '',
  categories = '',
  ingredientsText = '',
}: ProductClues): ProductKind {
  const composition = compositionOf(ingredientsText);
  const [title, shelf, maker] = [spaced(name), spaced(categories), spaced(brand)];
  const [byName, byShelf] = [statedKind(title), statedKind(shelf)];
  const namesSkin = words.FACE.test(title) || words.BODY.test(title);

  if (byName === 'not skincare' || (composition.isOtherProduct && byName !== 'sunscreen'))
    return 'not skincare';
  const soundsOtherwise =
    byShelf === 'not skincare' || words.NOT_SKINCARE.test(maker) || composition.conditionsHair;
  // Hair care has masks, serums and creams too.
  const couldBeHairCare = !byName || ['mask', 'serum', 'toner'].includes(byName);
  if (soundsOtherwise && couldBeHairCare && !namesSkin) return 'not skincare';

  const byBrand = firstMatch(words.KIND_BRANDS, maker);
  if (byBrand) return byBrand;

  const stated = byName ?? (byShelf === 'not skincare' ? undefined : byShelf);
  if (!stated && !words.FACE_CARE.test(title) && words.PROBABLY_NOT_SKINCARE.test(title + shelf))
    return 'not skincare';
  // A foaming product that does not say what it washes is as likely to be a shampoo.
  if (composition.foams && !stated && !namesSkin) return 'not skincare';
  if (composition.foams && (!stated || stated === 'body')) return 'cleanser';
  if (stated) return stated;

  if (words.DAY_CREAM.test(title) && words.SUN_FACTOR.test(title)) return 'moisturiser';
  const byTexture = firstMatch(words.TEXTURES, title) ?? firstMatch(words.TEXTURES, shelf);
  // UV filters do not make a face cream a sunscreen, when it claims no protection.
  if (byTexture && words.FACE.test(title + shelf)) return 'moisturiser';
  if (composition.likelyKind === 'sunscreen' && !words.DAY_CREAM.test(title)) return 'sunscreen';
  if (!byTexture && words.ACTIVE_AND_STRENGTH.test(name)) return 'serum';
  return byTexture ?? composition.likelyKind;
}
