import { referenceLapAtom, sessionLapsAtom } from '../../../atoms/sessionAtoms';
import { isValidLap } from '../../../core/timing/laps';
import { useAtomValueWhileActive } from '../../../hooks/useAtomValueWhileActive';
import type { ColorName } from '../../../theme/colors';

/** The session's last lap, the best lap that it is measured against, and the colour of its time. */
export function useLastLap() {
  const lastLap = useAtomValueWhileActive(sessionLapsAtom).at(-1);
  const referenceLap = useAtomValueWhileActive(referenceLapAtom);
  const isBest = lastLap !== undefined && lastLap.endMs === referenceLap?.endMs;
  const regularColor = lastLap && isValidLap(lastLap) ? 'onSurface' : 'onSurfaceVariant';
  const color: ColorName = isBest ? 'bestLap' : regularColor;
  return { lastLap, referenceLap, isBest, color };
}
