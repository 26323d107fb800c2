import { TrueSheetOverlay } from '@lodev09/react-native-true-sheet';
import { createContext, useCallback, useContext, useState } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmDialog } from './ConfirmDialog';

const ConfirmContext = createContext(null);

/**
 * Returns `requestConfirmation({ title, message, confirmLabel, cancelLabel?, isDestructive? })`,
 * which shows a dialog and resolves with true if the member confirms.
 */
export function useConfirm() {
  return useContext(ConfirmContext);
}

/** Renders dialogs in a native layer above any open sheet. */
export function OverlayHost({ children }) {
  const [dialog, setDialog] = useState(null);

  const requestConfirmation = useCallback(options => {
    // The keyboard is drawn above the overlay and would cover the dialog.
    Keyboard.dismiss();
    return new Promise(resolve => setDialog({ options, resolve }));
  }, []);

  function handleClose(isConfirmed) {
    setDialog(null);
    dialog.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      <TrueSheetOverlay>
        {dialog ? (
          <ConfirmDialog {...dialog.options} onClose={handleClose} />
        ) : null}
      </TrueSheetOverlay>
    </ConfirmContext>
  );
}
