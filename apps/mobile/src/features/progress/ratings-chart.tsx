import { ratingPoints } from '@skinscan/domain/progress/ratings';
import type { ProgressPhoto, RoutineChange } from '@skinscan/domain/schemas/history';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Path, Polyline, Rect, Text as SvgText } from 'react-native-svg';
import { Icon } from '@/ui/icon';
import { Inset, Section, Wrap } from '@/ui/layout';
import { Text } from '@/ui/text';
import { FONTS, useColours } from '@/ui/theme';
import { count } from '@/ui/words';
import { CHANGES, fullDate } from './words';

const MAX_POINTS = 30;
const [LEFT, RIGHT, TOP, STEP, HEIGHT] = [22, 6, 8, 20, 120];
const y = (rating: number) => TOP + (5 - rating) * STEP;
const MARKS = { entered: `${y(1) + 8}l5 9h-10z`, left: `${y(1) + 29}l5 -9h-10z` };

interface Props {
  photos: ProgressPhoto[];
  changes: RoutineChange[];
}

/** Shown from the second rating on. */
export function RatingsChart({ photos, changes }: Props) {
  const colours = useColours();
  const [width, setWidth] = useState(0);
  const points = useMemo(() => ratingPoints(photos, MAX_POINTS), [photos]);
  const rated = photos.filter(({ rating }) => rating);
  const [first, latest] = [rated[rated.length - 1], rated[0]];
  if (!first || !latest || first === latest) return null;

  const start = Date.parse(first.takenAt);
  const marked = changes.filter(({ at }) => Date.parse(at) >= start);
  const end = Math.max(Date.parse(latest.takenAt), ...marked.slice(-1).map(({ at }) => Date.parse(at)));
  const x = (time: number) =>
    Math.round(LEFT + ((time - start) / (end - start || 1)) * (width - LEFT - RIGHT));
  const placesOf = (some: RoutineChange[]) => [...new Set(some.map(({ at }) => x(Date.parse(at))))];
  const marksOf = (kind: RoutineChange['change']) =>
    placesOf(marked.filter(({ change }) => change === kind))
      .map((place) => `M${place} ${MARKS[kind]}`)
      .join('');
  const summary = `Ratings from ${first.rating} on ${fullDate(start)} to ${latest.rating} on ${fullDate(latest.takenAt)}, with ${count(marked.length, 'routine change')}`;

  return (
    <Section title="Your ratings">
      <Inset gap={4}>
        <View
          accessible
          role="img"
          aria-label={summary}
          style={{ height: marked.length > 0 ? HEIGHT : y(1) + TOP }}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        >
          {width > 0 && (
            <Svg width={width} height={HEIGHT}>
              {[1, 2, 3, 4, 5].map((rating) => (
                <G key={rating}>
                  <SvgText y={y(rating) + 4} fontSize={13} fontFamily={FONTS.narrow} fill={colours.muted}>
                    {rating}
                  </SvgText>
                  <Line x1={LEFT - 6} x2={width} y1={y(rating)} y2={y(rating)} stroke={colours.rule} />
                </G>
              ))}
              <Path
                d={placesOf(marked)
                  .map((place) => `M${place} ${TOP}V${y(1) + 8}`)
                  .join('')}
                stroke={colours.muted}
                strokeDasharray="2 3"
              />
              <Path d={marksOf('entered')} fill={colours.ink} />
              <Path d={marksOf('left')} fill="none" stroke={colours.ink} strokeWidth={1.2} />
              <Polyline
                points={points.map(({ time, rating }) => `${x(time)},${y(rating)}`).join(' ')}
                fill="none"
                stroke={colours.ink}
                strokeWidth={2}
                strokeLinejoin="round"
              />
              {points.map(({ time, rating }, index) => (
                <Rect key={index} x={x(time) - 3} y={y(rating) - 3} width={6} height={6} fill={colours.ink} />
              ))}
            </Svg>
          )}
        </View>
        <Wrap style={styles.ends}>
          <Text variant="small" colour="muted">
            {fullDate(start)}
          </Text>
          <Text variant="small" colour="muted">
            {fullDate(end)}
          </Text>
        </Wrap>
        {marked.length > 0 && (
          <Wrap gap={12}>
            {Object.values(CHANGES).map(({ icon, verb }) => (
              <Wrap key={verb} gap={6}>
                <Icon name={icon} size={12} />
                <Text variant="small">{`Product ${verb.toLowerCase()}`}</Text>
              </Wrap>
            ))}
          </Wrap>
        )}
      </Inset>
    </Section>
  );
}

const styles = StyleSheet.create({
  ends: { justifyContent: 'space-between' },
});
