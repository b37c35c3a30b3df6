import { createContext, use, useEffect, useId, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useAnnouncement } from './announce';
import { useHardwareBack } from './hardware-back';

export interface OverlayProps {
  label: string;
  onClose(): void;
  children: ReactNode;
}

/** The ids of the open overlays, the topmost last. */
const OpenContext = createContext<StoreApi<string[]> | null>(null);

/** Overlays are drawn here. A phone's screen reader knows nothing of scrims, so what they cover is hidden from it. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [open] = useState(() => createStore<string[]>(() => []));
  const isCovered = useStore(open, (ids) => ids.length > 0);
  return (
    <OpenContext value={open}>
      <Portal.Host>
        <View aria-hidden={isCovered} collapsable={false} style={styles.fill}>
          {children}
        </View>
      </Portal.Host>
    </OpenContext>
  );
}

/** Drawn in the app's own window: iOS refuses a native modal while another is closing, and hides toasts under one. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  const open = use(OpenContext);
  if (!open) throw new Error('An Overlay needs an OverlayHost above it');
  const id = useId();
  const isCovered = useStore(open, (ids) => ids.slice(0, -1).includes(id));
  useHardwareBack(onClose);
  useAnnouncement(label);

  useEffect(() => {
    Keyboard.dismiss();
    open.setState((ids) => [...ids, id], true);
    return () => open.setState((ids) => ids.filter((other) => other !== id), true);
  }, [open, id]);

  return (
    <Portal>
      <KeyboardAvoidingView
        behavior="padding"
        style={StyleSheet.absoluteFill}
        role="dialog"
        aria-label={label}
        aria-hidden={isCovered}
        onAccessibilityEscape={onClose}
      >
        {children}
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
