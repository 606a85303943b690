import type { ReactNode } from 'react';
import { Modal } from 'react-native';

import { ToastHost } from '../toast';
import { useTurnToPresent } from './useTurnToPresent';

interface Props {
  label: string;
  /** Android's Back, and a browser's Escape. */
  onClose: () => void;
  children: ReactNode;
}

/** What a dialog or a sheet sits in, for as long as it is mounted. It keeps the focus inside. */
export function ModalLayer({ label, onClose, children }: Props) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // Left out, an iPhone held sideways turns upright for the modal.
      supportedOrientations={['portrait', 'landscape']}
      visible={useTurnToPresent()}
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
      <ToastHost isInModal />
    </Modal>
  );
}
