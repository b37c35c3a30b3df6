import type { EditOf } from '@skinscan/domain/commands/command';
import type { RoutineItem } from '@skinscan/domain/routines/routine';
import type { Period } from '@skinscan/domain/schemas/records';

export const reorder = (period: Period, items: readonly RoutineItem[]): EditOf<'step.reorder'> => ({
  type: 'step.reorder',
  period,
  stepIds: items.map(({ step }) => step.id),
});

export const addAgain = ({
  step: { id, period, label, note, days },
  product,
}: RoutineItem): EditOf<'step.add'> => ({
  type: 'step.add',
  stepId: id,
  period,
  product,
  details: { label, note, days },
});
