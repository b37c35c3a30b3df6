import { router } from 'expo-router';
import { useEffect } from 'react';
import { useClient } from '@/features/account/context';

/** In one move, so that a form that asks before it is left holds all of it back. */
const openHome = () => (router.canDismiss() ? router.dismissTo('/') : router.navigate('/'));

/** A tapped reminder opens Home. One that starts the app needs no help, since the app starts there. */
export function useReminderTaps() {
  const { notifications } = useClient().ports;
  useEffect(() => notifications?.onTap(openHome), [notifications]);
}
