import { router } from 'expo-router';

export const openSuspects = () => router.push('/suspects');
