import { useEffect, useState, type ReactNode } from 'react';
import {
  Keyboard,
  Modal as NativeModal,
  Platform,
  type ModalProps as NativeModalProps,
} from 'react-native';

const IOS_PRESENTATION_DELAY_MS = 100;

export interface ModalProps extends NativeModalProps {
  /** Hides the modal from a browser's screen reader. Phones hide a covered modal by themselves. */
  isCovered: boolean;
  onRequestClose: () => void;
}

/** An edge-to-edge modal that is open while it is mounted, and that may replace another. */
export function Modal(props: ModalProps): ReactNode {
  // iOS drops a modal that is presented while another is being dismissed (react-native#48611).
  const [isVisible, setIsVisible] = useState(Platform.OS !== 'ios');
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), IOS_PRESENTATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  // KeyboardAvoidingView ignores a keyboard that was open before it mounted.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <NativeModal
      visible={isVisible}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      {...props}
    />
  );
}
