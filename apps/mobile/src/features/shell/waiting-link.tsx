import { router, usePathname } from 'expo-router';
import { createContext, use, useCallback, useEffect, useRef, type ReactNode } from 'react';

/** Where the guards send someone who cannot yet see a score. */
const DETOURS = ['/welcome', '/quiz'];

const OpenContext = createContext<() => void>(() => undefined);

/** Remembers a product whose link was turned away for sign-in or the quiz. */
export function WaitingLinkProvider({ children }: { children: ReactNode }) {
  const path = usePathname();
  const previous = useRef(path);
  const waiting = useRef<string | null>(null);

  useEffect(() => {
    if (DETOURS.includes(path) && previous.current.startsWith('/product/'))
      waiting.current = previous.current;
    previous.current = path;
  }, [path]);

  const open = useCallback(() => {
    if (waiting.current) router.push(waiting.current);
    waiting.current = null;
  }, []);
  return <OpenContext value={open}>{children}</OpenContext>;
}

/** For the tabs, where every detour ends, so that the product opens with Home behind it. */
export function useWaitingLink() {
  const open = use(OpenContext);
  useEffect(open, [open]);
}
