import { millisecondsInMinute } from 'date-fns/constants';

import { i18n } from '../core/i18n/i18n';
import { formatDelta, formatLapTime, formatSpeed } from '../core/timing/format';

/** From a minute on, `text` has the form `1:24.30`, which takes no unit. */
function appendSecondsUnit(text: string, durationMs: number): string {
  return Math.abs(durationMs) < millisecondsInMinute
    ? i18n.t('common.quantity.seconds', { value: text })
    : text;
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
  return i18n.t('common.quantity.speed', { value: formatSpeed(kmh) });
}
