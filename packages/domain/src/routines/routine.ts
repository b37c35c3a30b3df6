import type { Product } from '../schemas/product.ts';
import type { RoutineStep } from '../schemas/records.ts';
import type { Actives } from './actives.ts';

/** A step with what the rules need to know of its product. A routine is these, in order. */
export interface RoutineItem {
  step: RoutineStep;
  product: Product;
  actives: Actives;
}
