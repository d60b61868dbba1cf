// A bottom sheet with one button, which closes once the async `onConfirm` has succeeded.
import { useTask } from '../../hooks/queries.js';
import { Button } from '../ui/Button.js';
import { Sheet } from './Sheet.js';

/** `button` is the props of a Button. */
export function ConfirmationSheet({ title, button, onConfirm, onClose, children }) {
  const confirmation = useTask(async () => {
    await onConfirm();
    onClose();
  });
  const footer = <Button {...button} isLoading={confirmation.isRunning} onPress={confirmation.run} />;
  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      {children}
    </Sheet>
  );
}
