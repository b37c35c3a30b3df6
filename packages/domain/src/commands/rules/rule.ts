import type { Edit, EditOf, Refusal } from '../command.ts';
import type { Draft } from '../draft.ts';
import type { HistoryEffect } from '../history.ts';

export interface RuleContext {
  draft: Draft;
  /** When the user made the edit, by the phone's clock. */
  at: string;
  /** The best clock at hand: the server's, where the server is applying the edit. */
  now: string;
  /** The edit was accepted on a phone that may not have seen this state. */
  merging: boolean;
  effects: HistoryEffect[];
}

/** A rule refuses before it writes anything, since nothing is rolled back. */
export type Rule<Type extends Edit['type']> = (edit: EditOf<Type>, context: RuleContext) => Refusal | void;

export type Rules<Subject extends string> = {
  [Type in Extract<Edit['type'], `${Subject}.${string}`>]: Rule<Type>;
};
