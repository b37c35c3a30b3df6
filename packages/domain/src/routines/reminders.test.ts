import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { tickId } from '../commands/ids.ts';
import { NO_REMINDERS, planReminders } from './reminders.ts';
import { item } from './testing/items.ts';

beforeEach(() => vi.stubEnv('TZ', 'Europe/London'));
afterEach(() => vi.unstubAllEnvs());

const { step } = item(1, {}, { days: ['wed', 'sat'] });
const state = { steps: { [step.id]: step } };
const WEDNESDAY = '2027-03-24';
const done = [{ id: tickId(WEDNESDAY, step.id) }];
const at = (hour) => ({ morning: { on: true, hour: 7, minute: 0 }, evening: { on: true, hour, minute: 15 } });
const weekly = (weekday, hour) => ({ period: 'evening', weekday, hour, minute: 15 });

test('nothing is planned until asked for, and then only on days that have steps', () => {
  const now = new Date(`${WEDNESDAY}T20:00Z`);
  expect(planReminders(NO_REMINDERS, state, [], now)).toEqual([]);
  expect(planReminders(at(21), state, [], now)).toEqual([weekly('wed', 21), weekly('sat', 21)]);
});

test('a routine done early is next mentioned a week later, by the wall clock across a clock change', () => {
  expect(planReminders(at(21), state, done, new Date(`${WEDNESDAY}T20:00Z`))).toEqual([
    { period: 'evening', at: new Date('2027-03-31T21:15+01:00') },
    weekly('sat', 21),
  ]);
  expect(planReminders(at(21), state, done, new Date(`${WEDNESDAY}T22:00Z`))).toEqual([
    weekly('sat', 21),
    weekly('wed', 21),
  ]);
});

test('a reminder after midnight belongs to the evening before', () => {
  const now = new Date(`${WEDNESDAY}T23:00Z`);
  expect(planReminders(at(0), state, [], now)).toEqual([weekly('thu', 0), weekly('sun', 0)]);
  expect(planReminders(at(0), state, done, now)[0]).toHaveProperty('at');
});
