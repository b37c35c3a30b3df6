import type { ProductKind } from '../schemas/product.ts';
import { fold } from './words.ts';

// These look at the raw text, so that a kind does not change with the rule table, and garbled lists still count.
const NEVER_IN_SKINCARE = new RegExp(
  [
    'fluorid|fluorure|monofluorophosph',
    'alumin\\w+ (zirconium|chlorohydr|sesquichlor)',
    'phenylenediamine|toluene-2|aminophenol|ammonium hydroxide.*resorcinol|thioglycol',
    'nitrocellulose|ethyl acetate, butyl|butyl acetate',
    'anioni\\w+ |anyonik|tensioactifs|benzisothiazolinone|magnesium stearate.*(cellulose|povidone)',
    '^.{0,40}\\b((iso)?butane|dimethyl ether|talc)\\b',
  ].join('|'),
);
const FOR_HAIR =
  /(behen|cet|stear)trimonium chlor|cetrimonium chlor|amodimethicone|stearamidopropyl dimethyl|pyrithione|esterquat|hydroxyethylmonium|vp.va copol/;
const PERFUME_BASE = /^.{0,40}alcohol[^,]{0,20},([^,]*,)?[^,]{0,12}(parfum|fragrance)/;
const TOOTHPASTE_BASE = /hydrated silica.*saccharin/;
const FOOD =
  /\b(sugar|sucre|zucker|azucar|salt|sel|salz|farine|flour|emulsifiant|emulsifier|arome naturel|lait ecreme)\b/;
const COSMETIC = /aqua|glycer|parfum|sodium|tocopher|seed oil|butyrosp/;
const FOAMING =
  /(laureth|lauryl|coco|myreth)[ -]?sul(f|ph)at|betaine?\b.*chloride|cocamidopropyl|sodium (palm|coco|tallow|oliv)ate|(decyl|lauryl) glucoside|cocoyl|lauroyl (sarcos|iseth)|olefin sulfonate|cocoampho|saponif/;
const EMULSION =
  /cet(ear)?yl alcohol|glyceryl stearate|dimethicone|stearic acid|caprylic.capric trigly|paraffinum|petrolatum|butyrospermum|squalane/;
const WATER_FIRST = /^.{0,50}\b(aqua|water|eau)\b/;
const UV_FILTER =
  /octocrylene|homosalate|methoxydibenzoylmethane|avobenzone|ethylhexyl (triazone|salicylate|methoxycinnamate)|methoxyphenyl triazine|hexyl benzoate|octinoxate|octisalate|oxybenzone/g;
const STYLES_OR_SHAVES = /vp.va|\bpvp\b|polyquaternium|ceteareth-25|isopentane|isobutane|propane\b/;
const PIGMENT = /\b(ci ?7749[129]|iron oxides)\b/;

/** The main ingredients are within this many characters of the start. */
const START = 220;

export interface Composition {
  /** A toothpaste, antiperspirant, hair dye, nail varnish, perfume, aerosol, household cleaner or food. */
  isOtherProduct: boolean;
  conditionsHair: boolean;
  foams: boolean;
  /** The kind to fall back on when no name or category gives one. */
  likelyKind: ProductKind;
}

export function compositionOf(ingredientsText: string): Composition {
  const text = fold(ingredientsText).replace(/\s+/g, ' ');
  const start = text.slice(0, START);
  const foams = FOAMING.test(start.slice(0, START / 2));
  const isEmulsion =
    WATER_FIRST.test(start) &&
    EMULSION.test(start) &&
    !FOAMING.test(start) &&
    !PIGMENT.test(text) &&
    !STYLES_OR_SHAVES.test(text);
  const filtersUv = (start.match(UV_FILTER) ?? []).length >= 2;
  return {
    isOtherProduct:
      NEVER_IN_SKINCARE.test(text) ||
      PERFUME_BASE.test(start) ||
      TOOTHPASTE_BASE.test(text) ||
      (FOOD.test(start) && !COSMETIC.test(text)),
    conditionsHair: FOR_HAIR.test(text),
    foams,
    likelyKind: filtersUv ? 'sunscreen' : isEmulsion ? 'moisturiser' : 'not skincare',
  };
}
