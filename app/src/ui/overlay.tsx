import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useModalTurn } from '../device/modal-turns';
import { ToastHost } from './toast';

export interface OverlayProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** On iOS, called once it has left the screen. */
  onDismiss?: () => void;
  children: ReactNode;
}

/** A Modal is a window of its own, so it needs its own safe areas and toasts. Android's back closes it. */
export function Overlay({ visible: wanted, title, onClose, onDismiss, children }: OverlayProps) {
  const visible = useModalTurn(wanted);
  return (
    <Modal
      visible={visible}
      aria-label={title}
      onRequestClose={onClose}
      onDismiss={onDismiss}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <SafeAreaProvider onAccessibilityEscape={onClose}>
        {children}
        {visible && <ToastHost />}
      </SafeAreaProvider>
    </Modal>
  );
}
