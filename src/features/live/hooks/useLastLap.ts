import { useAtomValue } from 'jotai';

import { referenceLapAtom, sessionLapsAtom } from '../../../atoms/sessionAtoms';
import { isValidLap } from '../../../core/timing/laps';
import type { ColorName } from '../../../theme/colors';

/** The session's last lap, the best lap that it is measured against, and the colour of its time. */
export function useLastLap() {
  const lastLap = useAtomValue(sessionLapsAtom).at(-1);
  const referenceLap = useAtomValue(referenceLapAtom);
  const isBest = lastLap !== undefined && lastLap.endMs === referenceLap?.endMs;
  const regularColor = lastLap && isValidLap(lastLap) ? 'onSurface' : 'onSurfaceVariant';
  const color: ColorName = isBest ? 'bestLap' : regularColor;
  return { lastLap, referenceLap, isBest, color };
}
