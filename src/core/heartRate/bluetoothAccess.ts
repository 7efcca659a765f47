import type { CoreContext } from '../runtime';
import { createState, type State, type Unsubscribe } from '../util/state';

/** `permissionBlocked` is a denial that only the system's settings can undo. */
export type BluetoothProblem =
  'permissionDenied' | 'permissionBlocked' | 'bluetoothOff' | 'bluetoothUnsupported';

type BluetoothStatus = 'unknown' | 'ready' | BluetoothProblem;

export interface BluetoothAccess {
  status: State<BluetoothStatus>;
  /** Reads the permission and the adapter's state, without a prompt. */
  refresh(): Promise<void>;
  /** Prompts for the permission unless it is granted. */
  requestPermission(): Promise<void>;
}

const STATUS_BY_BLUETOOTH_STATE = {
  on: 'ready',
  off: 'bluetoothOff',
  unsupported: 'bluetoothUnsupported',
} as const;

export function createBluetoothAccess({ store, services }: CoreContext): BluetoothAccess {
  const { permissions, strap } = services;
  const status = createState<BluetoothStatus>(store, 'unknown');
  let stateSubscription: Unsubscribe | undefined;
  let isBlocked = false;

  async function refresh(): Promise<void> {
    if (!(await permissions.isGranted('bluetooth'))) {
      status.set(isBlocked ? 'permissionBlocked' : 'permissionDenied');
      return;
    }
    stateSubscription ??= strap.subscribeToBluetoothState(refresh);
    status.set(STATUS_BY_BLUETOOTH_STATE[await strap.getBluetoothState()]);
  }

  async function requestPermission(): Promise<void> {
    await refresh();
    if (['permissionDenied', 'permissionBlocked'].includes(status.get())) {
      isBlocked = (await permissions.request('bluetooth')) === 'blocked';
      await refresh();
    }
  }

  return { status, refresh, requestPermission };
}
