import { router } from 'expo-router';
import { useEffect } from 'react';
import { useClient } from '@/features/account/context';

function openHome() {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/');
}

/** A tapped reminder opens Home. One that starts the app needs no help, since the app starts there. */
export function useReminderTaps() {
  const { notifications } = useClient().ports;
  useEffect(() => notifications?.onTap(openHome), [notifications]);
}
