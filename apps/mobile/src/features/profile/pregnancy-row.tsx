import { useProfile } from '@/features/account/context';
import { useEdit } from '@/features/account/use-edit';
import { ChoiceRow } from '@/ui/choice';

export function PregnancyRow() {
  const on = useProfile().pregnancyCaution ?? false;
  const edit = useEdit();
  return (
    <ChoiceRow
      role="switch"
      title="Pregnancy caution"
      detail="Warns of retinoids and hydroquinone, and stops suggesting them. It cannot say what is safe: ask your clinician."
      checked={on}
      onPress={() => edit({ type: 'profile.setPregnancyCaution', on: !on })}
    />
  );
}
