import type { Secrets } from '@/client/ports';

/** A browser has no keychain. The content security policy keeps other scripts away from this storage. */
export const secrets: Secrets = {
  get: async (key) => localStorage.getItem(key),
  set: async (key, value) => localStorage.setItem(key, value),
  remove: async (key) => localStorage.removeItem(key),
};
