import './registerNativeModules';

import { setImmediate } from 'node:timers/promises';

import { DeviceEventEmitter } from 'react-native';

import { createAndroidNetwork } from '../../../src/core/device/android/androidNetwork';

function emitNativeState(state: object) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}

async function recordConnectivity() {
  const reportedValues: boolean[] = [];
  const unsubscribe = createAndroidNetwork().subscribe((isConnected) =>
    reportedValues.push(isConnected),
  );
  await setImmediate();
  return { reportedValues, unsubscribe };
}

it('reports nothing while connectivity is unknown', async () => {
  const { reportedValues } = await recordConnectivity();

  expect(reportedValues).toEqual([]);
});

it('reports changes of connectivity, and not of other details', async () => {
  const { reportedValues } = await recordConnectivity();

  emitNativeState({ type: 'wifi', isConnected: true, details: { strength: 80 } });
  emitNativeState({ type: 'wifi', isConnected: true, details: { strength: 40 } });
  emitNativeState({ type: 'none', isConnected: false });

  expect(reportedValues).toEqual([true, false]);
});

it('reports nothing after unsubscribing', async () => {
  const { reportedValues, unsubscribe } = await recordConnectivity();

  unsubscribe();
  emitNativeState({ type: 'wifi', isConnected: true });

  expect(reportedValues).toEqual([]);
});

it('sends no reachability probe', async () => {
  const fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue(new Response(null, { status: 204 }));
  await recordConnectivity();

  emitNativeState({ type: 'wifi', isConnected: true });

  expect(fetchSpy).not.toHaveBeenCalled();
});
