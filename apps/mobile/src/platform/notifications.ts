import type { Reminder } from '@skinscan/domain/routines/reminders';
import { WEEKDAYS } from '@skinscan/domain/choices';
import * as Expo from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifications } from '@/client/ports';

const channelId = 'routine-reminders';
const TITLES = { morning: 'Morning routine', evening: 'Evening routine' };

async function createChannel() {
  if (Platform.OS !== 'android') return;
  await Expo.setNotificationChannelAsync(channelId, {
    name: 'Routine reminders',
    importance: Expo.AndroidImportance.DEFAULT,
  });
}

function triggerOf(reminder: Reminder): Expo.NotificationTriggerInput {
  const { DATE, WEEKLY } = Expo.SchedulableTriggerInputTypes;
  if ('at' in reminder) return { type: DATE, channelId, date: reminder.at };
  const { weekday, hour, minute } = reminder;
  // The library counts from Sunday, as 1.
  return { type: WEEKLY, channelId, weekday: ((WEEKDAYS.indexOf(weekday) + 1) % 7) + 1, hour, minute };
}

export const notifications: Notifications | null = {
  isAllowed: async () => (await Expo.getPermissionsAsync()).granted,

  async ask() {
    // Android 13 shows its question only once the app has a channel.
    await createChannel();
    await Expo.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true }, android: {} });
  },

  async replaceAll(reminders) {
    await Expo.cancelAllScheduledNotificationsAsync();
    if (reminders.length > 0) await createChannel();
    for (const reminder of reminders) {
      // A lock screen shows this, so it names no product.
      const content = {
        title: TITLES[reminder.period],
        body: 'Your steps are ready when you are.',
        sound: true,
      };
      await Expo.scheduleNotificationAsync({ content, trigger: triggerOf(reminder) });
    }
  },

  onTap(listener) {
    const subscription = Expo.addNotificationResponseReceivedListener(listener);
    return () => subscription.remove();
  },
};
