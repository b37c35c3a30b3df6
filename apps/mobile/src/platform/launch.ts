export type Launch = { state: 'ready' } | { state: 'open elsewhere'; takeOver(): Promise<void> };

/** What must hold before the app opens its files. A phone runs one copy of an app, so nothing. */
export const launch = async (): Promise<Launch> => ({ state: 'ready' });
