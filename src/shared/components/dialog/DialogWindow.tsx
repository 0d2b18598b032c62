import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { ToastHost } from '../ui/Toasts';

const SharesWindow = createContext(false);

interface DialogWindowProps {
  label: string;
  onClose: () => void;
  /** Where questions show while this dialog is open. */
  overlay?: ReactNode;
  children: ReactNode;
}

/**
 * An answer often closes the dialog that asked. iOS cannot dismiss two modals at
 * once: the lower one would stay, empty, and take every touch. So there a
 * question is drawn inside its dialog's modal.
 */
export function DialogWindow({
  label,
  onClose,
  overlay,
  children,
}: DialogWindowProps): ReactElement {
  if (useContext(SharesWindow)) {
    return (
      <View accessibilityViewIsModal style={StyleSheet.absoluteFill}>
        {children}
      </View>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      {children}
      <ToastHost />
      <SharesWindow value={Platform.OS === 'ios'}>{overlay}</SharesWindow>
    </Modal>
  );
}
