import { copyTable, type Table, type UserState } from '@skinscan/domain/commands/state';
import equal from 'fast-deep-equal';

function shareRows(before: Table<object>, after: Table<object>): Table<object> {
  if (before === after) return before;
  const shared = copyTable<object>();
  const entries = Object.entries(after);
  let same = entries.length === Object.keys(before).length;
  for (const [id, row] of entries) {
    const old = before[id];
    if (old && equal(old, row)) shared[id] = old;
    else [shared[id], same] = [row, false];
  }
  return same ? before : shared;
}

/** `after`, built from the objects of `before` wherever they are equal, so that screens redraw only what changed. */
export function keepIdentity(before: UserState, after: UserState): UserState {
  const parts = (Object.keys(after) as (keyof UserState)[]).map((name) => {
    if (name !== 'profile') return [name, shareRows(before[name], after[name])] as const;
    return [name, equal(before.profile, after.profile) ? before.profile : after.profile] as const;
  });
  return parts.every(([name, part]) => part === before[name])
    ? before
    : { ...after, ...Object.fromEntries(parts) };
}
