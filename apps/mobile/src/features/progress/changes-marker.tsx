import type { RoutineChange } from '@skinscan/domain/schemas/history';
import { PERIODS } from '@skinscan/domain/choices';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { GUTTER, useColours } from '@/ui/theme';
import { CHANGES, shortDate } from './words';

/** One day's routine changes, between the photos of the timeline. */
export function ChangesMarker({ at, changes }: { at: Date; changes: RoutineChange[] }) {
  const lines = (['entered', 'left'] as const).flatMap((change) =>
    PERIODS.flatMap((period) => {
      const these = changes.filter((each) => each.change === change && each.period === period);
      const names = [...new Set(these.map(({ productName }) => productName))].join('\n');
      return names ? [{ ...CHANGES[change], period, names }] : [];
    }),
  );
  return (
    <View style={[styles.marker, { backgroundColor: useColours().block }]}>
      {lines.map(({ verb, preposition, icon, period, names }) => (
        <View key={verb + period} style={styles.line}>
          <View style={styles.icon}>
            <Icon name={icon} size={12} />
          </View>
          <View style={styles.words}>
            <Text variant="smallStrong">{names}</Text>
            <Text variant="small" colour="muted">
              {`${verb} ${preposition} the ${period} routine, ${shortDate(at)}`}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 10, marginBottom: 12 },
  line: { flexDirection: 'row', gap: 10 },
  icon: { paddingTop: 4 },
  words: { flex: 1 },
});
