import { fireEvent, screen } from '@testing-library/react-native';

import type { HeadlessAppOptions } from '../../dev/launchHeadlessApp';
import type { RideParameters } from '../../dev/seed/generateRide';
import { seedRide } from '../../dev/seed/seedRides';
import { actAndSettle, openTab, pressButton, renderApp } from './renderApp';

/** The day on which `seedRide` starts a ride by default. */
export const DEFAULT_RIDE_NAME = /Friday 8 January/;

export async function renderRidesTab(rides: RideParameters[], options?: HeadlessAppOptions) {
  const app = await renderApp(options);
  for (const parameters of rides) {
    await actAndSettle(() => seedRide(app.runtime, { lapCount: 5, ...parameters }));
  }
  await openTab('Rides');
  return app;
}

export async function renderRideDetail(parameters: RideParameters = {}) {
  const app = await renderRidesTab([parameters]);
  await pressButton(DEFAULT_RIDE_NAME);
  return app;
}

export function typeNote(note: string): Promise<void> {
  return actAndSettle(() => fireEvent.changeText(screen.getByLabelText('Note'), note));
}
