import { screen } from '@testing-library/react-native';

import type { HeadlessApp } from '../../../dev/launchHeadlessApp';
import { deleteRide } from '../../../src/core/storage/rideEdits';
import { actAndSettle, pressButton, pressControl } from '../../support/renderApp';
import { renderRideDetail, typeNote } from '../../support/rideScreens';
import { renderSession, stopAndSaveSession } from '../../support/sessionScreens';
import { readStoredRides } from '../../support/storedRides';

function countRideRows({ runtime }: HeadlessApp) {
  const tables = ['rides', 'passings', 'laps', 'sectionTimes', 'heartRateSamples'];
  const counts = tables.map((table) => `(SELECT count(*) FROM ${table})`);
  return runtime.rides.read((sql) => sql.execute(`SELECT ${counts.join(' + ')} AS rowCount`));
}

it('summarises the valid laps after Stop', async () => {
  await renderSession([44_000, 36_000, 3_540_000]);

  await stopAndSaveSession();

  expect(screen.getByTestId('ride-summary')).toHaveTextContent(
    [
      '19:05 – 20:05 · Inner lane',
      'Best lap36.00',
      'Laps3',
      'Distance0.8km',
      'Ideal lap36.00',
      'Avg speed36.0km/h',
      'Duration1:00h',
    ].join(''),
  );
});

it('lists the laps on the Laps page', async () => {
  await renderRideDetail();

  await pressControl('radio', 'Laps');

  expect(screen.getAllByRole('button', { name: /^Lap \d/ })).toHaveLength(5);
});

it('names the sections on the Sections page', async () => {
  await renderRideDetail();

  await pressControl('radio', 'Sections');

  expect(screen.getAllByText(/Back straight/, { includeHiddenElements: true })).not.toEqual([]);
});

it('explains an incomplete ride without laps', async () => {
  await renderRideDetail({ lapCount: 0, sampleCount: 0, rideFields: { needsBackfill: true } });

  expect(screen.getByText(/Missing laps fill in/)).toBeOnTheScreen();
});

it('says so when the ride is removed while it is open', async () => {
  const { runtime } = await renderRideDetail({ rideFields: { id: 'ride' } });

  await actAndSettle(() => deleteRide(runtime.rides, 'ride'));

  expect(screen.getByText('This ride is no longer here')).toBeOnTheScreen();
});

describe('delete', () => {
  it('keeps the ride when it is cancelled', async () => {
    const app = await renderRideDetail();

    await pressButton('Delete ride');
    await pressButton('Cancel');

    expect(await readStoredRides(app)).toHaveLength(1);
  });

  it('removes every row of the ride', async () => {
    const app = await renderRideDetail();

    await pressButton('Delete ride');
    await pressButton('Delete');

    expect(await countRideRows(app)).toEqual([{ rowCount: 0 }]);
  });

  it('clears the best of the day', async () => {
    await renderSession([34_100]);
    await stopAndSaveSession();

    await pressButton('Delete ride');
    await pressButton('Delete');

    expect(screen.getByText('Ride deleted')).toBeOnTheScreen();
    expect(screen.queryByText(/34\.10/)).toBeNull();
  });

  it('reports a failure and keeps the ride open', async () => {
    const { services } = await renderRideDetail();
    services.databases.setFailure((statement) => statement.startsWith('DELETE'));

    await pressButton('Delete ride');
    await pressButton('Delete');

    expect(screen.getByText(/couldn't be deleted/)).toBeOnTheScreen();
    expect(screen.getByTestId('ride-summary')).toBeOnTheScreen();
  });
});

describe('export', () => {
  it('shares each lap with its heart rate', async () => {
    const { services } = await renderRideDetail();

    await pressButton('Export as CSV');

    expect(services.files.sharedFiles[0]?.text.match(/,Inner,[^,]*,1\d\d,/g)).toHaveLength(5);
  });

  it('includes a note that is not saved yet', async () => {
    const { services } = await renderRideDetail();
    await typeNote('Glad ijs ⛸️');

    await pressButton('Export as CSV');

    expect(services.files.sharedFiles[0]?.text).toContain('Glad ijs ⛸️');
  });

  it('reports a failure', async () => {
    const { services } = await renderRideDetail();
    services.databases.setFailure(() => true);

    await pressButton('Export as CSV');

    expect(screen.getByText(/couldn't be exported/)).toBeOnTheScreen();
  });
});
