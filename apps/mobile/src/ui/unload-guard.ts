/** A phone gives no warning before it ends an app. */
export function useUnloadGuard(_hasInput: boolean) {}
