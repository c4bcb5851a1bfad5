import { createContext, use, useEffect, useLayoutEffect, useState, type PropsWithChildren } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

const InModalContext = createContext(false);

/** UIKit can drop a presentation that starts while the modal it replaces is being dismissed. */
const iosPresentationDelayMs = 50;

/** A transparent layer above the whole app, shown while mounted. */
export function ModalWindow({
  label,
  onRequestClose,
  children,
}: PropsWithChildren<{ label: string; onRequestClose(): void }>) {
  const nested = use(InModalContext);
  const [visible, setVisible] = useState(Platform.OS !== 'ios');

  useEffect(() => {
    const timer = setTimeout(() => setVisible(true), iosPresentationDelayMs);
    return () => clearTimeout(timer);
  }, []);

  // KeyboardAvoidingView ignores a keyboard that was already open when it mounted.
  useLayoutEffect(() => {
    if (Platform.OS !== 'web') Keyboard.dismiss();
  }, []);

  // When nested Modals unmount together, iOS can leave the outer one presented, blocking every touch.
  if (nested && Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={visible}
      aria-label={label}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onRequestClose}
    >
      <InModalContext value>{children}</InModalContext>
    </Modal>
  );
}
