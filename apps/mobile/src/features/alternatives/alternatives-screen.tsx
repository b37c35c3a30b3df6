import { MAX_COMPARED } from '@skinscan/domain/insights/comparison';
import type { Product } from '@skinscan/domain/schemas/product';
import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { openCompare } from '@/features/compare/links';
import { ProductRow } from '@/features/product/product-row';
import { useProducts } from '@/features/product/use-products';
import { NotFoundScreen } from '@/features/shell/not-found-screen';
import { Button } from '@/ui/button';
import { Footnote } from '@/ui/footnote';
import { Section } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Loading } from '@/ui/states';
import { AlternativeList } from './alternative-list';
import { useAlternatives, type Relation } from './use-alternatives';

const WORDS = {
  better: {
    title: 'Better for you',
    list: 'Same kind, higher score',
    note: 'Products with a warning for you, and those that you reacted to, are left out.',
  },
  similar: {
    title: 'Similar formulas',
    list: 'Most alike first',
    note: 'Ingredients count for more when they are rare or high in the list; amounts may still differ. Products with a warning for you, and those that you reacted to, are left out.',
  },
};

export function AlternativesScreen() {
  const { id = '', relation } = useLocalSearchParams<{ id?: string; relation?: string }>();
  const products = useProducts(useMemo(() => [id], [id]));
  const product = products?.get(id);
  if (product)
    return <Alternatives product={product} relation={relation === 'similar' ? 'similar' : 'better'} />;
  return products ? (
    <NotFoundScreen />
  ) : (
    <Screen>
      <Loading label="Looking it up" />
    </Screen>
  );
}

function Alternatives({ product, relation }: { product: Product; relation: Relation }) {
  const { title, list, note } = WORDS[relation];
  const first = useAlternatives(product, relation).data?.slice(0, MAX_COMPARED - 1) ?? [];
  const compare = () => openCompare([product.id, ...first.map((alternative) => alternative.product.id)]);
  return (
    <Screen
      title={title}
      footer={
        first.length > 0 && (
          <Button
            kind="main"
            icon="compare-horizontal"
            label={first.length === 1 ? 'Compare the two' : 'Compare with the top two'}
            onPress={compare}
          />
        )
      }
    >
      <ProductRow product={product} />
      <Section title={list}>
        <AlternativeList product={product} relation={relation} />
      </Section>
      <Footnote>{note}</Footnote>
    </Screen>
  );
}
