import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { WEEKDAYS } from '../choices.ts';
import { alternate, describeConflict, findConflicts } from './conflicts.ts';
import { ACID, item, RETINOL, VITAMIN_C } from './testing/items.ts';

const withFix = (routine, conflict) => {
  const { schedules } = alternate(conflict, routine);
  return routine.map((each) => {
    const days = schedules.find(({ stepId }) => stepId === each.step.id)?.days;
    return days ? { ...each, step: { ...each.step, days } } : each;
  });
};
const fixedDays = (...routine) =>
  withFix(routine, findConflicts(routine)[0]).map(({ step }) => step.days.join(' '));

test('a warning names both products and both ingredients, and says what to do', () => {
  const conflicts = findConflicts([item(1, ACID), item(2), item(3, RETINOL)]);
  expect(conflicts.map((conflict) => describeConflict(conflict).message)).toEqual([
    'Retinol and Glycolic Acid can irritate your skin when used together. Use them on different days.\n• Retinol is in Cream 3\n• Glycolic Acid is in Cream 1',
  ]);
});

test('vitamin C conflicts with an exfoliant, and not with a retinoid', () => {
  expect(findConflicts([item(1, VITAMIN_C), item(2, ACID)])).toMatchObject([{ kind: 'vitamin C' }]);
  expect(findConflicts([item(1, VITAMIN_C), item(2, RETINOL)])).toEqual([]);
});

test('a product never conflicts with itself, even in two steps', () => {
  const both = item(1, { ...RETINOL, ...ACID });
  expect(findConflicts([both, { ...both, step: item(2).step }])).toEqual([]);
  expect(findConflicts([both, item(2, { ...VITAMIN_C, ...ACID })])).toMatchObject([{ kind: 'retinoid' }]);
});

test('steps conflict only if they share a day', () => {
  const retinol = item(1, RETINOL, { days: ['mon', 'thu'] });
  expect(findConflicts([retinol, item(2, ACID, { days: ['tue', 'sun'] })])).toEqual([]);
  expect(findConflicts([retinol, item(2, ACID, { days: ['thu'] })])).toHaveLength(1);
});

test('alternating splits the week, and respects days already chosen', () => {
  expect(fixedDays(item(1, RETINOL), item(2, ACID))).toEqual(['mon wed fri sun', 'tue thu sat']);
  expect(fixedDays(item(1, RETINOL), item(2, ACID, { days: ['sun'] }))).toEqual([
    'mon tue wed thu fri sat',
    'sun',
  ]);
  expect(fixedDays(item(1, RETINOL, { days: ['mon'] }), item(2, ACID, { days: ['mon'] }))).toEqual([
    'mon',
    'tue',
  ]);
});

test('alternating ends the conflict, leaves each step a day, and adds no conflict', () => {
  const step = fc.tuple(
    fc.constantFrom(RETINOL, ACID, VITAMIN_C),
    fc.subarray([...WEEKDAYS], { minLength: 1 }),
  );
  const pairs = (routine) =>
    findConflicts(routine).map(({ active, exfoliant }) => active.step.id + exfoliant.step.id);
  fc.assert(
    fc.property(fc.array(step, { minLength: 2, maxLength: 5 }), (steps) => {
      const routine = steps.map(([actives, days], n) => item(n, actives, { days }));
      const [conflict] = findConflicts(routine);
      fc.pre(conflict !== undefined);
      const fixed = withFix(routine, conflict);
      expect(fixed.every(({ step }) => step.days.length > 0)).toBe(true);
      expect(pairs(fixed)).not.toContain(pairs(routine)[0]);
      if (conflict.exfoliant.step.days.length > 1)
        expect(pairs(routine)).toEqual(expect.arrayContaining(pairs(fixed)));
    }),
    { seed: 7, numRuns: 300 },
  );
});
