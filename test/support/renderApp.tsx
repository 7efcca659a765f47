import { act, fireEvent, render, screen } from '@testing-library/react-native';

import {
  type HeadlessApp,
  type HeadlessAppOptions,
  launchHeadlessApp,
} from '../../dev/launchHeadlessApp';
import { App } from '../../src/app/App';

/** Long enough for a dialog's animation and for one tick of the running timer. */
const ANIMATION_MS = 300;

/** Runs `action`, then lets React, pending promises and animations finish. */
export async function actAndSettle(action: () => unknown): Promise<void> {
  await act(async () => {
    await action();
  });
  await act(() => jest.advanceTimersByTimeAsync(ANIMATION_MS));
}

/** Renders the real app. `services.clock` is the app's time; Jest's timers drive only animations. */
export async function renderApp(options?: HeadlessAppOptions): Promise<HeadlessApp> {
  const app = await launchHeadlessApp(options);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  render(<App runtime={app.runtime} />);
  await actAndSettle(() => undefined);
  return app;
}

/** Simulates process death, then renders the app again on what it had stored. */
export async function relaunchApp(app: HeadlessApp, afterMs = 0): Promise<HeadlessApp> {
  const options = app.terminate(afterMs);
  screen.unmount();
  return renderApp(options);
}

/** Presses the last match, which is a dialog's control when a dialog is open. */
export function pressControl(role: string, name: string | RegExp): Promise<void> {
  return actAndSettle(() => fireEvent.press(screen.getAllByRole(role, { name }).at(-1)!));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function openTab(name: 'Live' | 'Laps' | 'Rides' | 'Settings'): Promise<void> {
  // Paper's bar ignores presses until it has been measured.
  fireEvent(screen.getByTestId('bottom-navigation-bar'), 'layout', {
    nativeEvent: { layout: { width: 412, height: 80 } },
  });
  await pressControl('tab', name);
}
