import { PREFERENCES } from '@skinscan/domain/choices';
import type { ProfileAnswers } from '@skinscan/domain/schemas/profile';
import { Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { CONCERN_OPTIONS, PREFERENCE_OPTIONS, SKIN_TYPE_OPTIONS } from './options';

interface Props {
  answers: ProfileAnswers;
  /** Opens the quiz's step for a row, counted from 0. */
  onEdit(step: number): void;
}

export function ProfileSummary({ answers, onEdit }: Props) {
  const rows = {
    'Skin type': [SKIN_TYPE_OPTIONS[answers.skinType].title],
    Concerns: answers.concerns.map((concern) => CONCERN_OPTIONS[concern].title),
    Preferences: PREFERENCES.filter((key) => answers.preferences[key]).map(
      (key) => PREFERENCE_OPTIONS[key].title,
    ),
    'Avoid list': answers.avoidList,
  };
  return Object.entries(rows).map(([title, values], step) => (
    <Row key={title} title={title} onPress={() => onEdit(step)}>
      <Text colour="muted">{values.join(', ') || 'None'}</Text>
    </Row>
  ));
}
