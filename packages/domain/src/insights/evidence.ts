import type { Inquiry, Suspect } from './suspects.ts';

export type Strength = 'very thin' | 'thin' | 'fair';

/** Marks are never proof, so the scale stops at "fair". */
export function strengthOf({ reacted, fine, suspects: [first] }: Inquiry): Strength {
  if (!first || first.reacted < 2 || fine < 2) return 'very thin';
  const fitsEveryMark = first.reacted === reacted && first.fine === 0;
  return fitsEveryMark && reacted >= 3 && fine >= 5 ? 'fair' : 'thin';
}

function howMany(holding: number, total: number): string {
  if (total === 1) return holding === 1 ? 'In the one product' : 'Not in the one product';
  if (holding === total) return total === 2 ? 'In both products' : `In all ${total} products`;
  if (holding === 0) return total === 2 ? 'In neither product' : `In none of the ${total} products`;
  return `In ${holding} of the ${total} products`;
}

/** "In all 3 products you reacted to. In none of the 5 products you found fine." */
export function evidenceFor(suspect: Suspect, { reacted, fine }: Inquiry): string {
  const against = `${howMany(suspect.reacted, reacted)} you reacted to.`;
  return fine === 0 ? against : `${against} ${howMany(suspect.fine, fine)} you found fine.`;
}
