import { useEffect } from 'react';

/** Has the browser ask before a reload or a closed tab loses unsaved input. */
export function useUnloadGuard(hasInput: boolean) {
  useEffect(() => {
    if (!hasInput) return;
    const ask = (event: BeforeUnloadEvent) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [hasInput]);
}
