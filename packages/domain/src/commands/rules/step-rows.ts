import { PERIODS, WEEKDAYS } from '../../choices.ts';
import type { Period, RoutineStep, StepDetails } from '../../schemas/records.ts';
import type { Draft } from '../draft.ts';
import { LIMITS } from '../../limits.ts';
import { tooMany } from '../refusals.ts';
import { stepsOf } from '../select.ts';

export function checkRoomForSteps(draft: Draft, added: readonly { period: Period }[]) {
  const overflows = (period: Period) => {
    const more = added.filter((step) => step.period === period).length;
    return more > 0 && stepsOf(draft.state, period).length + more > LIMITS.stepsPerRoutine;
  };
  return PERIODS.some(overflows) ? tooMany(LIMITS.stepsPerRoutine, 'steps in a routine') : undefined;
}

/** Stores days in the week's order, and all seven as none, so that each schedule has one form. */
export function putStep(
  draft: Draft,
  { id, period, productId, position }: Omit<RoutineStep, keyof StepDetails>,
  details: StepDetails,
) {
  const note = details.note?.trim();
  const days = WEEKDAYS.filter((day) => details.days?.includes(day) ?? true);
  draft.put('steps', {
    id,
    period,
    productId,
    position,
    label: details.label.trim(),
    ...(note && { note }),
    ...(days.length < WEEKDAYS.length && { days }),
  });
}
