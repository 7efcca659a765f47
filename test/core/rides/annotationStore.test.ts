import { type HeadlessApp, launchHeadlessApp } from '../../../dev/launchHeadlessApp';
import { seedRide } from '../../../dev/seed/seedRides';
import { deleteRide } from '../../../src/core/storage/rideEdits';
import { readStoredRides } from '../../support/storedRides';

const RIDE_ID = 'ride';

async function launchWithRide() {
  const app = await launchHeadlessApp();
  await seedRide(app.runtime, { lapCount: 3, sampleCount: 0, rideFields: { id: RIDE_ID } });
  return { app, annotations: app.runtime.annotations, ...app.services };
}

async function readStoredNote(app: HeadlessApp) {
  return (await readStoredRides(app))[0]?.ride.note;
}

it('saves a note after a pause in typing', async () => {
  const { app, annotations, clock } = await launchWithRide();

  annotations.edit(RIDE_ID, { note: 'Fast ice' });
  await clock.advance(500);

  expect(await readStoredNote(app)).toBe('Fast ice');
});

it('commits once for a burst of keystrokes', async () => {
  const { app, annotations, clock } = await launchWithRide();
  const revision = app.runtime.rides.savedRidesRevision.get();

  for (const note of ['F', 'Fa', 'Fas', 'Fast']) {
    annotations.edit(RIDE_ID, { note });
    await clock.advance(200);
  }
  await clock.advance(500);

  expect(app.runtime.rides.savedRidesRevision.get()).toBe(revision + 1);
});

it('saves at once when the app leaves the foreground', async () => {
  const { app, annotations, clock, appState } = await launchWithRide();
  annotations.edit(RIDE_ID, { note: 'Fast ice' });

  appState.setForeground(false);
  await clock.advance(0);

  expect(await readStoredNote(await launchHeadlessApp(app.terminate()))).toBe('Fast ice');
});

it('saves an edit that was made during a write', async () => {
  const { app, annotations, clock, databases } = await launchWithRide();
  const unsubscribe = databases.subscribeToStatements((statement) => {
    if (statement === 'COMMIT') {
      unsubscribe();
      annotations.edit(RIDE_ID, { note: 'Fast ice' });
    }
  });

  annotations.edit(RIDE_ID, { note: 'Fast' });
  await clock.advance(1000);

  expect(await readStoredNote(app)).toBe('Fast ice');
});

it('saves the latest text once a failing database recovers', async () => {
  const { app, annotations, clock, databases } = await launchWithRide();
  databases.setFailure(() => true);
  annotations.edit(RIDE_ID, { note: 'Fast' });
  await clock.advance(500);
  annotations.edit(RIDE_ID, { note: 'Fast ice' });
  await clock.advance(500);

  databases.setFailure(null);
  await clock.advance(2000);

  expect(await readStoredNote(app)).toBe('Fast ice');
});

it('does not restore a deleted ride', async () => {
  const { app, annotations, clock } = await launchWithRide();
  annotations.edit(RIDE_ID, { note: 'Fast ice' });

  await deleteRide(app.runtime.rides, RIDE_ID);
  await clock.advance(500);

  expect(await readStoredRides(app)).toEqual([]);
});
