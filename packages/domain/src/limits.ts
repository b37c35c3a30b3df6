// Kept apart from the schemas that enforce them, since loading a schema compiles it and slows the app's start.

export const MAX_LABEL_LENGTH = 20_000;
export const MAX_NAME_LENGTH = 120;

export const MAX_AVOID_ENTRIES = 20;
export const MAX_AVOID_LENGTH = 40;

export const SEARCH_PAGE_SIZE = 20;
export const MIN_QUERY_LENGTH = 2;

export const MAX_SYNC_BYTES = 1024 * 1024;
export const MAX_COMMANDS_PER_SYNC = 100;
export const HISTORY_PAGE_SIZE = 2_000;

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
