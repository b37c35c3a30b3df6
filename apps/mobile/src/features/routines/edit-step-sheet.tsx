import type { RoutineItem } from '@skinscan/domain/routines/routine';
import type { StepDetails } from '@skinscan/domain/schemas/records';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useEdit } from '@/features/account/use-edit';
import { openProduct } from '@/features/product/links';
import { Button } from '@/ui/button';
import { Inset, Wrap } from '@/ui/layout';
import { offerUndo } from '@/ui/offer-undo';
import { addAgain, reorder } from './step-edits';
import { StepFormSheet } from './step-form-sheet';

interface Props {
  item: RoutineItem;
  routine: readonly RoutineItem[];
  onClose(): void;
}

export function EditStepSheet({ item, routine, onClose }: Props) {
  const { step, product } = item;
  const [failure, setFailure] = useState<string>();
  const edit = useEdit(setFailure);
  const editAfterClosing = useEdit();

  async function save(details: StepDetails) {
    if (await edit({ type: 'step.edit', stepId: step.id, details })) onClose();
  }

  async function remove() {
    if (!(await edit({ type: 'step.delete', stepId: step.id }))) return;
    onClose();
    offerUndo('Step deleted. The product stays in your collection.', async () => {
      if (await editAfterClosing(addAgain(item))) await editAfterClosing(reorder(step.period, routine));
    });
  }

  return (
    <StepFormSheet
      title="Edit step"
      item={item}
      routine={routine}
      saveLabel="Save step"
      failure={failure}
      onSave={save}
      onClose={onClose}
      below={(leave) => (
        <Inset>
          <Wrap>
            <Button
              label="See product"
              style={styles.half}
              onPress={() => leave(() => openProduct(product.id))}
            />
            <Button kind="danger" label="Delete step" style={styles.half} onPress={remove} />
          </Wrap>
        </Inset>
      )}
    />
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1 } });
