import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

/** Widths of bar, gap, bar, gap… */
const PATTERN = [...'111132112122113111221231111321211232111121321122131112213112111'].map(Number);

interface Props {
  /** Which of the two is painted; the other lets what is behind show through. */
  paint: 'bars' | 'gaps';
  colour: string;
  style?: StyleProp<ViewStyle>;
}

/** The app's motif: the stripes of a barcode. */
export function Bars({ paint, colour, style }: Props) {
  const painted = paint === 'bars' ? 0 : 1;
  return (
    <View aria-hidden style={[styles.bars, style]}>
      {PATTERN.map((flex, index) => (
        <View key={index} style={{ flex, backgroundColor: index % 2 === painted ? colour : undefined }} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ bars: { flexDirection: 'row', pointerEvents: 'none' } });
