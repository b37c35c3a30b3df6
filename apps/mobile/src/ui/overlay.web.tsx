import { Fragment } from 'react';
import { Modal } from 'react-native';
import type { OverlayProps } from './overlay';

export const OverlayHost = Fragment;

/** On the web, Modal traps the focus and closes on Escape. */
export const Overlay = ({ label, onClose, children }: OverlayProps) => (
  <Modal transparent visible onRequestClose={onClose} aria-label={label}>
    {children}
  </Modal>
);
