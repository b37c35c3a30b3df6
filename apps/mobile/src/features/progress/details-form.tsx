import { PhotoDetails } from '@skinscan/domain/schemas/history';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FormField, useSchemaForm } from '@/ui/form';
import { Inset } from '@/ui/layout';
import { Press } from '@/ui/press';
import { Text } from '@/ui/text';
import { useColours } from '@/ui/theme';

const Form = PhotoDetails.merge({ rating: PhotoDetails.required().get('rating').or('null') });
type Form = typeof Form.infer;

export const useDetailsForm = ({ note = '', rating }: PhotoDetails) =>
  useSchemaForm(Form, { note, rating: rating ?? null });

export const toDetails = ({ note, rating }: Form): PhotoDetails => ({ note, ...(rating && { rating }) });

export function DetailsFields({ control }: { control: Control<Form> }) {
  const colours = useColours();
  const { value, onChange } = useController({ control, name: 'rating' }).field;
  return (
    <Inset gap={16} style={styles.fields}>
      <View style={styles.rating}>
        <Text variant="smallStrong">How does your skin look?</Text>
        <View role="radiogroup" aria-label="Rating" style={styles.choices}>
          {[1, 2, 3, 4, 5].map((rating) => {
            const checked = rating === value;
            return (
              <Press
                key={rating}
                role="radio"
                aria-checked={checked}
                aria-label={`${rating} of 5`}
                onPress={() => onChange(checked ? null : rating)}
                style={[
                  styles.choice,
                  checked
                    ? { backgroundColor: colours.signal, borderColor: colours.onSignal, borderWidth: 2 }
                    : { backgroundColor: colours.block, borderColor: colours.muted },
                ]}
              >
                <Text variant="heading" colour={checked ? 'onSignal' : 'ink'}>
                  {rating}
                </Text>
              </Press>
            );
          })}
        </View>
        <View style={styles.ends}>
          <Text variant="small" colour="muted">
            Bad day
          </Text>
          <Text variant="small" colour="muted">
            At its best
          </Text>
        </View>
      </View>
      <FormField
        control={control}
        name="note"
        label="Note"
        placeholder="Anything to remember about this day"
        multiline
      />
    </Inset>
  );
}

const styles = StyleSheet.create({
  fields: { paddingTop: 16 },
  rating: { gap: 6 },
  choices: { flexDirection: 'row', gap: 4 },
  choice: { flex: 1, minHeight: 52, alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
  ends: { flexDirection: 'row', justifyContent: 'space-between' },
});
