import { Mark } from '@/ui/choice';
import { Row } from '@/ui/row';
import type { Checklist } from './use-checklist';

export function TickRows({ lines, setDone }: Pick<Checklist, 'lines' | 'setDone'>) {
  return lines.map((line) => (
    <Row
      key={line.step.id}
      role="checkbox"
      aria-checked={line.done}
      title={line.product.name}
      detail={[line.step.label, line.step.note].filter(Boolean).join(' · ')}
      colour={line.done ? 'muted' : 'ink'}
      leading={<Mark checked={line.done} />}
      trailing={null}
      onPress={() => setDone([line], !line.done)}
    />
  ));
}
