import { useLocalSearchParams } from 'expo-router';
import { Screen } from '@/ui/screen';
import { Loading } from '@/ui/states';
import { NoAnswer, NotFound } from './look-up-states';
import { ProductPage } from './product-page';
import { useLookUp } from './use-look-up';

export function ProductScreen() {
  const { code, scanned } = useLocalSearchParams<{ code: string; scanned?: string }>();
  const { barcode, result, isError, isFetching, retry } = useLookUp(code, scanned === '1');

  if (result?.outcome === 'found') return <ProductPage product={result.product} />;
  return (
    <Screen>
      {isFetching ? (
        <Loading label="Looking it up" />
      ) : result?.outcome === 'not found' ? (
        <NotFound barcode={barcode} />
      ) : (
        <NoAnswer why={isError || !result ? 'phone trouble' : result.outcome} digits={code} onRetry={retry} />
      )}
    </Screen>
  );
}
