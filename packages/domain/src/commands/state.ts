import type { Product } from '../schemas/product.ts';
import type { SkinProfile } from '../schemas/profile.ts';
import type { CollectionList, ProductNote, RoutineStep, SavedProduct } from '../schemas/records.ts';

export type Table<Row> = Readonly<Record<string, Row>>;

/** Everything of a user's that syncs as one snapshot. A table that a command leaves alone keeps its identity. */
export interface UserState {
  readonly profile: SkinProfile | null;
  readonly lists: Table<CollectionList>;
  readonly saved: Table<SavedProduct>;
  readonly steps: Table<RoutineStep>;
  /** Products that the user added. Each overlays the catalogue's record with the same id. */
  readonly ownProducts: Table<Product>;
  /** Catalogue products as they were when saved or noted, to fall back on and to spot a changed formula. */
  readonly copies: Table<Product>;
  readonly notes: Table<ProductNote>;
  readonly dismissedAdvice: Table<{ id: string }>;
}
