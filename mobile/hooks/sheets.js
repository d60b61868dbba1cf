// Opens one bottom sheet at a time.
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useFeedback } from '../contexts/FeedbackContext.js';

/** Render `sheet`. `openSheet(Component, props)` shows the component with `props`, as they were then, and `onClose`. */
export function useSheet() {
  const [openedSheet, setOpenedSheet] = useState(null);
  const { dismissSuccess } = useFeedback();

  function openSheet(Component, props) {
    // The keyboard and the toast would each cover the sheet's choices.
    Keyboard.dismiss();
    dismissSuccess();
    setOpenedSheet({ Component, props });
  }

  /** A sheet that opens the next one and then closes itself does not close that one. */
  function closeSheet() {
    setOpenedSheet((currentSheet) => (currentSheet === openedSheet ? null : currentSheet));
  }

  return { sheet: openedSheet && <openedSheet.Component {...openedSheet.props} onClose={closeSheet} />, openSheet };
}
