import { savedEntries } from '@skinscan/domain/commands/select';
import type { Product } from '@skinscan/domain/schemas/product';
import { useState } from 'react';
import { Linking } from 'react-native';
import { toast } from 'sonner-native';
import { useAccount, useUserState } from '@/features/account/context';
import { useEdit } from '@/features/account/use-edit';
import { Footnote } from '@/ui/footnote';
import { Icon } from '@/ui/icon';
import { Section } from '@/ui/layout';
import { Row } from '@/ui/row';
import { goBack } from '@/ui/screen';
import { ConfirmSheet } from '@/ui/sheet';
import { openAddProduct, openLabel } from './links';

/** Where the data came from, and how to correct it. */
export function ProductSource({ product }: { product: Product }) {
  const correct = () => openAddProduct({ productId: product.id });
  return (
    <Section title="About this data">
      {product.source === 'user' ? (
        <>
          <Row icon="pencil-outline" title="Edit product" onPress={correct} />
          <DeleteProduct product={product} />
        </>
      ) : (
        <>
          {product.ingredientsText.trim() !== '' && (
            <Row
              icon="camera-outline"
              title="The label differs"
              detail="Photograph or type the list on your pack and use that instead"
              onPress={() => openLabel({ productId: product.id })}
            />
          )}
          {!product.sample && (
            <Row
              role="link"
              icon="database-outline"
              title="From Open Beauty Facts"
              detail="Data under the ODbL, photo under CC BY-SA 3.0"
              trailing={<Icon name="open-in-new" colour="muted" />}
              onPress={() => Linking.openURL(`https://world.openbeautyfacts.org/product/${product.barcode}`)}
            />
          )}
        </>
      )}
      <Footnote>
        Formulas change. If you have an allergy, check the pack too. A score is not medical advice.
      </Footnote>
    </Section>
  );
}

function DeleteProduct({ product }: { product: Product }) {
  const { products } = useAccount();
  const edit = useEdit();
  const isSaved = useUserState((state) => savedEntries(state, product.id).length > 0);
  const copy = useUserState((state) => state.copies[product.id]);
  const [asking, setAsking] = useState<{ fallback: Product | undefined } | null>(null);

  async function ask() {
    setAsking({ fallback: (await products.listed([product.id])).get(product.id) ?? copy });
  }

  async function remove(fallback: Product | undefined) {
    setAsking(null);
    if (!(await edit({ type: 'product.delete', productId: product.id, ...(fallback && { fallback }) })))
      return;
    toast.success(fallback ? 'Back to the catalogue’s version' : 'Product deleted');
    if (!fallback) goBack();
  }

  const consequence = isSaved ? 'It will also leave your lists and routines.' : 'This cannot be undone.';
  return (
    <>
      <Row icon="trash-can-outline" colour="poor" title="Delete product" trailing={null} onPress={ask} />
      {asking && (
        <ConfirmSheet
          title={`Delete ${product.name}?`}
          message={asking.fallback ? 'The catalogue’s version will take its place.' : consequence}
          confirmLabel="Delete"
          onConfirm={() => remove(asking.fallback)}
          onClose={() => setAsking(null)}
        />
      )}
    </>
  );
}
