import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { Screen } from '@/ui/screen';
import { Loading } from '@/ui/states';
import { NoAnswer, NotFound } from './look-up-states';
import { ProductPage } from './product-page';
import { useLookUp } from './use-look-up';

/** The phone answers well within this, so a spinner would only flash. */
const BEFORE_SPINNER_MS = 300;

export function ProductScreen() {
  const { code, scanned } = useLocalSearchParams<{ code: string; scanned?: string }>();
  const { barcode, result, isError, isFetching, retry } = useLookUp(code, scanned === '1');

  if (result?.outcome === 'found') return <ProductPage product={result.product} />;
  if (isFetching) return <LookingUp />;
  return (
    <Screen>
      {result?.outcome === 'not found' ? (
        <NotFound barcode={barcode} />
      ) : (
        <NoAnswer why={isError || !result ? 'phone trouble' : result.outcome} digits={code} onRetry={retry} />
      )}
    </Screen>
  );
}

function LookingUp() {
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), BEFORE_SPINNER_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isSlow) return null;
  return (
    <Screen>
      <Loading label="Looking it up" />
    </Screen>
  );
}
