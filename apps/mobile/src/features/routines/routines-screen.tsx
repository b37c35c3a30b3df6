import { Period } from '@skinscan/domain/schemas/records';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { routineTime } from '@skinscan/domain/routines/days';
import { useClient } from '@/features/account/context';
import { Button, IconButton } from '@/ui/button';
import { Tabs } from '@/ui/choice';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';
import { AdviceNotes } from './advice-notes';
import { ConflictWarnings } from './conflict-warnings';
import { openAddStep, openCalendar } from './links';
import { ReminderSettings } from './reminder-settings';
import { StepList } from './step-list';
import { useRoutine } from './use-routine';
import { PERIOD_ICONS, PERIOD_OPTIONS } from './words';

export function RoutinesScreen() {
  const { ports } = useClient();
  const [periodAtOpening] = useState(() => routineTime(ports.now()).period);
  const chosen = useLocalSearchParams().period;
  const period = Period.allows(chosen) ? chosen : periodAtOpening;
  const routines = { morning: useRoutine('morning'), evening: useRoutine('evening') };
  const routine = routines[period];
  const scrollRef = useAnimatedRef<Animated.ScrollView>();

  return (
    <Screen
      tab
      title="Routines"
      scroll={false}
      actions={<IconButton icon="calendar-check-outline" label="Calendar" onPress={openCalendar} />}
      footer={<Button kind="main" icon="plus" label="Add a step" onPress={() => openAddStep(period)} />}
    >
      <Tabs
        options={PERIOD_OPTIONS}
        value={period}
        onChange={(value) => router.setParams({ period: value })}
      />
      <Animated.ScrollView
        key={period}
        ref={scrollRef}
        style={styles.scroll}
        contentContainerStyle={styles.content}
      >
        <ConflictWarnings routine={routine} period={period} />
        {routine.length > 0 ? (
          <StepList routine={routine} period={period} scrollRef={scrollRef} />
        ) : (
          <EmptyState
            icon={PERIOD_ICONS[period]}
            title={`No ${period} steps yet`}
            message="Add the products that you use, in order. You can then tick them off on Home, and see any that conflict."
          />
        )}
        <AdviceNotes routines={routines} period={period} />
        {routine.length > 0 && <ReminderSettings period={period} />}
      </Animated.ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ scroll: { marginTop: 12 }, content: { paddingBottom: 24 } });
