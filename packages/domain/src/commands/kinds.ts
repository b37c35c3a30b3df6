/** Every kind of record that syncs. A record refers only to kinds that come before its own. */
export const STATE_KINDS = [
  'profile',
  'avoided',
  'lists',
  'ownProducts',
  'copies',
  'saved',
  'notes',
  'steps',
  'dismissedAdvice',
] as const;
export const KINDS = [...STATE_KINDS, 'ticks', 'routineChanges', 'photos'] as const;

export type Kind = (typeof KINDS)[number];
export type StateKind = (typeof STATE_KINDS)[number];

export const isStateKind = (kind: string): kind is StateKind => STATE_KINDS.includes(kind as StateKind);
