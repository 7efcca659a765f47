import { i18n } from '../i18n/i18n';

/** `value` is an integer from 0 to 59. */
function spellNumber(value: number): string | undefined {
  const onesWords = i18n.t('notifications.spoken.ones', { returnObjects: true });
  if (value < onesWords.length) {
    return onesWords[value];
  }
  const tensWords = i18n.t('notifications.spoken.tens', { returnObjects: true });
  const tens = tensWords[Math.floor((value - onesWords.length) / 10)];
  return value % 10 === 0
    ? tens
    : i18n.t('notifications.spoken.compoundNumber', { tens, ones: onesWords[value % 10] });
}

/**
 * Truncates to tenths, as a coach calls a lap: `thirty-four one`. The numbers are spelled out
 * because speech engines differ in how they group digits. `durationMs` is below one hour.
 */
export function formatSpokenLapTime(durationMs: number): string {
  const minutes = Math.floor(durationMs / 60_000);
  const seconds = Math.floor(durationMs / 1000) % 60;
  const tenths = Math.floor(durationMs / 100) % 10;
  // Without "point", 30.1 would sound like 31, and the 4.3 of 1:04.3 like 43.
  const isAmbiguous = seconds < 10 || seconds % 10 === 0;
  const spokenSeconds = i18n.t(
    isAmbiguous ? 'notifications.spoken.secondsWithPoint' : 'notifications.spoken.seconds',
    { seconds: spellNumber(seconds), tenths: spellNumber(tenths) },
  );
  if (minutes === 0) {
    return spokenSeconds;
  }
  return i18n.t('notifications.spoken.minutes', {
    count: minutes,
    minutes: spellNumber(minutes),
    seconds: spokenSeconds,
  });
}
