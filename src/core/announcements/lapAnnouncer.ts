import type { Speech } from '../device/Speech';
import { i18n } from '../i18n/i18n';
import type { SessionContext } from '../runtime';
import type { LapEvent } from '../session/lapEvents';
import { isValidLap } from '../timing/laps';
import { formatSpokenLapTime } from './spokenLapTime';

const LAP_PATTERN_MS = [0, 400];
const BEST_LAP_PATTERN_MS = [0, 200, 120, 200, 120, 600];

/** Drops `text` when it cannot be spoken now, as during a phone call: a late lap time misleads. */
export function speakOrDrop(speech: Speech, text: string): void {
  speech.speak(text).catch(() => undefined);
}

/** Vibrates for each new lap, and speaks the time of a valid one. */
export function startLapAnnouncer({ services, settings, lapEvents }: SessionContext): void {
  function announceLap({ lap, bestDeltaMs }: LapEvent): void {
    const { isSpeechEnabled, isVibrationEnabled } = settings.get();
    const isBest = bestDeltaMs !== null;
    if (isVibrationEnabled) {
      services.vibration.vibrate(isBest ? BEST_LAP_PATTERN_MS : LAP_PATTERN_MS);
    }
    if (isSpeechEnabled && isValidLap(lap)) {
      const time = formatSpokenLapTime(lap.durationMs);
      speakOrDrop(
        services.speech,
        isBest ? i18n.t('notifications.spoken.bestLap', { time }) : time,
      );
    }
  }

  lapEvents.subscribe(announceLap);
}
