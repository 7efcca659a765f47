import { screen, within } from '@testing-library/react-native';

import { SAMPLE_START_MS } from '../../../dev/sampleData';
import { createWatchRide, encodeSettingsMessage } from '../../../dev/sampleWatchMessages';
import { actAndSettle, openTab, renderApp } from '../../support/renderApp';
import { EARLIER_MS, receivePayload, receiveRide } from '../../support/watchSyncSupport';

it('lists a ride from the watch at once, with its mark', async () => {
  const app = await renderApp();
  await openTab('Rides');

  await actAndSettle(() => receiveRide(app, createWatchRide(EARLIER_MS, 3)));

  const row = screen.getByRole('button', { name: /3 laps/ });
  expect(within(row).getByLabelText('Recorded on your watch')).toBeOnTheScreen();
});

it('goes from the first run to Live when the watch sends its transponder', async () => {
  const app = await renderApp({ settings: {} });
  const transponderId = { value: 'CD67890', editedAt: SAMPLE_START_MS };

  await actAndSettle(() => receivePayload(app, encodeSettingsMessage({ transponderId })));

  expect(screen.getByText(/waiting for first passing/i)).toBeOnTheScreen();
});
