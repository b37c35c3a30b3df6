import { randomUUID } from 'expo-crypto';
import type { Ports } from '@/client/ports';
import { createNetwork } from './network';
import { notifications } from './notifications';
import { secrets } from './secrets';
import { serverUrl } from './server-url';
import { createStorage } from './storage';

export const createPorts = (): Ports => ({
  serverUrl: serverUrl(),
  fetch: (...request) => fetch(...request),
  now: () => new Date(),
  newId: randomUUID,
  secrets,
  network: createNetwork(),
  notifications,
  ...createStorage(),
});
