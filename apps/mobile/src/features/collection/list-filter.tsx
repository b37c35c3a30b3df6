import { ScrollView, StyleSheet } from 'react-native';
import { Press } from '@/ui/press';
import { Text } from '@/ui/text';
import { GUTTER, useColours } from '@/ui/theme';
import { count } from '@/ui/words';
import { ALL, EXPIRING } from './use-entries';
import { useLists } from './use-lists';

interface Props {
  value: string;
  onChange(filter: string): void;
  total: number;
  counts: ReadonlyMap<string, number>;
  expiring: number;
}

export function ListFilter({ value, onChange, total, counts, expiring }: Props) {
  const colours = useColours();
  const filters = [
    { id: ALL, name: 'All', size: total },
    ...(expiring > 0 ? [{ id: EXPIRING, name: 'Expiring', size: expiring }] : []),
    ...useLists().map(({ id, name }) => ({ id, name, size: counts.get(id) ?? 0 })),
  ];
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.filters}
    >
      {filters.map(({ id, name, size }) => {
        const selected = id === value;
        return (
          <Press
            key={id}
            role="tab"
            aria-selected={selected}
            aria-label={`${name}, ${count(size, 'product')}`}
            onPress={() => onChange(id)}
            style={[
              styles.filter,
              selected
                ? { backgroundColor: colours.signal, borderColor: colours.signal }
                : { backgroundColor: colours.block, borderColor: colours.rule },
            ]}
          >
            <Text variant="smallStrong" colour={selected ? 'onSignal' : 'ink'}>
              {name}
            </Text>
            <Text variant="small" colour={selected ? 'onSignal' : 'muted'}>
              {size.toLocaleString('en-GB')}
            </Text>
          </Press>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  filters: { gap: 6, paddingHorizontal: GUTTER },
  filter: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 12, borderWidth: 1 },
});
