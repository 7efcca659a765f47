import { useState } from 'react';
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
  const [pending, setPending] = useState<{ action(): void } | null>(null);
  const [isStopping, setIsStopping] = useState(false);

  function runOutsideSession(action: () => void): void {
    if (isSessionRunning(recorder.phase.get())) {
      setPending({ action });
    } else {
      action();
    }
  }

  async function stopAndRun(): Promise<void> {
    setIsStopping(true);
    await recorder.stop();
    setIsStopping(false);
    setPending(null);
    pending?.action();
  }

  const endSessionDialog = (
    <ConfirmDialog
      isVisible={pending !== null}
      title={t('common.endSession.title')}
      text={t('common.endSession.text')}
      confirmLabel={t('common.endSession.confirm')}
      cancelLabel={t('common.endSession.cancel')}
      isBusy={isStopping}
      onConfirm={stopAndRun}
      onCancel={() => setPending(null)}
    />
  );

  return { runOutsideSession, endSessionDialog };
}
