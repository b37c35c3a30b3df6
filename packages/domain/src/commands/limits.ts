/** The most that one user can keep. Each is far above real use, and bounds the work of a sync. */
export const LIMITS = {
  lists: 100,
  saved: 10_000,
  ownProducts: 2_000,
  notes: 10_000,
  stepsPerRoutine: 50,
  dismissedAdvice: 5_000,
  /** One phone stops at `MAX_AVOID_ENTRIES`; only entries from several phones at once go past that. */
  mergedAvoidEntries: 200,
  photos: 10_000,
  /** Every record ever made, ticks and deleted ones included. */
  records: 1_000_000,
} as const;
