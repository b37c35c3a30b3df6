import { type } from 'arktype';
import { PERIODS, WEEKDAYS } from '../choices.ts';
import { MAX_LABEL_LENGTH } from '../limits.ts';
import { ProductId } from './product.ts';
import { AvoidEntry } from './profile.ts';
import { Day, Instant, Uuid, requiredText, text } from './text.ts';

export const ListId = Uuid.or("'owned' | 'wishlist' | 'finished'");
export const ListName = requiredText(40, 'Enter a name for the list');
export const CollectionList = type({ id: ListId, name: ListName, isDefault: 'boolean' });
export type CollectionList = typeof CollectionList.infer;

/** Its identity is the list and the product: `id` is `savedId(listId, productId)`. */
export const SavedProduct = type({ id: 'string', productId: ProductId, listId: ListId, savedAt: Instant });
export type SavedProduct = typeof SavedProduct.infer;

export const Period = type.enumerated(...PERIODS);
export type Period = typeof Period.infer;

export const Weekday = type.enumerated(...WEEKDAYS);
export type Weekday = typeof Weekday.infer;

export const StepDetails = type({
  label: text(30),
  'note?': text(300),
  /** Absent for a step that runs every day. */
  'days?': Weekday.array().atLeastLength(1).atMostLength(WEEKDAYS.length),
});
export type StepDetails = typeof StepDetails.infer;

/** Orders rows, from 0. There can be gaps. */
const Position = type('0 <= number.integer <= 1000000000');

export const RoutineStep = StepDetails.and({
  id: Uuid,
  period: Period,
  productId: ProductId,
  position: Position,
});
export type RoutineStep = typeof RoutineStep.infer;

export const Reaction = type("'reacted' | 'fine'");
export type Reaction = typeof Reaction.infer;

/** What the user has recorded about a product. `id` is the product's. */
export const ProductNote = type({
  id: ProductId,
  'reaction?': Reaction,
  /** The list that the reaction is about, once the saved copy has moved on to a newer one. */
  'markedFormula?': text(MAX_LABEL_LENGTH),
  'openedOn?': Day,
  'monthsAfterOpening?': '1 <= number.integer <= 60',
});
export type ProductNote = typeof ProductNote.infer;

/** One entry of the avoid list. `id` is the entry without differences of case and spacing. */
export const AvoidedIngredient = type({ id: text(200), entry: AvoidEntry, position: Position });
export type AvoidedIngredient = typeof AvoidedIngredient.infer;

export const DismissedAdvice = type({ id: text(200) });
export type DismissedAdvice = typeof DismissedAdvice.infer;
