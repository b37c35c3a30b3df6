import Constants from 'expo-constants';

const DEFAULT_PORT = 8787;

/** A development build with no setting looks for the server on the computer that runs Metro. */
export function serverUrl(): string {
  const configured = process.env.EXPO_PUBLIC_SERVER_URL;
  if (configured) return configured.replace(/\/+$/, '');
  const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
  if (!metroHost)
    throw new Error('This build has no server address. Set EXPO_PUBLIC_SERVER_URL and build it again.');
  return `http://${metroHost}:${DEFAULT_PORT}`;
}
