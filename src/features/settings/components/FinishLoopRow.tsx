import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { settingsAtom } from '../../../atoms/runtimeAtoms';
import { ChoiceDialog } from '../../../components/ChoiceDialog';
import { ListRow } from '../../../components/ListRow';
import { useEndSessionGuard } from '../../../components/useEndSessionGuard';
import { resolveFinishLoop } from '../../../core/timing/layout';
import { useRuntime } from '../../../hooks/useRuntime';
import { sortLoops } from '../../../models/RinkLayout';

export function FinishLoopRow() {
  const { t } = useTranslation();
  const { rink, settings } = useRuntime();
  const finishLoop = resolveFinishLoop(rink.layout, useAtomValue(settingsAtom).finishLoopId);
  const { runOutsideSession, endSessionDialog } = useEndSessionGuard();
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <ListRow
        icon="flag-checkered"
        title={t('settings.finishLoop.title')}
        description={finishLoop.name}
        onPress={() => setIsChoosing(true)}
      />
      <ChoiceDialog
        isVisible={isChoosing}
        title={t('settings.finishLoop.title')}
        options={sortLoops(rink.layout).map(({ id, name }) => ({ value: id, label: name }))}
        value={finishLoop.id}
        onSelect={(finishLoopId) => runOutsideSession(() => settings.update({ finishLoopId }))}
        onDismiss={() => setIsChoosing(false)}
      />
      {endSessionDialog}
    </>
  );
}
