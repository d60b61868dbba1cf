// Opens one bottom sheet at a time.
import { useState } from 'react';
import { Keyboard } from 'react-native';

/** Render `sheet`. `openSheet(Component, props)` shows the component with `props`, as they were then, and `onClose`. */
export function useSheet() {
  const [openedSheet, setOpenedSheet] = useState(null);

  function openSheet(Component, props) {
    Keyboard.dismiss();
    setOpenedSheet({ Component, props });
  }

  /** A sheet that opens the next one and then closes itself does not close that one. */
  function closeSheet() {
    setOpenedSheet((currentSheet) => (currentSheet === openedSheet ? null : currentSheet));
  }

  return { sheet: openedSheet && <openedSheet.Component {...openedSheet.props} onClose={closeSheet} />, openSheet };
}
