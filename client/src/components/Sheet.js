import { createLazyComponent } from './createLazyComponent';
import { DiscardGuard } from './form/DiscardGuard';
import { useScreenModal } from './screenModals';

/** Code that two screens import loads at launch, and the sheet library is 35 KB of it. */
export const LazySheetModal = createLazyComponent(
  async () => (await import('./sheets/SheetModal')).SheetModal,
  { fallback: null },
);

/**
 * A bottom sheet as tall as its scrollable `children`, which are mounted only while it is visible
 * and keep the React context of the caller. `footer` stays in view below them. With `isDirty`,
 * dismissing the sheet or its screen asks for confirmation, and another screen only hides it, so
 * the caller must hold the input.
 */
export function Sheet({ isOpen = true, ...sheetProps }) {
  return isOpen ? <OpenSheet {...sheetProps} /> : null;
}

function OpenSheet({ isDirty = false, onClose, ...modalProps }) {
  const isVisible = useScreenModal({ onClose, shouldRestore: isDirty });
  return (
    <>
      {isDirty && <DiscardGuard isDirty />}
      {isVisible && <LazySheetModal isDirty={isDirty} onClose={onClose} {...modalProps} />}
    </>
  );
}
