import { adviceFor, type Advice, type Routines } from '@skinscan/domain/routines/advice';
import type { RoutineItem } from '@skinscan/domain/routines/routine';
import type { Period } from '@skinscan/domain/schemas/records';
import { useMutation } from '@tanstack/react-query';
import { useClient, useUserState } from '@/features/account/context';
import { useEdit } from '@/features/account/use-edit';
import { Button } from '@/ui/button';
import { Callout } from '@/ui/callout';
import { Section } from '@/ui/layout';
import { openAddStep } from './links';
import { offerUndo } from '@/ui/offer-undo';
import { addAgain, reorder } from './step-edits';

const ACTIONS = {
  order: 'Use this order',
  'no sunscreen': 'Add a sunscreen',
  'morning retinoid': 'Move to evening',
};

export function AdviceNotes({ routines, period }: { routines: Routines; period: Period }) {
  const { ports } = useClient();
  const edit = useEdit();
  const advice = adviceFor(
    routines,
    period,
    useUserState((state) => state.dismissedAdvice),
  );

  async function moveToEvening(item: RoutineItem) {
    const isThere = routines.evening.some(({ product }) => product.id === item.product.id);
    const stepId = ports.newId();
    if (!isThere && !(await edit({ ...addAgain(item), stepId, period: 'evening' }))) return;
    if (!(await edit({ type: 'step.delete', stepId: item.step.id }))) return;
    const message = isThere
      ? 'Morning step deleted. The product is already in your evening routine.'
      : 'Moved to your evening routine.';
    offerUndo(message, async () => {
      if (!(await edit(addAgain(item)))) return;
      await edit(reorder('morning', routines.morning));
      if (!isThere) await edit({ type: 'step.delete', stepId });
    });
  }

  const follow = useMutation({
    async mutationFn(note: Advice) {
      if (note.kind === 'no sunscreen') openAddStep('morning');
      else if (note.kind === 'morning retinoid') await moveToEvening(note.item);
      else if (await edit({ type: 'step.reorder', period, stepIds: note.stepIds }))
        offerUndo('Steps reordered.', () => edit(reorder(period, routines[period])));
    },
  });

  if (advice.length === 0) return null;
  return (
    <Section title="Suggestions">
      {advice.map((note) => (
        <Callout key={note.id} tone="neutral" icon="lightbulb-outline" message={note.message}>
          <Button
            kind="link"
            label={ACTIONS[note.kind]}
            disabled={follow.isPending}
            onPress={() => follow.mutate(note)}
          />
          <Button
            kind="link"
            label="Dismiss"
            hint={`Dismiss: ${note.message}`}
            onPress={() => edit({ type: 'advice.dismiss', adviceId: note.id })}
          />
        </Callout>
      ))}
    </Section>
  );
}
