import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isSessionRunning } from '../core/session/recorder';
import { useRuntime } from '../hooks/useRuntime';
import { ConfirmDialog } from './ConfirmDialog';

/**
 * `runOutsideSession(action)` runs `action` at once without a session. During one, it asks to end
 * the session first. The caller renders `endSessionDialog`.
 */
export function useEndSessionGuard() {
  const { t } = useTranslation();
  const { recorder } = useRuntime();
  const pendingActionRef = useRef<(() => void) | null>(null);
  const [isVisible, setIsVisible] = useState(false);
  const [isStopping, setIsStopping] = useState(false);

  function runOutsideSession(action: () => void): void {
    if (isSessionRunning(recorder.phase.get())) {
      pendingActionRef.current = action;
      setIsVisible(true);
    } else {
      action();
    }
  }

  function closeDialog(): void {
    pendingActionRef.current = null;
    setIsVisible(false);
  }

  async function stopAndRun(): Promise<void> {
    setIsStopping(true);
    await recorder.stop();
    setIsStopping(false);
    // Null when the dialog was dismissed during the stop.
    const action = pendingActionRef.current;
    closeDialog();
    action?.();
  }

  const endSessionDialog = (
    <ConfirmDialog
      isVisible={isVisible}
      title={t('common.endSession.title')}
      text={t('common.endSession.text')}
      confirmLabel={t('common.endSession.confirm')}
      cancelLabel={t('common.endSession.cancel')}
      isBusy={isStopping}
      onConfirm={stopAndRun}
      onCancel={closeDialog}
    />
  );

  return { runOutsideSession, endSessionDialog };
}
