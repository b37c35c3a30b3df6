import { tickId } from '../ids.ts';
import type { PhotoDetails } from '../../schemas/history.ts';
import type { Rules } from './rule.ts';

function photoDetails({ note, rating }: PhotoDetails): PhotoDetails {
  const trimmed = note?.trim();
  return { ...(trimmed && { note: trimmed }), ...(rating && { rating }) };
}

/** These never read the state: what was done on a day stays done, whatever becomes of the step. */
export const historyRules: Rules<'tick' | 'photo'> = {
  'tick.set'({ day, period, steps, done }, { effects }) {
    for (const { stepId, productId } of steps) {
      const id = tickId(day, stepId);
      effects.push({ kind: 'ticks', id, row: done ? { id, day, period, stepId, productId } : null });
    }
  },

  'photo.add'({ photoId: id, takenAt, details }, { effects }) {
    effects.push({ kind: 'photos', id, op: 'add', takenAt, details: photoDetails(details) });
  },

  'photo.edit'({ photoId: id, details, before }, { effects }) {
    effects.push({
      kind: 'photos',
      id,
      op: 'edit',
      details: photoDetails(details),
      before: before && photoDetails(before),
    });
  },

  'photo.delete'({ photoId: id }, { effects }) {
    effects.push({ kind: 'photos', id, op: 'delete' });
  },
};
