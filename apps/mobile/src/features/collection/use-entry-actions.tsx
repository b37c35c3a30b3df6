import { holdsOwned } from '@skinscan/domain/collection/expiry';
import { planRemoval } from '@skinscan/domain/commands/edits';
import type { Product } from '@skinscan/domain/schemas/product';
import type { Period, SavedProduct } from '@skinscan/domain/schemas/records';
import { useCallback, useState } from 'react';
import { toast } from 'sonner-native';
import { useAccount, useUserState } from '@/features/account/context';
import { useEdit } from '@/features/account/use-edit';
import { offerUndo } from '@/ui/offer-undo';
import { Row } from '@/ui/row';
import { ConfirmSheet, Sheet } from '@/ui/sheet';
import { ListPicker } from './list-picker';
import { OpenedRow, OpenedSheet } from './opened';

type Open = { entry: SavedProduct; product: Product } & (
  { view: 'options' | 'move' | 'opened' } | { view: 'confirm'; periods: Period[] }
);

/** What can be done with a saved entry. Render `sheet`. */
export function useEntryActions() {
  const { records } = useAccount();
  const edit = useEdit();
  const lists = useUserState((state) => state.lists);
  const [open, setOpen] = useState<Open | null>(null);
  const close = () => setOpen(null);

  const openOptions = useCallback(
    (entry: SavedProduct, product: Product) => setOpen({ view: 'options', entry, product }),
    [],
  );

  /** Asks first where routine steps would go too. Resolves to whether the entry has gone. */
  const remove = useCallback(
    async (entry: SavedProduct, product: Product, confirmed = false) => {
      const { state } = records.store.getState();
      const plan = planRemoval(state, entry.listId, entry.productId);
      const mustAsk = plan && plan.periods.length > 0 && !confirmed;
      setOpen(mustAsk ? { view: 'confirm', entry, product, periods: plan.periods } : null);
      if (!plan) toast.error(`${product.name} has already left that list, perhaps on another device.`);
      if (!plan || mustAsk || !(await edit(plan.remove))) return false;

      offerUndo(`Removed ${product.name} from ${state.lists[entry.listId]?.name}`, () => edit(plan.undo));
      return true;
    },
    [records, edit],
  );

  function sheetFor(current: Open) {
    const { entry, product } = current;
    switch (current.view) {
      case 'options':
        return (
          <Sheet title={product.name} onClose={close}>
            <Row
              icon="swap-horizontal"
              title="Move to another list"
              onPress={() => setOpen({ ...current, view: 'move' })}
            />
            {holdsOwned(entry.listId) && (
              <OpenedRow productId={product.id} onPress={() => setOpen({ ...current, view: 'opened' })} />
            )}
            <Row
              icon="trash-can-outline"
              colour="poor"
              title={`Remove from ${lists[entry.listId]?.name ?? 'this list'}`}
              trailing={null}
              onPress={() => remove(entry, product)}
            />
          </Sheet>
        );
      case 'move':
        return (
          <ListPicker
            title="Move to"
            productId={product.id}
            editFor={(to) => ({ type: 'saved.move', productId: product.id, from: entry.listId, to })}
            onDone={({ name }) => {
              close();
              toast.success(`Moved to ${name}`);
            }}
            onClose={close}
          />
        );
      case 'opened':
        return <OpenedSheet productId={product.id} onClose={close} />;
      case 'confirm':
        return (
          <ConfirmSheet
            title={`Remove ${product.name}?`}
            message={`It will also leave your ${current.periods.join(' and ')} ${current.periods.length > 1 ? 'routines' : 'routine'}.`}
            confirmLabel="Remove"
            onConfirm={() => remove(entry, product, true)}
            onClose={close}
          />
        );
    }
  }

  return { openOptions, remove, sheet: open && sheetFor(open) };
}
