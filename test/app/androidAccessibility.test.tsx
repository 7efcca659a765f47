import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { PAIRED_STRAP_OPTIONS } from '../support/heartRate';
import { openLap, renderLapsTab } from '../support/lapScreens';
import { openTab, pressButton, renderApp } from '../support/renderApp';
import { renderRideDetail, renderRidesTab } from '../support/rideScreens';
import { renderFreshInstall, saveId } from '../support/transponderScreens';

/** Android creates no native view for a View that only lays out, and so drops its ARIA props. */
function listFlattenedAriaProps() {
  return screen.UNSAFE_root.findAll(({ type }) => type === 'View')
    .filter(({ props }) => !props.accessible && props.collapsable !== false)
    .filter(({ props }) => StyleSheet.flatten(props.style)?.overflow !== 'hidden')
    .flatMap(({ props }) => props['aria-label'] ?? props['aria-live'] ?? props.role ?? []);
}

async function openFromSettings(rowName, options) {
  await renderApp(options);
  await openTab('Settings');
  await pressButton(rowName);
}

async function openLapDetail() {
  await renderLapsTab([35_200]);
  await openLap(1);
}

it.each([
  ['Rides', () => renderRidesTab([{ rideFields: { iceQuality: 4, recordedBy: 'watch' } }])],
  ['Ride detail', () => renderRideDetail()],
  ['Lap detail', openLapDetail],
  ['the finish loop dialog', () => openFromSettings(/Finish loop/)],
  ['the paired strap', () => openFromSettings(/Chest strap/, PAIRED_STRAP_OPTIONS)],
  ['Watch', () => openFromSettings(/^Watch/)],
])('keeps a native view for each label, role and live region of %s', async (_name, openScreen) => {
  await openScreen();

  expect(listFlattenedAriaProps()).toEqual([]);
});

it("makes a field's error a native live region", async () => {
  await renderFreshInstall();

  await saveId('AB-1234');

  expect(screen.getByRole('alert')).toHaveProp('accessibilityLiveRegion', 'polite');
});
