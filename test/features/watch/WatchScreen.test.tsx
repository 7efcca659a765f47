import { screen } from '@testing-library/react-native';

import { SAMPLE_START_MS } from '../../../dev/sampleData';
import {
  createWatchRide,
  encodeRideMessage,
  encodeSettingsMessage,
} from '../../../dev/sampleWatchMessages';
import { actAndSettle, openTab, pressButton, renderApp } from '../../support/renderApp';
import { EARLIER_MS, MINUTE_MS, receivePayload } from '../../support/watchSyncSupport';

let app;

async function openSettings(presence) {
  app = await renderApp({ prepare: ({ watch }) => watch.setPresence(presence) });
  await openTab('Settings');
}

async function openWatchScreen(presence) {
  await openSettings(presence);
  await pressButton(/^Watch/);
}

function deliverPayload(payload) {
  return actAndSettle(() => receivePayload(app, payload));
}

function advanceClock(durationMs) {
  return actAndSettle(() => app.services.clock.advance(durationMs));
}

describe('the row in Settings', () => {
  it.each([
    ['unavailable', 'No watch'],
    ['none', 'No watch'],
    ['appMissing', 'Install Lapboard on your watch'],
    ['outOfRange', 'Out of range · not synced yet'],
    ['nearby', 'Paired · not synced yet'],
  ])('describes the presence %s as "%s"', async (presence, expectedText) => {
    await openSettings(presence);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('keeps the age of the last sync current', async () => {
    await openSettings('nearby');
    await deliverPayload(encodeSettingsMessage());
    expect(screen.getByText('Paired · synced just now')).toBeOnTheScreen();

    await advanceClock(MINUTE_MS);
    await advanceClock(MINUTE_MS);

    expect(screen.getByText('Paired · synced 2 minutes ago')).toBeOnTheScreen();
  });

  it('says what to do about a newer watch app', async () => {
    await openSettings('nearby');

    await deliverPayload('{"version":2}');

    expect(screen.getByText('Update Lapboard on this phone to sync')).toBeOnTheScreen();
  });

  it('drops the advice about a refused payload once the watch is gone', async () => {
    await openSettings('nearby');
    await deliverPayload('{"version":2}');

    await actAndSettle(() => app.services.watch.setPresence('none'));

    expect(screen.getByText('No watch')).toBeOnTheScreen();
  });
});

describe('the Watch screen', () => {
  it('shows that it is looking until the Data Layer answers', async () => {
    const getPresence = () => new Promise(() => undefined);
    await renderApp({ prepare: ({ watch }) => ({ watch: { ...watch, getPresence } }) });
    await openTab('Settings');

    await pressButton(/^Watch/);

    expect(screen.getByText('Looking for your watch…')).toBeOnTheScreen();
  });

  it('explains the setup when there is no watch', async () => {
    await openWatchScreen('none');

    expect(screen.getByText('Pair it with this phone')).toBeOnTheScreen();
  });

  it('changes to paired when the app is installed on the watch', async () => {
    await openWatchScreen('appMissing');
    expect(screen.getByText("Lapboard isn't on your watch")).toBeOnTheScreen();

    await actAndSettle(() => app.services.watch.setPresence('nearby'));

    expect(screen.getByText('Paired')).toBeOnTheScreen();
  });

  it('is busy from Sync now until the watch answers', async () => {
    await openWatchScreen('nearby');
    await pressButton('Sync now');
    expect(screen.getByRole('button', { name: 'Syncing…' })).toBeBusy();

    await deliverPayload(encodeSettingsMessage());

    expect(screen.getByRole('button', { name: 'Sync now' })).not.toBeBusy();
    expect(screen.getByText('Synced just now')).toBeOnTheScreen();
  });

  it('says what to do when the watch does not answer within 15 s', async () => {
    await openWatchScreen('nearby');
    await pressButton('Sync now');

    await advanceClock(15_000);

    expect(screen.getByText(/Your watch didn't answer\. Open Lapboard/)).toBeOnTheScreen();
  });

  it.each([
    ['outOfRange', 'Sync now', 'Your watch is out of range'],
    ['none', 'Look again', 'No watch found'],
  ])('reports the presence %s after "%s"', async (presence, label, expectedText) => {
    await openWatchScreen(presence);

    await pressButton(label);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: label })).not.toBeBusy();
  });

  it('says what to do about a corrupt payload', async () => {
    await openWatchScreen('nearby');

    await deliverPayload('{"version":1,"ty');

    expect(screen.getByText(/arrived damaged.*sync again/)).toBeOnTheScreen();
  });

  it('shows a failed save', async () => {
    await openWatchScreen('nearby');
    app.services.databases.setFailure((statement) => statement === 'COMMIT');

    await deliverPayload(encodeRideMessage(createWatchRide(EARLIER_MS, 2)));

    expect(screen.getByText(/can't save what your watch sent/)).toBeOnTheScreen();
  });

  it("announces the watch's edit only until the session ends", async () => {
    await openWatchScreen('nearby');
    await actAndSettle(app.runtime.recorder.start);
    await deliverPayload(
      encodeSettingsMessage({ lane: { value: 'outer', editedAt: SAMPLE_START_MS } }),
    );
    expect(screen.getByText(/applies when this session ends/)).toBeOnTheScreen();

    await actAndSettle(app.runtime.recorder.stop);

    expect(screen.queryByText(/applies when this session ends/)).toBeNull();
  });
});
