import { useRef } from 'react';

interface ActionAfterClose {
  /** Closes the sheet, and runs `action` once it is gone. */
  closeAndRun(action: () => void): void;
  /** The sheet's `onClosed`. */
  handleClosed(): void;
}

export function useActionAfterClose(onClose: () => void): ActionAfterClose {
  const pendingAction = useRef<(() => void) | null>(null);
  return {
    closeAndRun(action) {
      pendingAction.current = action;
      onClose();
    },
    handleClosed() {
      pendingAction.current?.();
      pendingAction.current = null;
    },
  };
}
