import type { Period } from '@skinscan/domain/schemas/records';
import { useState } from 'react';
import { Button } from '@/ui/button';
import { Section } from '@/ui/layout';
import { Row } from '@/ui/row';
import { capitalise } from '@/ui/words';
import { openRoutine } from './links';
import { TickRows } from './tick-rows';
import { useChecklist, type Checklist } from './use-checklist';
import { useRoutineTime } from './use-routine-time';
import { PERIOD_ICONS } from './words';

/** Home's part: the routine for this time of day. */
export function TodayRoutine() {
  const { day, period, lastNight } = useRoutineTime();
  return (
    <>
      {lastNight && <LastNight key={lastNight} day={lastNight} />}
      <Current key={`${day} ${period}`} day={day} period={period} />
    </>
  );
}

function LastNight({ day }: { day: string }) {
  const checklist = useChecklist(day, 'evening');
  // Once offered it stays, so that the last tick can be undone.
  const [offered, setOffered] = useState(false);
  if (!offered && checklist.isLoaded && checklist.left.length > 0) setOffered(true);
  return (
    offered && checklist.lines.length > 0 && <Ticking title="Last night’s routine" checklist={checklist} />
  );
}

function Current({ day, period }: { day: string; period: Period }) {
  const checklist = useChecklist(day, period);
  const title = `${capitalise(period)} routine`;
  if (checklist.lines.length > 0) return <Ticking title={title} checklist={checklist} />;
  return (
    <Section title={title}>
      <Row
        icon={PERIOD_ICONS[period]}
        title={checklist.hasSteps ? `Nothing due this ${period}` : `Build your ${period} routine`}
        detail={
          checklist.hasSteps
            ? 'Your steps are on other days.'
            : 'Add its steps once, then tick them off here.'
        }
        onPress={() => openRoutine(period)}
      />
    </Section>
  );
}

function Ticking({ title, checklist: { lines, left, setDone } }: { title: string; checklist: Checklist }) {
  const [lastTicked, setLastTicked] = useState<string[]>([]);

  function tick(chosen: Checklist['lines'], done: boolean) {
    setLastTicked(done ? chosen.map(({ step }) => step.id) : []);
    return setDone(chosen, done);
  }

  const undoable = lines.filter(({ step }) => lastTicked.includes(step.id));
  const aside =
    left.length > 0 ? (
      <Button
        kind="link"
        icon="check-all"
        label="Tick all"
        hint={`Tick all: ${title}`}
        onPress={() => tick(left, true)}
      />
    ) : undoable.length > 0 ? (
      <Button
        kind="link"
        icon="undo"
        label="Undo"
        hint={`Undo: ${title}`}
        onPress={() => tick(undoable, false)}
      />
    ) : (
      <Button
        kind="link"
        label="Untick all"
        hint={`Untick all: ${title}`}
        onPress={() => tick(lines, false)}
      />
    );
  return (
    <Section title={left.length > 0 ? title : `${title} · done`} aside={aside}>
      <TickRows lines={lines} setDone={tick} />
    </Section>
  );
}
