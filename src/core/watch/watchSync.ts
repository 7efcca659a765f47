import type { WatchPresence } from '../device/WatchTransport';
import type { HeartRateMonitor } from '../heartRate/heartRateMonitor';
import type { SessionContext } from '../runtime';
import { subscribeToForeground } from '../util/foreground';
import { createState, type State } from '../util/state';
import { createTimer } from '../util/timer';
import { createInboxImporter } from './inboxImporter';
import {
  type DecodedPayload,
  decodeWatchPayload,
  encodePhoneMessage,
  type PhoneMessage,
} from './protocol';
import { mergeWatchRide } from './rideMerge';
import { createSettingsSync } from './settingsSync';
import { createSyncRecordStore, type SyncRecord } from './syncRecord';

const RESPONSE_TIMEOUT_MS = 15_000;

/** The progress of the latest `syncNow`. Any payload from the watch is an answer. */
type ManualSyncState = 'idle' | 'waiting' | 'unanswered';

export interface WatchSync {
  /** Null until the Data Layer has answered once. */
  presence: State<WatchPresence | null>;
  record: State<SyncRecord>;
  manualSync: State<ManualSyncState>;
  isImportFailing: State<boolean>;
  /** Call once, after the recorder is launched. Never rejects, nor do the other methods. */
  launch(): Promise<void>;
  /** Starts a sync when the watch has come into range. */
  refreshPresence(): Promise<void>;
  /** Resolves with the watch's presence once the request is sent; `manualSync` follows the answer. */
  syncNow(): Promise<WatchPresence>;
}

export function createWatchSync(context: SessionContext, heartRate: HeartRateMonitor): WatchSync {
  const { store, services, settings, rides, recorder } = context;
  const { watch, clock, appState, keyValueStore } = services;
  const presence = createState<WatchPresence | null>(store, null);
  const manualSync = createState<ManualSyncState>(store, 'idle');
  const responseTimer = createTimer(clock);
  const record = createSyncRecordStore(store, keyValueStore);
  const settingsSync = createSettingsSync(context, record, sendMessage);
  const inbox = createInboxImporter(context, handleStoredPayload);

  /** A lost message needs no retry: the next sync repeats the settings and every unacknowledged ride. */
  function sendMessage(message: PhoneMessage): void {
    watch.sendMessage(encodePhoneMessage(message)).catch(() => undefined);
  }

  function endManualSync(): void {
    responseTimer.cancel();
    manualSync.set('idle');
  }

  async function handleStoredPayload(payload: DecodedPayload): Promise<void> {
    endManualSync();
    if (payload.type === 'rejected') {
      await record.save({ rejectionReason: payload.reason });
    } else if (payload.type === 'ride') {
      const outcome = await rides.write((transaction) => mergeWatchRide(transaction, payload.ride));
      if (outcome === 'final') {
        sendMessage({ type: 'rideAck', rideId: payload.ride.id, revision: payload.revision });
      }
      await record.save({ lastSyncAt: clock.getWallTimeMs() });
    } else if (payload.type === 'settings') {
      const { type, ...watchSettings } = payload;
      await settingsSync.receiveSettings(watchSettings);
      // The watch opens each sync with its settings, and then repeats every refused ride.
      await record.save({ lastSyncAt: clock.getWallTimeMs(), rejectionReason: null });
    }
  }

  function handleLivePayload(text: string): void {
    // A heart rate message is ASCII, so its length is its byte count.
    const payload = decodeWatchPayload(text, text.length);
    if (payload.type === 'heartRate') {
      const { type, ...update } = payload;
      heartRate.receiveWatchUpdate(update);
    }
  }

  function requestSync(): void {
    settingsSync.sendSettings();
    sendMessage({ type: 'syncRequest', isHeartRateRequested: settings.get().hrSource === 'watch' });
  }

  /** Every call fails on a phone without the Data Layer, which therefore has no watch. */
  function readPresence(): Promise<WatchPresence> {
    return watch.getPresence().catch(() => 'none');
  }

  function applyPresence(current: WatchPresence): void {
    presence.set(current);
    if (current === 'nearby') {
      requestSync();
    } else {
      endManualSync();
    }
  }

  async function refreshPresence(): Promise<void> {
    const current = await readPresence();
    if (current !== presence.get()) {
      applyPresence(current);
    }
  }

  async function startSync(): Promise<WatchPresence> {
    inbox.importEntries();
    const current = await readPresence();
    applyPresence(current);
    return current;
  }

  return {
    presence,
    record,
    manualSync,
    isImportFailing: inbox.isFailing,
    refreshPresence,

    async launch() {
      await record.load();
      settingsSync.launch();
      watch.subscribeToLiveMessages(handleLivePayload);
      watch.subscribeToChanges(() => {
        inbox.importEntries();
        refreshPresence();
      });
      subscribeToForeground(appState, startSync);
      recorder.phase.subscribe((phase) => phase === 'recording' && startSync());
      settings.subscribe(
        (current, previous) => current.hrSource !== previous.hrSource && startSync(),
      );
      await startSync();
    },

    syncNow() {
      manualSync.set('waiting');
      responseTimer.start(RESPONSE_TIMEOUT_MS, () => manualSync.set('unanswered'));
      return startSync();
    },
  };
}
