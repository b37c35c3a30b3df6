import type { Product } from '../schemas/product.ts';
import type { SkinProfile } from '../schemas/profile.ts';
import { DEFAULT_LISTS } from '../choices.ts';
import type {
  AvoidedIngredient,
  CollectionList,
  DismissedAdvice,
  ProductNote,
  RoutineStep,
  SavedProduct,
} from '../schemas/records.ts';

export type Table<Row> = Readonly<Record<string, Row>>;

/** Everything of a user's that syncs as one snapshot. A table that a command leaves alone keeps its identity. */
export interface UserState {
  readonly profile: SkinProfile | null;
  /** The source of `profile.avoidList`. Each entry is a record of its own, so that none is overwritten. */
  readonly avoided: Table<AvoidedIngredient>;
  readonly lists: Table<CollectionList>;
  readonly saved: Table<SavedProduct>;
  readonly steps: Table<RoutineStep>;
  /** Products that the user added. Each overlays the catalogue's record with the same id. */
  readonly ownProducts: Table<Product>;
  /** Catalogue products as they were when saved or noted, to fall back on and to spot a changed formula. */
  readonly copies: Table<Product>;
  readonly notes: Table<ProductNote>;
  readonly dismissedAdvice: Table<DismissedAdvice>;
}

export type TableName = Exclude<keyof UserState, 'profile'>;

/** Tables have no prototype, so that ids such as `__proto__` and `constructor` are ordinary keys. */
export const copyTable = <Row>(table?: Table<Row>): Record<string, Row> =>
  Object.assign(Object.create(null), table);

/** The default lists are never stored: every state starts with them. */
export const EMPTY_STATE: UserState = {
  profile: null,
  avoided: copyTable(),
  lists: copyTable(
    Object.fromEntries(
      Object.entries(DEFAULT_LISTS).map(([id, name]) => [id, { id, name, isDefault: true }]),
    ),
  ),
  saved: copyTable(),
  steps: copyTable(),
  ownProducts: copyTable(),
  copies: copyTable(),
  notes: copyTable(),
  dismissedAdvice: copyTable(),
};
