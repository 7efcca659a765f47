import type { WatchTransport } from '../../src/core/device/WatchTransport';

/** `inbox` is the native listener's storage, which survives process death. */
export function createFakeWatchTransport(_inbox: Map<string, string>): WatchTransport {
  return {
    getPresence: async () => 'none',
    sendMessage: async () => undefined,
    listInbox: async () => [],
    readInboxEntry: async () => '',
    removeInboxEntry: async () => undefined,
    subscribeToChanges: () => () => undefined,
    subscribeToLiveMessages: () => () => undefined,
  };
}
