import { MIN_QUERY_LENGTH, type Product } from '@skinscan/domain/schemas/product';
import { router } from 'expo-router';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { openAddProduct } from '@/features/product/links';
import { ProductRow } from '@/features/product/product-row';
import { Button, IconButton } from '@/ui/button';
import { Callout } from '@/ui/callout';
import { Field } from '@/ui/field';
import { Icon } from '@/ui/icon';
import { Inset } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { EmptyState, Loading } from '@/ui/states';
import { useSearch } from './use-search';

export function SearchScreen() {
  const [typed, setTyped] = useState('');
  return (
    <Screen title="Search" scroll={false}>
      <Inset style={styles.field}>
        <Field
          label="Product name or brand"
          hideLabel
          placeholder="Product name or brand"
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          maxLength={120}
          value={typed}
          onChangeText={setTyped}
          leading={<Icon name="magnify" />}
          trailing={
            typed !== '' && (
              <IconButton icon="close" label="Clear the search" colour="muted" onPress={() => setTyped('')} />
            )
          }
        />
      </Inset>
      {typed.trim().length < MIN_QUERY_LENGTH ? (
        <EmptyState
          icon="magnify"
          title="Find a product"
          message={`Type at least ${MIN_QUERY_LENGTH} letters of its name or brand. Each result shows its score for your skin.`}
        />
      ) : (
        <Results query={typed.trim()} />
      )}
    </Screen>
  );
}

const renderRow = ({ item }: { item: Product }) => <ProductRow product={item} />;
/** Rows keep their place as results change, since filling one again is cheaper than making it. */
const placeOf = (_: Product, index: number) => String(index);

function Results({ query }: { query: string }) {
  const { products, answered, phoneOnly, isSearching, isError, hasMore, loadMore, retry } = useSearch(query);

  const empty = isError ? (
    <EmptyState icon="alert-outline" title="The search failed" message="Nothing is lost. Try it again.">
      <Button kind="main" label="Retry" onPress={retry} />
    </EmptyState>
  ) : (
    <EmptyState
      icon="magnify-close"
      title="No products match"
      message="Check the spelling, or scan the barcode: it is the surest way to find a product."
    >
      <Button kind="main" icon="barcode-scan" label="Scan instead" onPress={() => router.navigate('/scan')} />
      <Button label="Add it yourself" onPress={() => openAddProduct()} />
    </EmptyState>
  );

  return (
    <FlatList
      role="region"
      aria-label={answered ? `Results for ${answered}` : 'Results'}
      data={products}
      keyExtractor={placeOf}
      renderItem={renderRow}
      maxToRenderPerBatch={4}
      initialNumToRender={8}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      onEndReached={loadMore}
      onEndReachedThreshold={0.2}
      ListEmptyComponent={isSearching ? undefined : empty}
      ListFooterComponent={
        isSearching ? (
          <Loading label="Searching" />
        ) : phoneOnly ? (
          <Callout
            tone="neutral"
            icon="cloud-off-outline"
            message="You are offline, so only the products on this phone were searched."
          />
        ) : hasMore ? (
          <Button kind="link" label="Show more" onPress={loadMore} />
        ) : undefined
      }
    />
  );
}

const styles = StyleSheet.create({ field: { paddingBottom: 12 } });
