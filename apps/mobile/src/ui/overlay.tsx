import { useEffect, type ReactNode } from 'react';
import { BackHandler, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';

export interface OverlayProps {
  label: string;
  onClose(): void;
  children: ReactNode;
}

/** Drawn in the app's own window: iOS refuses a native modal while another is closing, and hides toasts under one. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => back.remove();
  }, [onClose]);

  return (
    <Portal>
      <KeyboardAvoidingView
        behavior="padding"
        style={StyleSheet.absoluteFill}
        role="dialog"
        aria-label={label}
        aria-modal
        onAccessibilityEscape={onClose}
      >
        {children}
      </KeyboardAvoidingView>
    </Portal>
  );
}
