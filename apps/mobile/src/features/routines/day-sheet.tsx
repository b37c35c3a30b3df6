import { PERIODS } from '@skinscan/domain/choices';
import type { Period } from '@skinscan/domain/schemas/records';
import { useState } from 'react';
import { Footnote } from '@/ui/footnote';
import { FormError } from '@/ui/form';
import { Section } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { capitalise, count } from '@/ui/words';
import { TickRows } from './tick-rows';
import { useChecklist } from './use-checklist';
import { dayName } from './words';

export function DaySheet({ day, onClose }: { day: string; onClose(): void }) {
  return (
    <Sheet title={dayName(day)} onClose={onClose}>
      {PERIODS.map((period) => (
        <DayRoutine key={period} day={day} period={period} />
      ))}
    </Sheet>
  );
}

function DayRoutine({ day, period }: { day: string; period: Period }) {
  const [failure, setFailure] = useState<string>();
  const { lines, removed, setDone } = useChecklist(day, period, setFailure);
  const remark =
    removed > 0
      ? `Ticked then, and since removed: ${count(removed, 'step')}.`
      : lines.length === 0 && 'No steps on this day.';
  return (
    <Section title={capitalise(period)}>
      <FormError message={failure} />
      <TickRows lines={lines} setDone={setDone} />
      {remark && <Footnote>{remark}</Footnote>}
    </Section>
  );
}
