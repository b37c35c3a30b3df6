import { classifyProduct } from '@skinscan/domain/products/classify-product';
import { PRODUCT_KINDS } from '@skinscan/domain/choices';
import type { ProductDraft } from '@skinscan/domain/schemas/product';
import { useDeferredValue, useMemo } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { Chip } from '@/ui/choice';
import { Inset, Section, Wrap } from '@/ui/layout';
import { kindLabel } from '@/ui/words';

/** Follows a guess from the name and the ingredients until the user chooses. */
export function KindPicker({ control }: { control: Control<ProductDraft> }) {
  const { field } = useController({ control, name: 'kind' });
  const [name, brand, ingredientsText] = useDeferredValue(
    useWatch({ control, name: ['name', 'brand', 'ingredientsText'] }),
  );
  const guess = useMemo(
    () => (name ? classifyProduct({ name, brand, ingredientsText }) : undefined),
    [name, brand, ingredientsText],
  );
  return (
    <Section title="Kind of product">
      <Inset>
        <Wrap>
          {PRODUCT_KINDS.map((kind) => (
            <Chip
              key={kind}
              label={kindLabel(kind)}
              selected={kind === (field.value ?? guess)}
              onPress={() => field.onChange(kind)}
            />
          ))}
        </Wrap>
      </Inset>
    </Section>
  );
}
