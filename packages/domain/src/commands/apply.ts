import { type } from 'arktype';
import { Command, type Edit, type Refusal } from './command.ts';
import { Draft } from './draft.ts';
import { routineChanges, routineMembers, type HistoryEffect } from './history.ts';
import { invalid } from './refusals.ts';
import { historyRules } from './rules/histories.ts';
import { listRules } from './rules/lists.ts';
import { productRules } from './rules/products.ts';
import { profileRules } from './rules/profile.ts';
import type { Rule } from './rules/rule.ts';
import { savedRules } from './rules/saved.ts';
import { stepRules } from './rules/steps.ts';
import type { UserState } from './state.ts';

const RULES: { [Type in Edit['type']]: Rule<Type> } = {
  ...profileRules,
  ...productRules,
  ...listRules,
  ...savedRules,
  ...stepRules,
  ...historyRules,
};

export interface ApplyOptions {
  /** For a command out of an outbox: its phone accepted it, perhaps without having seen this state. */
  merging?: boolean;
  /** The server's clock, where the server is applying the command. */
  now?: string;
}

export interface Outcome {
  refusal: Refusal | null;
  effects: HistoryEffect[];
}

/** Every rule of editing, for phone and server alike. A refused command leaves the same state. */
export function apply(
  state: UserState,
  command: Command,
  options?: ApplyOptions,
): Outcome & { state: UserState } {
  const draft = new Draft(state);
  return { ...applyTo(draft, command, options), state: draft.state };
}

/** `apply` for a run of commands, which share one draft so that each table is copied once. */
export function applyTo(draft: Draft, command: Command, options: ApplyOptions = {}): Outcome {
  const { edit, at } = command;
  const effects: HistoryEffect[] = [];
  const before = routineMembers(draft.state);
  const rule = RULES[edit.type] as Rule<Edit['type']>;
  const refusal = rule(edit, {
    draft,
    at,
    now: options.now ?? at,
    merging: options.merging ?? false,
    effects,
  });
  if (refusal) return { refusal, effects: [] };
  return {
    refusal: null,
    effects: [...effects, ...routineChanges(command, before, routineMembers(draft.state))],
  };
}

export function parseCommand(input: unknown): { command: Command } | { refusal: Refusal } {
  const command = Command(input);
  if (!(command instanceof type.errors)) return { command };
  const [first] = command.issues;
  // Only the messages written for forms are fit to show; the rest describe the schema.
  const reason =
    first?.code === 'predicate' || first?.code === 'maxLength' ? first.message : 'It could not be read';
  return { refusal: invalid(`That change is not valid. ${reason}.`) };
}
