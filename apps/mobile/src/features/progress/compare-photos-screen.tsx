import type { ProgressPhoto } from '@skinscan/domain/schemas/history';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Inset } from '@/ui/layout';
import { Press } from '@/ui/press';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { GUTTER } from '@/ui/theme';
import { count } from '@/ui/words';
import { NotRead } from './not-read';
import { FullPicture } from './picture';
import { useProgress } from './use-progress';
import { WhatChanged } from './what-changed';
import { fullDate, ratingWords } from './words';

export function ComparePhotosScreen() {
  const { a, b } = useLocalSearchParams<{ a?: string; b?: string }>();
  const progress = useProgress();
  const [later, earlier] = progress.data?.photos.filter(({ id }) => id === a || id === b) ?? [];
  if (!progress.data || !earlier || !later)
    return (
      <Screen title="Compare photos">
        <NotRead query={progress} />
      </Screen>
    );

  const days = differenceInCalendarDays(later.takenAt, earlier.takenAt);
  return (
    <Screen title={days === 0 ? 'The same day' : `${count(days, 'day')} apart`}>
      <View style={styles.pair}>
        <Side name="Before" photo={earlier} />
        <Side name="After" photo={later} />
      </View>
      <WhatChanged from={earlier.takenAt} to={later.takenAt} changes={progress.data.changes} />
    </Screen>
  );
}

function Side({ name, photo }: { name: string; photo: ProgressPhoto }) {
  return (
    <View style={styles.side}>
      <Press role="link" onPress={() => router.push(`/photo/${photo.id}`)}>
        <FullPicture id={photo.id} label={`${name}: photo of ${fullDate(photo.takenAt)}`} />
      </Press>
      <Inset gap={0} style={styles.caption}>
        <Text variant="strong">{fullDate(photo.takenAt)}</Text>
        <Text variant="small" colour="muted">
          {ratingWords(photo)}
        </Text>
        {photo.note ? <Text variant="small">{photo.note}</Text> : null}
      </Inset>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: 2 },
  side: { flex: 1 },
  caption: { paddingTop: 8, paddingRight: GUTTER / 2 },
});
