import type { UserState } from '../commands/state.ts';
import { PRODUCT_KINDS } from '../choices.ts';
import type { ProductKind } from '../schemas/product.ts';
import type { Period } from '../schemas/records.ts';
import type { RoutineItem } from './routine.ts';

/** `id` is what a dismissal stores, so its form must not change. */
export type Advice = { id: string; message: string } & (
  | { kind: 'morning retinoid'; item: RoutineItem }
  | { kind: 'no sunscreen' }
  | { kind: 'order'; stepIds: string[] }
);

export type Routines = Record<Period, readonly RoutineItem[]>;

/** Thin to thick. Masks, lip and body products have no one right place, and stay where they are. */
const LAYERS: readonly ProductKind[] = ['cleanser', 'toner', 'serum', 'eye care', 'moisturiser', 'sunscreen'];

/** A label that names a kind corrects the catalogue, whose kinds are guessed from names. */
const kindOf = ({ step, product }: RoutineItem) =>
  PRODUCT_KINDS.find((kind) => kind === step.label.toLowerCase().replace('moisturizer', 'moisturiser')) ??
  product.kind;

function protectsFace(item: RoutineItem) {
  const kind = kindOf(item);
  return (
    kind === 'sunscreen' ||
    (kind !== 'lip' && kind !== 'body' && /\b(?:spf|fps|lsf)\s*\d/i.test(item.product.name))
  );
}

const morningRetinoids = (morning: readonly RoutineItem[]): Advice[] =>
  morning
    .filter(({ actives }) => actives.retinoid)
    .map((item) => ({
      kind: 'morning retinoid',
      id: `morning-retinoid:${item.product.id}`,
      message: `${item.actives.retinoid} in ${item.product.name} is best used in the evening, since daylight breaks most retinoids down.`,
      item,
    }));

function noSunscreen(routines: Routines, period: Period): Advice[] {
  // The morning answers for both routines, since that is where the sunscreen goes.
  const inUse = period === 'morning' ? [...routines.morning, ...routines.evening] : routines.evening;
  const item = inUse.find(({ actives }) => actives.retinoid ?? actives.exfoliant);
  if (!item || routines.morning.some(protectsFace)) return [];
  const ingredient = item.actives.retinoid ?? item.actives.exfoliant;
  const message = `Your morning routine has no sunscreen. ${ingredient} in ${item.product.name} can make skin more sensitive to the sun.`;
  return [{ kind: 'no sunscreen', id: 'no-sunscreen', message }];
}

function order(routine: readonly RoutineItem[], period: Period): Advice[] {
  const layer = (item: RoutineItem) => LAYERS.indexOf(kindOf(item));
  const layered = routine.filter((item) => layer(item) >= 0);
  const sorted = [...layered].sort((a, b) => layer(a) - layer(b));
  if (sorted.every((item, at) => item === layered[at])) return [];
  const kinds = [...new Set(sorted.map(kindOf))];
  return [
    {
      kind: 'order',
      id: `order:${period}`,
      message: `The usual order is ${kinds.join(', then ')}.`,
      stepIds: sorted.map(({ step }) => step.id),
    },
  ];
}

/** The advice for one routine that the user has not dismissed, the weightiest first. */
export const adviceFor = (
  routines: Routines,
  period: Period,
  dismissed: UserState['dismissedAdvice'],
): Advice[] =>
  [
    ...(period === 'morning' ? morningRetinoids(routines.morning) : []),
    ...noSunscreen(routines, period),
    ...order(routines[period], period),
  ].filter(({ id }) => !dismissed[id]);
