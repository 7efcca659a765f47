import type { AppStateMonitor } from '../../src/core/device/AppStateMonitor';
import type { KeyValueStore } from '../../src/core/device/KeyValueStore';
import type { NetworkMonitor } from '../../src/core/device/NetworkMonitor';
import type {
  PermissionName,
  PermissionResult,
  Permissions,
} from '../../src/core/device/Permissions';
import { createEmitter } from '../../src/core/util/emitter';

export function createFakeAppState() {
  const changes = createEmitter<boolean>();
  let isForeground = true;
  const appState: AppStateMonitor = {
    isForeground: () => isForeground,
    subscribe: changes.subscribe,
  };
  return {
    ...appState,
    setForeground(value: boolean) {
      isForeground = value;
      changes.emit(value);
    },
  };
}

export function createFakeNetwork() {
  const changes = createEmitter<boolean>();
  const network: NetworkMonitor = { subscribe: changes.subscribe };
  return { ...network, setConnected: changes.emit };
}

export function createFakeKeyValueStore(items: Map<string, string>) {
  let isFailing = false;
  const keyValueStore: KeyValueStore = {
    getItem: async (key) => items.get(key) ?? null,
    async setItem(key, value) {
      if (isFailing) {
        throw new Error('database or disk is full');
      }
      items.set(key, value);
    },
  };
  return {
    ...keyValueStore,
    setFailing(value: boolean) {
      isFailing = value;
    },
  };
}

/** As on Android, nothing is granted until it is requested, or granted in the system's settings. */
export function createFakePermissions() {
  const grantedNames = new Set<PermissionName>();
  const answers = new Map<PermissionName, PermissionResult | Promise<PermissionResult>>();
  const requestedNames: PermissionName[] = [];
  const openedPages: string[] = [];
  const permissions: Permissions = {
    isGranted: async (name) => grantedNames.has(name),
    async request(name) {
      requestedNames.push(name);
      const result = grantedNames.has(name) ? 'granted' : await (answers.get(name) ?? 'granted');
      if (result === 'granted') {
        grantedNames.add(name);
      }
      return result;
    },
    async openSystemSettings(page) {
      openedPages.push(page);
    },
  };
  /** `answers` holds the user's reply to each prompt: `granted` unless set, pending if a promise. */
  return { ...permissions, grantedNames, answers, requestedNames, openedPages };
}
