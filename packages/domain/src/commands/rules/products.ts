import { NOT_A_BARCODE, parseBarcode } from '../../barcodes/parse-barcode.ts';
import { classifyProduct } from '../../products/classify-product.ts';
import type { ProductNote } from '../../schemas/records.ts';
import type { Draft } from '../draft.ts';
import { LIMITS } from '../../limits.ts';
import { mergeFields } from '../merge.ts';
import { gone, invalid, tooMany } from '../refusals.ts';
import { productFor, savedEntries, stepsUsing, tidy } from '../select.ts';
import { asCopy, dropUnusedCopy, isInUse, keepProduct } from './copies.ts';
import type { Rules } from './rule.ts';

const checkRoomForNote = (draft: Draft, productId: string) =>
  !draft.state.notes[productId] && draft.size('notes') >= LIMITS.notes
    ? tooMany(LIMITS.notes, 'notes on products')
    : undefined;

function setNote(draft: Draft, { id, reaction, markedFormula, openedOn, monthsAfterOpening }: ProductNote) {
  const fields = {
    ...(reaction && { reaction }),
    ...(reaction && markedFormula && { markedFormula }),
    ...(openedOn && { openedOn }),
    ...(monthsAfterOpening && { monthsAfterOpening }),
  };
  if (Object.keys(fields).length > 0) return draft.put('notes', { id, ...fields });
  draft.remove('notes', id);
  dropUnusedCopy(draft, id);
}

export const productRules: Rules<'product'> = {
  'product.put'({ productId, draft: form, before }, { draft, at }) {
    const typed = form.barcode?.trim() ? parseBarcode(form.barcode) : undefined;
    if (typed === null) return invalid(NOT_A_BARCODE);
    if (typed && !typed.keys.includes(productId))
      return invalid('A product keeps its barcode. Add a new product for a different one.');
    if (!draft.state.ownProducts[productId] && draft.size('ownProducts') >= LIMITS.ownProducts)
      return tooMany(LIMITS.ownProducts, 'products of your own');

    const known = productFor(draft.state, productId);
    const barcode = typed?.digits ?? known?.barcode;
    const name = tidy(form.name);
    const brand = tidy(form.brand ?? '');
    const ingredientsText = form.ingredientsText.trim();
    const kind =
      form.kind ?? (known?.name === name ? known.kind : classifyProduct({ name, brand, ingredientsText }));
    const fields = { name, ...(brand && { brand }), ingredientsText, kind };
    const own = draft.state.ownProducts[productId];
    draft.put('ownProducts', {
      ...(own && before ? mergeFields<typeof before>(own, before, fields) : fields),
      id: productId,
      ...(barcode && { barcode }),
      ...(known?.imageUrl && { imageUrl: known.imageUrl }),
      source: 'user',
      fetchedAt: at,
    });
  },

  'product.delete'({ productId, fallback }, { draft }) {
    if (!draft.state.ownProducts[productId]) return;
    draft.remove('ownProducts', productId);
    if (draft.state.copies[productId] || !isInUse(draft.state, productId)) return;
    if (fallback?.id === productId && fallback.source === 'catalogue')
      return draft.put('copies', asCopy(fallback));

    for (const step of stepsUsing(draft.state, productId)) draft.remove('steps', step.id);
    for (const entry of savedEntries(draft.state, productId)) draft.remove('saved', entry.id);
    draft.remove('notes', productId);
  },

  'product.acceptFormula'({ product }, { draft }) {
    if (product.source !== 'catalogue' || !isInUse(draft.state, product.id)) return;
    const note = draft.state.notes[product.id];
    // A reaction stays with the formula that the user had.
    if (note?.reaction)
      setNote(draft, { markedFormula: draft.state.copies[product.id]?.ingredientsText, ...note });
    draft.put('copies', asCopy(product));
  },

  'product.setReaction'({ product, reaction }, { draft }) {
    const refusal = reaction && (checkRoomForNote(draft, product.id) ?? keepProduct(draft, product));
    if (refusal) return refusal;
    const note = draft.state.notes[product.id];
    const markedFormula = reaction === note?.reaction ? note.markedFormula : undefined;
    setNote(draft, { ...note, id: product.id, reaction: reaction ?? undefined, markedFormula });
  },

  'product.setOpened'({ productId, opened: { openedOn, monthsAfterOpening } }, { draft }) {
    if (!productFor(draft.state, productId)) return gone('product');
    return (
      checkRoomForNote(draft, productId) ??
      setNote(draft, { ...draft.state.notes[productId], id: productId, openedOn, monthsAfterOpening })
    );
  },
};
