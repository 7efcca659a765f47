import { AppState } from 'react-native';

import { createAndroidAppState } from '../../../src/core/device/android/androidAppState';
import { createFakeNativeEvent } from './FakeNativeEvent';

it.each([
  ['active', true],
  ['background', false],
])('maps the state %s to isForeground %s', (currentState, expectedIsForeground) => {
  Object.assign(AppState, { currentState });

  expect(createAndroidAppState().isForeground()).toBe(expectedIsForeground);
});

it('reports changes until unsubscribed', () => {
  const change = createFakeNativeEvent<string>();
  Object.assign(AppState, {
    addEventListener: (_type: string, listener: () => void) => change.subscribe(listener),
  });
  const reportedValues: boolean[] = [];
  const unsubscribe = createAndroidAppState().subscribe((isForeground) =>
    reportedValues.push(isForeground),
  );

  change.emit('background');
  change.emit('active');
  unsubscribe();
  change.emit('background');

  expect(reportedValues).toEqual([false, true]);
});
