import { CollectionList } from '@skinscan/domain/schemas/records';
import { useCallback } from 'react';
import { tidy } from '@skinscan/domain/commands/select';
import { useClient } from '@/features/account/context';
import { useEdit } from '@/features/account/use-edit';
import { Button } from '@/ui/button';
import { useCloseGuard } from '@/ui/discard-guard';
import { FormField, useSchemaForm } from '@/ui/form';
import { Inset } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';

const ListForm = CollectionList.pick('name');

interface Props {
  /** The list to rename. Without one, a list is created. */
  list?: CollectionList;
  onSaved(list: CollectionList): unknown;
  onClose(): void;
}

export function ListNameSheet({ list, onSaved, onClose }: Props) {
  const { ports } = useClient();
  const { control, handleSubmit, setError, formState } = useSchemaForm(ListForm, { name: list?.name ?? '' });
  const edit = useEdit(useCallback((message: string) => setError('name', { message }), [setError]));

  const submit = handleSubmit(async ({ name }) => {
    const listId = list?.id ?? ports.newId();
    if (await edit({ type: list ? 'list.rename' : 'list.create', listId, name }))
      await onSaved({ id: listId, name: tidy(name), isDefault: false });
  });

  const { question, close } = useCloseGuard(formState.isDirty, onClose);
  if (question) return question;

  return (
    <Sheet
      title={list ? 'Rename list' : 'New list'}
      onClose={close}
      footer={
        <Button
          kind="main"
          label={list ? 'Save name' : 'Create list'}
          busy={formState.isSubmitting}
          onPress={submit}
        />
      }
    >
      <Inset>
        <FormField
          control={control}
          name="name"
          label="List name"
          placeholder="Travel bag, Winter, Gift ideas…"
          autoFocus
          enterKeyHint="done"
          onSubmitEditing={() => submit()}
        />
      </Inset>
    </Sheet>
  );
}
