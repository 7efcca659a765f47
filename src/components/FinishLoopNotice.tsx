import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { settingsAtom } from '../atoms/runtimeAtoms';
import { resolveFinishLoop } from '../core/timing/layout';
import { useRuntime } from '../hooks/useRuntime';
import { ActionButton } from './ActionButton';
import { Notice } from './Notice';

/** Appears when the rink's layout no longer has the stored finish loop. */
export function FinishLoopNotice() {
  const { t } = useTranslation();
  const { rink, settings } = useRuntime();
  const { finishLoopId } = useAtomValue(settingsAtom);
  const loop = resolveFinishLoop(rink.layout, finishLoopId);
  if (loop.id === finishLoopId) {
    return null;
  }
  return (
    <Notice icon="flag-checkered" text={t('settings.finishLoop.missing', { name: loop.name })}>
      <ActionButton
        variant="text"
        label={t('settings.finishLoop.acknowledge')}
        onPress={() => settings.update({ finishLoopId: loop.id })}
      />
    </Notice>
  );
}
