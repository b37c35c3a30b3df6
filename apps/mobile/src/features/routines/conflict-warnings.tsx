import {
  alternate,
  describeConflict,
  findConflicts,
  type Conflict,
} from '@skinscan/domain/routines/conflicts';
import type { RoutineItem } from '@skinscan/domain/routines/routine';
import type { Period } from '@skinscan/domain/schemas/records';
import { useState } from 'react';
import { useEdit } from '@/features/account/use-edit';
import { Button } from '@/ui/button';
import { Callout } from '@/ui/callout';
import { Inset } from '@/ui/layout';
import { count } from '@/ui/words';
import { offerUndo } from '@/ui/offer-undo';

/** More would push the steps off the screen, and one fix often ends several. */
const SHOWN_AT_FIRST = 2;

export function ConflictWarnings({ routine, period }: { routine: readonly RoutineItem[]; period: Period }) {
  const edit = useEdit();
  const [showAll, setShowAll] = useState(false);
  const conflicts = findConflicts(routine);
  const shown = showAll ? conflicts : conflicts.slice(0, SHOWN_AT_FIRST);

  async function fix(conflict: Conflict) {
    const schedules = [conflict.active, conflict.exfoliant].map(({ step }) => ({
      stepId: step.id,
      days: step.days,
    }));
    if (await edit(alternate(conflict, routine)))
      offerUndo('They now run on different days.', () => edit({ type: 'step.setDays', schedules }));
  }

  return (
    <>
      {shown.map((conflict) => (
        <Callout
          key={conflict.active.step.id + conflict.exfoliant.step.id}
          tone="fair"
          {...describeConflict(conflict)}
        >
          <Button
            kind="link"
            label={period === 'evening' ? 'Alternate nights' : 'Alternate mornings'}
            onPress={() => fix(conflict)}
          />
        </Callout>
      ))}
      {conflicts.length > shown.length && (
        <Inset>
          <Button
            kind="link"
            label={`Show ${count(conflicts.length - shown.length, 'more conflict')}`}
            onPress={() => setShowAll(true)}
          />
        </Inset>
      )}
    </>
  );
}
