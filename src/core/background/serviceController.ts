import { dequal } from 'dequal';

import type { NotificationContent } from '../device/ForegroundService';
import { i18n } from '../i18n/i18n';
import type { SessionContext } from '../runtime';
import type { IdlePrompt } from '../session/idleMonitor';
import { isSessionRunning } from '../session/recorder';
import { subscribeToForeground } from '../util/foreground';
import { createSessionNotification } from './sessionNotification';

interface ServiceRequest {
  content: NotificationContent;
  usesStrap: boolean;
}

/** Runs the foreground service for exactly as long as a session. Call it before `recorder.launch`. */
export function startServiceController(context: SessionContext): void {
  const { services, settings, rides, recorder, idleMonitor } = context;
  const { appState, foregroundService, permissions } = services;
  /** Null while there is no session. */
  let latestRequest: ServiceRequest | null = null;
  let isPermissionRequested = false;

  function createRequest(): ServiceRequest {
    const { hrSource, strapDeviceId, testMode } = settings.get();
    const record = rides.sessionRecord.get();
    // Until the new ride is stored, the record is that of the previous session.
    const laps = record?.ride.state === 'active' ? record.laps : [];
    const isOffline = recorder.feedStatus.get() === 'offline';
    return {
      content: createSessionNotification({ laps, isTest: testMode, isOffline }),
      usesStrap: hrSource === 'strap' && strapDeviceId !== null,
    };
  }

  function sendLatestRequest(): void {
    if (latestRequest) {
      const { content, usesStrap } = latestRequest;
      // Android refuses a start from the background. Laps are recorded regardless, and the start
      // is repeated with the next lap and on return to the foreground.
      foregroundService.start(content, { usesStrap }).catch(() => undefined);
      requestNotificationPermission();
    }
  }

  /** Prompts once per launch, after the start: the prompt moves the app to the background. */
  async function requestNotificationPermission(): Promise<void> {
    if (isPermissionRequested || !appState.isForeground()) {
      return;
    }
    isPermissionRequested = true;
    if (!(await permissions.isGranted('notifications'))) {
      await permissions.request('notifications');
      // A notification that was posted without the permission stays hidden until it is posted again.
      sendLatestRequest();
    }
  }

  function updateService(): void {
    const phase = recorder.phase.get();
    if (phase === 'stopping') {
      return;
    }
    const request = isSessionRunning(phase) ? createRequest() : null;
    if (dequal(request, latestRequest)) {
      return;
    }
    latestRequest = request;
    if (request) {
      sendLatestRequest();
    } else {
      foregroundService.stop();
    }
  }

  function updateAlert(prompt: IdlePrompt | null, previousPrompt: IdlePrompt | null): void {
    if (prompt === 'endSession') {
      foregroundService.showAlert({
        title: i18n.t('notifications.idle.title'),
        text: i18n.t('notifications.idle.text'),
      });
    } else if (previousPrompt === 'endSession') {
      foregroundService.dismissAlert();
    }
  }

  recorder.phase.subscribe(updateService);
  recorder.feedStatus.subscribe(updateService);
  rides.sessionRecord.subscribe(updateService);
  settings.subscribe(updateService);
  idleMonitor.prompt.subscribe(updateAlert);
  subscribeToForeground(appState, sendLatestRequest);
}
