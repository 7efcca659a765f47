import { nanoid } from 'nanoid/non-secure';

import type { WatchPresence, WatchTransport } from '../../src/core/device/WatchTransport';
import { createEmitter } from '../../src/core/util/emitter';

/** `unavailable`: the phone has no Play services, so every Data Layer call fails. */
export type FakeWatchPresence = WatchPresence | 'unavailable';

/** `inbox` is the native listener's storage, which survives process death. */
export function createFakeWatchTransport(inbox: Map<string, string>) {
  const changes = createEmitter();
  const liveMessages = createEmitter<string>();
  const sentPayloads: string[] = [];
  let presence: FakeWatchPresence = 'none';

  const transport: WatchTransport = {
    async getPresence() {
      if (presence === 'unavailable') {
        throw new Error('ApiException: 17: API: Wearable.API is not available on this device');
      }
      return presence;
    },
    async sendMessage(payload) {
      if (presence !== 'nearby') {
        throw new Error('No nearby watch has the app');
      }
      sentPayloads.push(payload);
    },
    listInbox: async () =>
      [...inbox].map(([id, payload]) => ({ id, byteCount: new Blob([payload]).size })),
    async readInboxEntry(id) {
      const payload = inbox.get(id);
      if (payload === undefined) {
        throw new Error(`No inbox entry has id=${id}`);
      }
      return payload;
    },
    async removeInboxEntry(id) {
      inbox.delete(id);
    },
    subscribeToChanges: changes.subscribe,
    subscribeToLiveMessages: liveMessages.subscribe,
  };

  return {
    ...transport,
    setPresence(value: FakeWatchPresence) {
      presence = value;
      changes.emit();
    },
    /** As the native listener does, stores identical payloads once. */
    receivePayload(payload: string) {
      if (![...inbox.values()].includes(payload)) {
        inbox.set(nanoid(), payload);
      }
      changes.emit();
    },
    receiveLivePayload: liveMessages.emit,
    /** Returns what the phone has sent since the previous call. */
    takeSentPayloads: () => sentPayloads.splice(0),
  };
}
