import { useSetAtom } from 'jotai';
import { useTranslation } from 'react-i18next';

import { snackbarAtom } from '../../../atoms/snackbarAtom';
import { updateRide } from '../../../core/storage/rideEdits';
import { useRuntime } from '../../../hooks/useRuntime';
import type { Lap } from '../../../models/Lap';

/** Returns a function that excludes `lap` or counts it again, and reports the result. */
export function useLapExclusion(rideId: string, lap: Lap): (isExcluded: boolean) => Promise<void> {
  const { t } = useTranslation();
  const { rides } = useRuntime();
  const showSnackbar = useSetAtom(snackbarAtom);

  async function setExcluded(isExcluded: boolean): Promise<void> {
    try {
      await updateRide(rides, rideId, ({ excludedLapEndsMs }) => {
        const otherEndsMs = excludedLapEndsMs.filter((endMs) => endMs !== lap.endMs);
        return { excludedLapEndsMs: isExcluded ? [...otherEndsMs, lap.endMs] : otherEndsMs };
      });
      showSnackbar({
        text: t(`laps.exclusion.${isExcluded ? 'excluded' : 'included'}`, { index: lap.index }),
        action: isExcluded
          ? { label: t('common.undo'), onPress: () => setExcluded(false) }
          : undefined,
      });
    } catch {
      showSnackbar({
        text: t('laps.exclusion.failed'),
        action: { label: t('common.retry'), onPress: () => setExcluded(isExcluded) },
      });
    }
  }

  return setExcluded;
}
