import { productFor } from '@skinscan/domain/commands/select';
import { matchProduct, queryWords } from '@skinscan/domain/products/match-product';
import type { Product } from '@skinscan/domain/schemas/product';
import { savedId } from '@skinscan/domain/commands/ids';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { FlatList, Keyboard, StyleSheet } from 'react-native';
import { useUserState } from '@/features/account/context';
import { ProductRow } from '@/features/product/product-row';
import { useProducts } from '@/features/product/use-products';
import { Badge } from '@/ui/callout';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { Icon } from '@/ui/icon';
import { Inset } from '@/ui/layout';
import { Row } from '@/ui/row';
import { goBack, Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';
import { AddStepSheet } from './add-step-sheet';
import { useSteps } from './use-routine';

/** Each saved product once: those owned first, then the newest. */
function useSavedProducts() {
  const state = useUserState((all) => all);
  return useMemo(() => {
    const owned = (productId: string) => Number(savedId('owned', productId) in state.saved);
    const entries = Object.values(state.saved).sort(
      (a, b) => owned(b.productId) - owned(a.productId) || Date.parse(b.savedAt) - Date.parse(a.savedAt),
    );
    return [...new Set(entries.map(({ productId }) => productId))].flatMap(
      (id) => productFor(state, id) ?? [],
    );
  }, [state]);
}

const matching = (products: Product[], filter: string) =>
  queryWords(filter).length === 0
    ? products
    : products.filter((product) => matchProduct(filter, product) !== null);

export function AddStepScreen() {
  const period = useLocalSearchParams().period === 'evening' ? 'evening' : 'morning';
  const saved = useSavedProducts();
  const steps = useSteps(period);
  const [filter, setFilter] = useState('');
  const [chosen, setChosen] = useState<Product>();

  function choose(product: Product) {
    Keyboard.dismiss();
    setChosen(product);
  }

  return (
    <Screen title={`Add ${period === 'evening' ? 'an' : 'a'} ${period} step`} scroll={saved.length === 0}>
      {saved.length === 0 ? (
        <EmptyState
          icon="bookmark-multiple-outline"
          title="Your collection is empty"
          message="Find a product that you use, then choose Add to routine on its page."
        >
          <Button
            kind="main"
            icon="barcode-scan"
            label="Scan a product"
            onPress={() => router.push('/scan')}
          />
          <Button icon="magnify" label="Search products" onPress={() => router.push('/search')} />
        </EmptyState>
      ) : (
        <>
          <Inset style={styles.filter}>
            <Field
              hideLabel
              label="Filter your collection"
              placeholder="Filter your collection"
              leading={<Icon name="magnify" colour="muted" />}
              autoCorrect={false}
              value={filter}
              onChangeText={setFilter}
            />
          </Inset>
          <FlatList
            data={matching(saved, filter)}
            keyExtractor={({ id }) => id}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            renderItem={({ item }) => (
              <Choice
                copy={item}
                isUsed={steps.some(({ product }) => product.id === item.id)}
                onChoose={choose}
              />
            )}
            ListFooterComponent={
              <Row
                icon="magnify"
                title="Not in your collection?"
                detail="Search all products"
                onPress={() => router.push('/search')}
              />
            }
          />
        </>
      )}
      {chosen && (
        <AddStepSheet
          product={chosen}
          period={period}
          onClose={() => setChosen(undefined)}
          onAdded={goBack}
        />
      )}
    </Screen>
  );
}

interface ChoiceProps {
  copy: Product;
  isUsed: boolean;
  onChoose(product: Product): void;
}

/** Looks up its own current version, so that only the rows in view are read from the catalogue. */
function Choice({ copy, isUsed, onChoose }: ChoiceProps) {
  const ids = useMemo(() => [copy.id], [copy]);
  const product = useProducts(ids)?.get(copy.id) ?? copy;
  return (
    <ProductRow product={product} onPress={() => onChoose(product)}>
      {isUsed && <Badge tone="neutral" label="In this routine" />}
    </ProductRow>
  );
}

const styles = StyleSheet.create({ filter: { paddingBottom: 12 } });
