import { createContext, useContext } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

const InsideSheetContext = createContext(false);

/**
 * The layer that a sheet is drawn in. On iOS, dismissing a modal that presents another dismisses
 * only the other, and the first then blocks all touches. A nested sheet is an overlay there instead.
 * The overlay stays above system screens, so a nested sheet must not open a browser or photo picker.
 */
export function SheetLayer({ label, isCovered, onRequestClose, children }) {
  const isNested = useContext(InsideSheetContext);
  if (isNested && Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      // Phones hide a covered modal from screen readers themselves.
      aria-hidden={Platform.OS === 'web' && isCovered}
      onRequestClose={onRequestClose}
    >
      <InsideSheetContext value>{children}</InsideSheetContext>
    </Modal>
  );
}
