import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { ConfirmSheet } from './sheet';
import { useUnloadGuard } from './unload-guard';

const DiscardQuestion = (answers: { onConfirm(): void; onClose(): void }) => (
  <ConfirmSheet
    title="Discard your changes?"
    message="What you entered here has not been saved."
    confirmLabel="Discard"
    cancelLabel="Keep editing"
    {...answers}
  />
);

/** Asks before a screen with unsaved input is left. Render `question`; call `allowLeaving` after a save. */
export function useDiscardGuard(hasInput: boolean) {
  const [leave, setLeave] = useState<(() => void) | null>(null);
  const [allowed, setAllowed] = useState(false);
  const disable = usePreventRemove(hasInput && !allowed, ({ repeat }) => setLeave(() => repeat));

  function allowLeaving() {
    setAllowed(true);
    disable();
  }

  /** For a way out that is not a navigation, and so is not caught. */
  const askBefore = (go: () => void) => setLeave(() => go);

  const question = leave && (
    <DiscardQuestion
      onClose={() => setLeave(null)}
      onConfirm={() => {
        setLeave(null);
        allowLeaving();
        leave();
      }}
    />
  );
  return { question, allowLeaving, askBefore };
}

/** Asks before a sheet with unsaved input is closed. Render `question` in the sheet's place while there is one. */
export function useCloseGuard(hasInput: boolean, onClose: () => void) {
  const [discard, setDiscard] = useState<(() => void) | null>(null);
  useUnloadGuard(hasInput);

  function closeThen(next?: () => void) {
    const go = () => {
      onClose();
      next?.();
    };
    if (hasInput) setDiscard(() => go);
    else go();
  }

  const question = discard && <DiscardQuestion onConfirm={discard} onClose={() => setDiscard(null)} />;
  return { question, close: () => closeThen(), closeThen };
}
