import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/ui/text';
import { GUTTER, useColours } from '@/ui/theme';

export const LETTERS = ['A', 'B', 'C'];
/** Large text grows only this much inside a column. */
export const NARROW_SCALE = 1.3;

/** Stands for a product. It repeats in every cell, so a table needs no header in view. */
export function Letter({ index, unsure }: { index: number; unsure?: boolean }) {
  const { ink } = useColours();
  return (
    <View style={[styles.letter, { borderColor: ink }, !unsure && { backgroundColor: ink }]}>
      <Text variant="label" colour={unsure ? 'ink' : 'ground'} maxFontSizeMultiplier={NARROW_SCALE}>
        {LETTERS[index]}
        {unsure && '?'}
      </Text>
    </View>
  );
}

export function Cells({ cells }: { cells: readonly ReactNode[] }) {
  return (
    <View aria-hidden style={styles.cells}>
      {cells.map((cell, index) => (
        <View key={LETTERS[index]} style={styles.cell}>
          {cell ?? <Text colour="muted">–</Text>}
        </View>
      ))}
    </View>
  );
}

interface Props {
  name: string;
  detail?: string;
  cells: readonly ReactNode[];
  /** The cells in words, for a screen reader. */
  spoken: string;
}

export function TableRow({ name, detail, cells, spoken }: Props) {
  const colours = useColours();
  return (
    <View
      accessible
      role="img"
      aria-label={`${name}${detail ? `, ${detail}` : ''}: ${spoken}`}
      style={[styles.row, { backgroundColor: colours.block, borderColor: colours.rule }]}
    >
      <View style={styles.words}>
        <Text variant={detail ? 'smallStrong' : 'small'}>{name}</Text>
        {detail ? (
          <Text variant="small" colour="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      <Cells cells={cells} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: 40,
    paddingHorizontal: GUTTER,
    paddingVertical: 6,
    borderBottomWidth: 1,
  },
  words: { flex: 1 },
  cells: { flexDirection: 'row', marginLeft: 'auto' },
  cell: { width: 40, alignItems: 'center' },
  letter: { minWidth: 26, minHeight: 26, alignItems: 'center', justifyContent: 'center', borderWidth: 1.5 },
});
