import type { PhotoDetails, ProgressPhoto } from '../schemas/history.ts';
import type { Product } from '../schemas/product.ts';
import type { Period } from '../schemas/records.ts';
import type { Change } from '../schemas/sync.ts';
import type { Command, Refusal } from './command.ts';
import { mergeFields } from './merge.ts';
import { duplicate, gone } from './refusals.ts';
import { productFor } from './select.ts';
import type { UserState } from './state.ts';

export type PhotoEffect = { kind: 'photos'; id: string } & (
  | { op: 'add'; takenAt: string; details: PhotoDetails }
  | { op: 'edit'; details: PhotoDetails; before?: PhotoDetails }
  | { op: 'delete' }
);

/** What a command does to the histories, which are too long to be part of the state. */
export type HistoryEffect = Change<'ticks' | 'routineChanges'> | PhotoEffect;

/** `current` is null for a deleted photo, which never comes back, and undefined for an unknown one. */
export function applyToPhoto(
  current: ProgressPhoto | null | undefined,
  effect: PhotoEffect,
): { photo: ProgressPhoto | null } | { refusal: Refusal } {
  if (effect.op === 'delete') return { photo: null };
  const { id, details } = effect;
  if (effect.op === 'edit') {
    if (!current) return { refusal: gone('photo') };
    const merged = effect.before ? mergeFields<PhotoDetails>(current, effect.before, details) : details;
    return { photo: { id, takenAt: current.takenAt, uploadState: current.uploadState, ...merged } };
  }
  if (current === null) return { refusal: gone('photo') };
  if (current) return { refusal: duplicate('That photo is already in your timeline.') };
  return { photo: { id, takenAt: effect.takenAt, uploadState: 'pending', ...details } };
}

type Members = Map<string, { period: Period; product: Product }>;

/** Which products are in which routine. */
export function routineMembers(state: UserState): Members {
  const members: Members = new Map();
  for (const { period, productId } of Object.values(state.steps)) {
    const product = productFor(state, productId);
    if (product) members.set(`${period}_${productId}`, { period, product });
  }
  return members;
}

export function routineChanges(command: Command, before: Members, after: Members): HistoryEffect[] {
  const onlyIn = (members: Members, others: Members, change: 'entered' | 'left') =>
    [...members]
      .filter(([key]) => !others.has(key))
      .map(([key, { period, product }]): HistoryEffect => {
        const id = `${command.id}_${key}`;
        const row = { id, at: command.at, period, productId: product.id, productName: product.name, change };
        return { kind: 'routineChanges', id, row };
      });
  return [...onlyIn(before, after, 'left'), ...onlyIn(after, before, 'entered')];
}
