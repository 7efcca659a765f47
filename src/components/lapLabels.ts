import type { SpeedRank } from '../core/analysis/sectionSpeeds';
import { i18n } from '../core/i18n/i18n';
import { formatDelta, formatLapTime, formatSpeed } from '../core/timing/format';
import { isValidLap } from '../core/timing/laps';
import type { Lap } from '../models/Lap';
import type { ColorName } from '../theme/colors';
import type { IconName } from './AppIcon';

export const MINUTE_MS = 60_000;

export const RANK_ICONS: Record<SpeedRank, IconName> = { fastest: 'menu-up', slowest: 'menu-down' };

/** From a minute on, `text` has the form `1:24.30`, which takes no unit. */
function appendSecondsUnit(text: string, durationMs: number): string {
  return Math.abs(durationMs) < MINUTE_MS ? i18n.t('laps.seconds', { value: text }) : text;
}

/** `8.52 s`, `1:24.30` */
export function formatTimeWithUnit(durationMs: number): string {
  return appendSecondsUnit(formatLapTime(durationMs), durationMs);
}

/** `+0.84 s`, `+1:05.20` */
export function formatDeltaWithUnit(deltaMs: number): string {
  return appendSecondsUnit(formatDelta(deltaMs), deltaMs);
}

/** `42.2 km/h` */
export function formatSpeedWithUnit(kmh: number): string {
  return i18n.t('laps.speed', { value: formatSpeed(kmh) });
}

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
