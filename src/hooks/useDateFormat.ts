import { format, isSameYear } from 'date-fns';

import { useRuntime } from './useRuntime';

/** Formats epoch ms in the local time zone. Times follow the device's 12- or 24-hour setting. */
export function useDateFormat() {
  const { clock, locale } = useRuntime().services;

  /** `19:05`, `7:05 pm` */
  function formatTime(timestampMs: number): string {
    return format(timestampMs, locale.uses24HourClock() ? 'HH:mm' : 'h:mm aaa');
  }

  return {
    formatTime,
    /** `19:05:32`, `7:05:32 pm` */
    formatTimeWithSeconds: (timestampMs: number) =>
      format(timestampMs, locale.uses24HourClock() ? 'HH:mm:ss' : 'h:mm:ss aaa'),
    /** `19:05 – 20:20` */
    formatTimeRange: (startMs: number, endMs: number) =>
      `${formatTime(startMs)} – ${formatTime(endMs)}`,
    /** `Sat 9 Jan`; in another year `29 Dec 2026`. */
    formatDay: (timestampMs: number) =>
      format(
        timestampMs,
        isSameYear(timestampMs, clock.getWallTimeMs()) ? 'EEE d MMM' : 'd MMM yyyy',
      ),
  };
}
