import { expect, test } from 'vitest';
import { parseCommand } from './apply.ts';
import { AT, createList, uuid } from './testing/editor.ts';

test.each([
  [createList(1, ' '), 'Enter a name for the list.'],
  [createList(1, 'x'.repeat(41)), 'Use at most 40 characters.'],
  [{ type: 'from.a.later.version' }, 'It could not be read.'],
  [null, 'It could not be read.'],
])('%j is refused in words for the user', (edit, reason) => {
  expect(parseCommand({ id: uuid(1), at: AT, edit }).refusal).toEqual({
    code: 'invalid',
    message: `That change is not valid. ${reason}`,
  });
});
