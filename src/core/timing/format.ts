/** Shown in place of a value that is unknown. */
export const NO_VALUE = '–';

const MINUS_SIGN = '−';

/** Speed skating truncates times; it does not round them. */
export function truncateToHundredths(durationMs: number): number {
  return Math.floor(durationMs / 10) * 10;
}

/** The difference of two times as they are displayed, so that it agrees with both. */
export function computeDeltaMs(durationMs: number, referenceMs: number): number {
  return truncateToHundredths(durationMs) - truncateToHundredths(referenceMs);
}

function padNumber(value: number, digitCount: number): string {
  return String(value).padStart(digitCount, '0');
}

function formatDuration(durationMs: number, decimalCount: 1 | 2): string {
  const totalSeconds = Math.floor(durationMs / 1000);
  const fraction = padNumber(Math.floor(durationMs % 1000), 3).slice(0, decimalCount);
  const minutes = Math.floor(totalSeconds / 60);
  const seconds = totalSeconds % 60;
  return minutes === 0
    ? `${seconds}.${fraction}`
    : `${minutes}:${padNumber(seconds, 2)}.${fraction}`;
}

/** `34.10`, `1:24.30` */
export function formatLapTime(durationMs: number): string {
  return formatDuration(durationMs, 2);
}

/** `34.1`, `1:24.3` */
export function formatRunningTime(durationMs: number): string {
  return formatDuration(durationMs, 1);
}

/** `+0.84`, `−0.26`, for a result of `computeDeltaMs`. */
export function formatDelta(deltaMs: number): string {
  return `${deltaMs < 0 ? MINUS_SIGN : '+'}${formatLapTime(Math.abs(deltaMs))}`;
}

export function roundToTenths(value: number): number {
  return Math.round(value * 10) / 10;
}

/** `42.2` */
export function formatSpeed(kmh: number): string {
  return roundToTenths(kmh).toFixed(1);
}

/** `20.8` */
export function formatKilometres(distanceM: number): string {
  return roundToTenths(distanceM / 1000).toFixed(1);
}
