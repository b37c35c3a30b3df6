import { MAX_COMPARED } from '@skinscan/domain/insights/comparison';
import type { Product } from '@skinscan/domain/schemas/product';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { useProducts } from '@/features/product/use-products';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { EmptyState, Loading } from '@/ui/states';
import { Columns } from './columns';
import { ComparisonTables } from './comparison-tables';
import { ProductPicker } from './product-picker';

export function CompareScreen() {
  const params = useLocalSearchParams<{ ids?: string }>();
  const ids = useMemo(
    () => [...new Set(String(params.ids ?? '').split(','))].filter(Boolean).slice(0, MAX_COMPARED),
    [params.ids],
  );
  const onPhone = useProducts(ids);
  // A search can find a product that only the server has.
  const [picked, setPicked] = useState<readonly Product[]>([]);
  const [picking, setPicking] = useState(ids.length < 2);
  const products = useMemo(
    () => ids.flatMap((id) => onPhone?.get(id) ?? picked.find((product) => product.id === id) ?? []),
    [ids, onPhone, picked],
  );
  const show = (next: readonly Product[]) => router.setParams({ ids: next.map(({ id }) => id).join() });

  function add(product: Product) {
    setPicked([product, ...picked]);
    setPicking(false);
    show([...products, product]);
  }

  const footer = onPhone && products.length < MAX_COMPARED && (
    <Button
      kind={products.length < 2 ? 'main' : 'outline'}
      icon="plus"
      label="Add a product"
      onPress={() => setPicking(true)}
    />
  );
  return (
    <Screen title="Compare" footer={footer}>
      {onPhone ? (
        <>
          <Columns products={products} onRemove={(gone) => show(products.filter((each) => each !== gone))} />
          {products.length < 2 ? (
            <EmptyState
              icon="compare-horizontal"
              title="Add a product to compare"
              message="See two or three side by side: their scores, and what each has that the others lack."
            />
          ) : (
            <ComparisonTables products={products} />
          )}
          {picking && <ProductPicker compared={products} onPick={add} onClose={() => setPicking(false)} />}
        </>
      ) : (
        <Loading label="Looking them up" />
      )}
    </Screen>
  );
}
