import { NOT_A_BARCODE, parseBarcode } from '@skinscan/domain/barcodes/parse-barcode';
import { newProductId } from '@skinscan/domain/commands/edits';
import { ProductDraft, ProductKind, type Product } from '@skinscan/domain/schemas/product';
import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useClient } from '@/features/account/context';
import { useEdit } from '@/features/account/use-edit';
import { Button } from '@/ui/button';
import { useDiscardGuard } from '@/ui/discard-guard';
import { FormField, useSchemaForm } from '@/ui/form';
import { Inset } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { KindPicker } from './kind-picker';
import { ReadingPreview } from './reading-preview';

// The kind is undefined until the user picks one.
const Form = ProductDraft.merge({ 'kind?': ProductKind.or('undefined') }).narrow(
  ({ barcode = '' }, ctx) =>
    barcode.trim() === '' ||
    parseBarcode(barcode) !== null ||
    ctx.reject({ message: NOT_A_BARCODE, relativePath: ['barcode'] }),
);

interface Props {
  /** The product being corrected or completed. */
  known: Product | undefined;
  barcode: string | undefined;
}

export function ProductForm({ known, barcode }: Props) {
  const { ports } = useClient();
  const edit = useEdit();
  const { control, handleSubmit, formState } = useSchemaForm(Form, {
    name: known?.name ?? '',
    brand: known?.brand ?? '',
    barcode: known?.barcode ?? barcode ?? '',
    ingredientsText: known?.ingredientsText ?? '',
    ...(known && { kind: known.kind }),
  });
  const { question, allowLeaving } = useDiscardGuard(formState.isDirty);
  const ingredientsText = useWatch({ control, name: 'ingredientsText' });

  const save = handleSubmit(async ({ barcode: typed, kind, ...fields }) => {
    const draft = { ...fields, ...(kind && { kind }), ...(typed?.trim() && { barcode: typed }) };
    const productId = known?.id ?? newProductId(draft, ports.newId);
    if (!(await edit({ type: 'product.put', productId, draft }))) return;
    allowLeaving();
    router.dismissTo(`/product/${productId}`);
  });

  return (
    <Screen
      title={known?.source === 'user' ? 'Edit product' : 'Add product'}
      footer={
        <Button kind="main" label="Save product" busy={formState.isSubmitting} onPress={() => save()} />
      }
    >
      <Inset gap={16}>
        <Text variant="small" colour="muted">
          Only you can see what you add here.
        </Text>
        <FormField control={control} name="name" label="Name" autoCapitalize="words" />
        <FormField control={control} name="brand" label="Brand (optional)" autoCapitalize="words" />
        {(!known || known.barcode) && (
          <FormField
            control={control}
            name="barcode"
            label={known ? 'Barcode' : 'Barcode (optional)'}
            inputMode="numeric"
            readOnly={known !== undefined}
          />
        )}
        <FormField
          control={control}
          name="ingredientsText"
          label="Ingredients"
          placeholder="Aqua, Glycerin, Niacinamide…"
          hint="Type or paste the list as it is printed, with its commas."
          multiline
          autoCorrect={false}
        />
      </Inset>
      <ReadingPreview ingredientsText={ingredientsText} />
      <KindPicker control={control} />
      {question}
    </Screen>
  );
}
