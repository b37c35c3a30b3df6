import { duplicate, gone } from '../refusals.ts';
import { nextPosition, savedEntries, stepsOf } from '../select.ts';
import type { Rules } from './rule.ts';
import { save } from './saved.ts';
import { checkRoomForSteps, putStep } from './step-rows.ts';

export const stepRules: Rules<'step'> = {
  'step.add'({ stepId, period, product, details }, { draft, at }) {
    if (draft.state.steps[stepId]) return duplicate('That step is already in the routine.');
    const isSaved = savedEntries(draft.state, product.id).length > 0;
    const refusal =
      checkRoomForSteps(draft, [{ period }]) ?? (isSaved ? undefined : save(draft, 'owned', product, at));
    if (refusal) return refusal;
    const position = nextPosition(stepsOf(draft.state, period));
    putStep(draft, { id: stepId, period, productId: product.id, position }, details);
  },

  'step.edit'({ stepId, details }, { draft }) {
    const step = draft.state.steps[stepId];
    return step ? putStep(draft, step, details) : gone('step');
  },

  'step.delete': ({ stepId }, { draft }) => draft.remove('steps', stepId),

  // The named steps share out the places that they hold, so a step added on another phone stays where it is.
  'step.reorder'({ period, stepIds }, { draft }) {
    const steps = stepsOf(draft.state, period);
    const named = new Set(stepIds);
    const waiting = [...named].flatMap((id) => steps.find((step) => step.id === id) ?? []);
    steps.forEach((step, position) =>
      draft.put('steps', { ...((named.has(step.id) && waiting.shift()) || step), position }),
    );
  },

  'step.setDays'({ schedules }, { draft }) {
    for (const { stepId, days } of schedules) {
      const step = draft.state.steps[stepId];
      if (step) putStep(draft, step, { ...step, days });
    }
  },
};
