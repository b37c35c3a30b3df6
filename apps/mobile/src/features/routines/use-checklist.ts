import { isDueOn } from '@skinscan/domain/routines/days';
import type { Period } from '@skinscan/domain/schemas/records';
import { useEdit } from '@/features/account/use-edit';
import { useSteps } from './use-routine';
import { useTicks } from './use-ticks';

/** One routine on one day: the steps that are due or were done, and the way to tick them. */
export function useChecklist(day: string, period: Period, tell?: (why: string) => void) {
  const edit = useEdit(tell);
  const steps = useSteps(period);
  const stored = useTicks(day);
  const ticks = (stored ?? []).filter((tick) => tick.day === day && tick.period === period);
  const lines = steps
    .map((item) => ({ ...item, done: ticks.some(({ stepId }) => stepId === item.step.id) }))
    .filter(({ step, done }) => done || isDueOn(step, day));

  return {
    isLoaded: stored !== undefined,
    hasSteps: steps.length > 0,
    lines,
    left: lines.filter(({ done }) => !done),
    /** How many ticks are for steps that have since left the routine. */
    removed: ticks.length - lines.filter(({ done }) => done).length,
    setDone: (chosen: typeof lines, done: boolean) =>
      edit({
        type: 'tick.set',
        day,
        period,
        steps: chosen.map(({ step }) => ({ stepId: step.id, productId: step.productId })),
        done,
      }),
  };
}
export type Checklist = ReturnType<typeof useChecklist>;
