// Provides the toast with its haptic, and the confirmation dialog.
import { createContext, use, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { PermissionDeniedError } from '../adapters/errors.js';
import { ConfirmationDialog } from '../components/feedback/ConfirmationDialog.js';
import { Layer } from '../components/feedback/Overlay.js';
import { Toast, ToastHost } from '../components/feedback/Toast.js';
import { commonText } from '../locales/common.js';
import { announceMessage } from '../utils/accessibility.js';
import { getErrorMessage, isRetryableError } from '../utils/errorMessages.js';
import { useAdapters } from './AppContext.js';

const FeedbackContext = createContext(null);

function createFeedback({ haptics, linking, setToast, setConfirmation }) {
  let toastCount = 0;

  function showToast(message, { action, isSuccess } = {}) {
    announceMessage(message);
    toastCount += 1;
    setToast({ id: toastCount, message, action, isSuccess });
  }

  function getErrorAction(error, onRetry) {
    if (error instanceof PermissionDeniedError) return { label: commonText.settings, onPress: linking.openSettings };
    return onRetry && isRetryableError(error) ? { label: commonText.retry, onPress: onRetry } : undefined;
  }

  return {
    showSuccess(message) {
      haptics.signalSuccess();
      showToast(message, { isSuccess: true });
    },
    /** A warning or an error stays until its timeout. */
    dismissSuccess() {
      setToast((toast) => (toast?.isSuccess ? null : toast));
    },
    showWarning(message) {
      haptics.signalWarning();
      showToast(message);
    },
    /** The toast offers `onRetry` when repeating the operation can succeed. */
    showError(error, onRetry) {
      haptics.signalError();
      showToast(getErrorMessage(error), { action: getErrorAction(error, onRetry) });
    },
    /** Resolves true if the user confirms. `question` is `{ title, message, confirmLabel }`. */
    askConfirmation(question) {
      Keyboard.dismiss();
      return new Promise((resolve) => setConfirmation({ question, resolve }));
    },
  };
}

export function FeedbackProvider({ children }) {
  const { haptics, linking } = useAdapters();
  const [toast, setToast] = useState(null);
  const [confirmation, setConfirmation] = useState(null);
  const feedback = useMemo(() => createFeedback({ haptics, linking, setToast, setConfirmation }), [haptics, linking]);

  function handleAnswer(isConfirmed) {
    setConfirmation(null);
    confirmation.resolve(isConfirmed);
  }

  return (
    <FeedbackContext value={feedback}>
      <Layer isCovered={confirmation !== null}>{children}</Layer>
      <ToastHost>
        {toast && (
          <Toast key={toast.id} message={toast.message} action={toast.action} onDismiss={() => setToast(null)} />
        )}
      </ToastHost>
      {confirmation && <ConfirmationDialog {...confirmation.question} onAnswer={handleAnswer} />}
    </FeedbackContext>
  );
}

export function useFeedback() {
  return use(FeedbackContext);
}
