import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import type { Secrets } from '@/client/ports';

// Readable by a background upload while the phone is locked, and never restored onto another phone.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** iOS keeps the keychain when an app is deleted. Without this file, what it holds is an earlier install's. */
const installMark = () => new File(Paths.document, 'has-secrets');

export const secrets: Secrets = {
  async get(key) {
    if (installMark().exists) return SecureStore.getItemAsync(key, options);
    await secrets.remove(key);
    return null;
  },
  async set(key, value) {
    if (!installMark().exists) installMark().create();
    await SecureStore.setItemAsync(key, value, options);
  },
  remove: (key) => SecureStore.deleteItemAsync(key, options),
};
