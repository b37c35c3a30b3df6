import { whatChanged, type ProductUse } from '@skinscan/domain/progress/what-changed';
import { localDay } from '@skinscan/domain/routines/days';
import type { RoutineChange } from '@skinscan/domain/schemas/history';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount, useRecords } from '@/features/account/context';
import { Footnote } from '@/ui/footnote';
import { Inset, Section } from '@/ui/layout';
import { Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { useColours } from '@/ui/theme';
import { capitalise, count } from '@/ui/words';
import { NotRead } from './not-read';
import { CHANGES, shortDate } from './words';

interface Props {
  from: string;
  to: string;
  changes: RoutineChange[];
}

export function WhatChanged({ from, to, changes }: Props) {
  const { history } = useAccount().records;
  const ticks = useQuery({
    queryKey: ['ticks between photos', from, to, useRecords((view) => view.historyVersion)],
    queryFn: () => history.ticks(localDay(new Date(from)), localDay(new Date(to))),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const uses = useMemo(
    () => ticks.data && whatChanged(new Date(from), new Date(to), changes, ticks.data),
    [from, to, changes, ticks.data],
  );
  if (!uses) return <NotRead query={ticks} />;

  const changed = uses.filter((use) => use.changes.length > 0);
  const kept = uses.filter((use) => use.changes.length === 0);
  const rows = (some: ProductUse[]) =>
    some.map((use) => <UseRow key={use.period + use.productId} use={use} />);
  return (
    <>
      <Section title="What changed">
        {rows(changed)}
        {changed.length === 0 && (
          <Inset>
            <Text colour="muted">No product entered or left your routines between these photos.</Text>
          </Inset>
        )}
      </Section>
      {kept.length > 0 && <Section title="What stayed the same">{rows(kept)}</Section>}
      <Footnote>
        This shows what you used, not what caused a change. Light, sleep, weather and hormones all affect how
        skin looks.
      </Footnote>
    </>
  );
}

function UseRow({ use: { productName, period, changes, days, daysTicked } }: { use: ProductUse }) {
  const colours = useColours();
  const story = changes.map(({ change, at }) => `${CHANGES[change].verb.toLowerCase()} ${shortDate(at)}`);
  return (
    <Row title={productName} detail={[`${capitalise(period)} routine`, ...story].join(', ')}>
      {daysTicked > 0 && (
        <View aria-hidden style={[styles.bar, { backgroundColor: colours.wash }]}>
          <View style={{ flex: daysTicked, backgroundColor: colours.ink }} />
          <View style={{ flex: days - daysTicked }} />
        </View>
      )}
      <Text variant="small">
        {daysTicked > 0
          ? `Ticked off on ${daysTicked} of ${count(days, 'day')}`
          : `In the routine for ${count(days, 'day')}, with no ticks`}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', height: 6, marginTop: 8, marginBottom: 4 },
});
