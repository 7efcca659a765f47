import { screen } from '@testing-library/react-native';

import type { HeadlessApp, HeadlessAppOptions } from '../../dev/launchHeadlessApp';
import { openTab, pressButton, pressControl } from './renderApp';
import { renderSession } from './sessionScreens';

/** Starts a session with a finish passing, and opens the Laps tab. */
export async function renderLapsTab(
  lapTimesMs: number[],
  options?: HeadlessAppOptions,
): Promise<HeadlessApp> {
  const app = await renderSession(lapTimesMs, options);
  await openTab('Laps');
  return app;
}

export function openLap(index: number): Promise<void> {
  return pressButton(new RegExp(`^Lap ${index},`));
}

/** Opens a page of the only saved ride. */
export async function openRidePage(name: 'Laps' | 'Sections'): Promise<void> {
  await openTab('Rides');
  await pressButton(/\d+ laps?/);
  await pressControl('radio', name);
}

/** The screen reader labels of the lap list's or the section table's rows, from the top. */
export function getLapLabels(): string[] {
  return screen
    .getAllByRole('button', { name: /^Lap \d+,/ })
    .map((row) => row.props.accessibilityLabel);
}

export function getSectionSentences(): string[] {
  return screen.getAllByRole('listitem').map((row) => row.props['aria-label']);
}
