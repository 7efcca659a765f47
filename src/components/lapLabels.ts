import type { SpeedRank } from '../core/analysis/sectionSpeeds';
import { i18n } from '../core/i18n/i18n';
import { isValidLap } from '../core/timing/laps';
import type { Lap } from '../models/Lap';
import type { ColorName } from '../theme/colors';
import type { IconName } from './AppIcon';

export const RANK_ICONS: Record<SpeedRank, IconName> = { fastest: 'menu-up', slowest: 'menu-down' };

/** False when the lap's time does not belong to one lap's distance. */
export function hasMeaningfulSpeed(lap: Lap): boolean {
  return isValidLap(lap) || lap.invalidReason === 'excluded';
}

export function getLapColor(lap: Lap): ColorName {
  if (lap.isBest) {
    return 'bestLap';
  }
  return isValidLap(lap) ? 'onSurface' : 'onSurfaceVariant';
}

/** The reason that the lap is invalid, or that it is the best. Null for any other lap. */
export function describeLapStatus(lap: Lap): string | null {
  if (lap.invalidReason !== null) {
    return i18n.t(`common.invalidReason.${lap.invalidReason}`);
  }
  return lap.isBest ? i18n.t('laps.best') : null;
}

/** Joins the parts of a screen reader's label, leaving out those that do not apply. */
export function joinLabelParts(parts: (string | null | false)[]): string {
  return parts.filter(Boolean).join(', ');
}
