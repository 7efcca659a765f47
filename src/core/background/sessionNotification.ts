import type { Lap } from '../../models/Lap';
import type { NotificationContent } from '../device/ForegroundService';
import { i18n } from '../i18n/i18n';
import { formatLapTime } from '../timing/format';

interface SessionSummary {
  laps: Lap[];
  isTest: boolean;
  isOffline: boolean;
}

function joinParts(parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function describeLastLap({ durationMs, invalidReason }: Lap): string {
  const time = formatLapTime(durationMs);
  if (invalidReason === null) {
    return i18n.t('notifications.session.lastLap', { time });
  }
  const reason = i18n.t(`common.invalidReason.${invalidReason}`);
  return i18n.t('notifications.session.invalidLastLap', { time, reason });
}

/** The times are in the title, which a collapsed notification and the lock screen show first. */
export function createSessionNotification(summary: SessionSummary): NotificationContent {
  const { laps, isTest, isOffline } = summary;
  const lastLap = laps.at(-1);
  const bestLap = laps.find(({ isBest }) => isBest);
  const offlineText = isOffline && i18n.t('notifications.session.offline');
  if (!lastLap) {
    return {
      title: i18n.t(isTest ? 'notifications.session.testRunning' : 'notifications.session.running'),
      text: offlineText || i18n.t('notifications.session.noLapYet'),
    };
  }
  return {
    title: joinParts([
      describeLastLap(lastLap),
      bestLap &&
        i18n.t('notifications.session.bestLap', { time: formatLapTime(bestLap.durationMs) }),
    ]),
    text: joinParts([
      i18n.t('common.lapCount', { count: laps.length }),
      isTest && i18n.t('notifications.session.testMode'),
      offlineText,
    ]),
  };
}
