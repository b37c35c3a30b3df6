import type { ReminderSettings as Settings } from '@skinscan/domain/routines/reminders';
import type { Period } from '@skinscan/domain/schemas/records';
import { Linking } from 'react-native';
import { toast } from 'sonner-native';
import { useStore } from 'zustand';
import type { Reminders } from '@/client/reminders';
import { useAccount } from '@/features/account/context';
import { TimeRow } from './time-row';
import { Button } from '@/ui/button';
import { Callout } from '@/ui/callout';
import { ChoiceRow } from '@/ui/choice';
import { Section } from '@/ui/layout';

/** Nothing, where the platform cannot deliver reminders. */
export function ReminderSettings({ period }: { period: Period }) {
  const { reminders } = useAccount();
  return reminders && <Rows reminders={reminders} period={period} />;
}

function Rows({ reminders, period }: { reminders: Reminders; period: Period }) {
  const { settings, trouble } = useStore(reminders.store);
  const { on, hour, minute } = settings[period];
  const change = (changes: Partial<Settings[Period]>) =>
    reminders.change(period, changes).catch(() => toast.error('The reminder was not changed. Try again.'));

  return (
    <Section title="Reminder">
      <ChoiceRow
        role="switch"
        checked={on}
        title={`Remind me in the ${period}`}
        detail="On days with steps, unless you have ticked them all."
        onPress={() => change({ on: !on })}
      />
      {trouble === 'not allowed' && (
        <Callout
          tone="fair"
          title="Notifications are off"
          message="Allow them for Skinscan in Settings to get reminders."
        >
          <Button kind="link" label="Open settings" onPress={() => Linking.openSettings()} />
        </Callout>
      )}
      {trouble === 'failed' && (
        <Callout tone="fair" message="Your phone did not accept the reminders.">
          <Button kind="link" label="Retry" onPress={reminders.refresh} />
        </Callout>
      )}
      {on && <TimeRow title="Time" time={{ hour, minute }} onChange={change} />}
    </Section>
  );
}
