import type { ProductKind } from '@skinscan/domain/schemas/product';

/** A product as the source wrote it. */
export interface SourceRow {
  line: number;
  barcode: string;
  name: string;
  brand?: string;
  quantity?: string;
  categories?: string;
  ingredientsText?: string;
  imageUrl?: string;
  kind?: ProductKind;
}

export interface SkippedRow {
  line: number;
  reason: string;
  /** What the row held, where that shows the fault. */
  value?: string;
}

export type SourceRows = AsyncIterable<SourceRow | SkippedRow> | Iterable<SourceRow | SkippedRow>;

export type Field = Exclude<keyof SourceRow, 'line' | 'kind'>;

/** What each field is called in Open Beauty Facts and in shops' own tables, in order of preference. */
export const FIELD_NAMES: Record<Field, readonly string[]> = {
  barcode: ['barcode', 'ean', 'ean13', 'gtin', 'upc', 'code'],
  name: ['product_name', 'name', 'product', 'title'],
  brand: ['brands', 'brand'],
  quantity: ['quantity', 'size'],
  categories: ['categories', 'categories_tags', 'category'],
  ingredientsText: ['ingredients_text', 'ingredientsText', 'ingredients', 'inci'],
  imageUrl: ['image_url', 'imageUrl', 'image_front_url', 'image'],
};
