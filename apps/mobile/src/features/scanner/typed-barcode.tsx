import { NOT_A_BARCODE, parseBarcode, type Barcode } from '@skinscan/domain/barcodes/parse-barcode';
import { useState } from 'react';
import { IconButton } from '@/ui/button';
import { Field } from '@/ui/field';

export function TypedBarcode({ onBarcode }: { onBarcode(barcode: Barcode): void }) {
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();

  function lookUp() {
    const barcode = parseBarcode(typed);
    setError(barcode ? undefined : NOT_A_BARCODE);
    if (barcode) onBarcode(barcode);
  }

  return (
    <Field
      label="Type barcode"
      placeholder="The digits under the bars"
      inputMode="numeric"
      enterKeyHint="search"
      selectTextOnFocus
      value={typed}
      onChangeText={setTyped}
      onSubmitEditing={lookUp}
      error={error}
      trailing={<IconButton icon="arrow-right" label="Look up" onPress={lookUp} />}
    />
  );
}
