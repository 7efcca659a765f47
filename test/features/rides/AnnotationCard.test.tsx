import { screen } from '@testing-library/react-native';

import type { HeadlessApp } from '../../../dev/launchHeadlessApp';
import { actAndSettle, pressButton, pressControl } from '../../support/renderApp';
import { DEFAULT_RIDE_NAME, renderRideDetail, typeNote } from '../../support/rideScreens';
import { readStoredRides } from '../../support/storedRides';

async function readStoredRide(app: HeadlessApp) {
  return (await readStoredRides(app))[0]?.ride;
}

it('saves the note on going back', async () => {
  const app = await renderRideDetail();
  await typeNote('Fast ice');

  await pressButton('Back');

  expect((await readStoredRide(app))?.note).toBe('Fast ice');
});

it('counts an emoji as one character', async () => {
  await renderRideDetail();

  await typeNote('😀'.repeat(500));

  expect(screen.getByText('500/500')).toBeOnTheScreen();
});

it('refuses text past 500 characters visibly, and keeps the note', async () => {
  await renderRideDetail({ rideFields: { note: 'Fast ice' } });

  await typeNote('a'.repeat(501));

  expect(screen.getByRole('alert')).toHaveTextContent(/501 characters, and a note holds 500/);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Fast ice');
});

it('withdraws the refusal with the next edit', async () => {
  await renderRideDetail();
  await typeNote('a'.repeat(501));

  await typeNote('a');

  expect(screen.queryByRole('alert')).toBeNull();
});

it('shows a new ice quality in Rides', async () => {
  await renderRideDetail();

  await pressControl('radio', '2 stars');
  await pressButton('Back');

  expect(screen.getByLabelText('ice 2 of 5 stars')).toBeOnTheScreen();
});

it.each([
  { role: 'button', name: 'Clear ice quality' },
  { role: 'radio', name: '3 stars' },
])('clears 3 stars with a press of "$name"', async ({ role, name }) => {
  const app = await renderRideDetail({ rideFields: { iceQuality: 3 } });

  await pressControl(role, name);

  expect((await readStoredRide(app))?.iceQuality).toBeNull();
});

describe('while saving fails', () => {
  async function typeUnsavedNote() {
    const app = await renderRideDetail();
    app.services.databases.setFailure((statement) => statement.startsWith('INSERT'));
    await typeNote('Fast ice');
    await actAndSettle(() => app.services.clock.advance(500));
    return app;
  }

  it('the failure is shown', async () => {
    await typeUnsavedNote();

    expect(screen.getByText(/^Saving failed/)).toBeOnTheScreen();
  });

  it('the note is marked as unsaved', async () => {
    await typeUnsavedNote();

    expect(screen.getByText('Not saved yet')).toBeOnTheScreen();
  });

  it('the failure is also shown in Rides', async () => {
    await typeUnsavedNote();

    await pressButton('Back');

    expect(screen.getByText(/^Saving failed/)).toBeOnTheScreen();
  });

  it('the note outlives its screen', async () => {
    await typeUnsavedNote();

    await pressButton('Back');
    await pressButton(DEFAULT_RIDE_NAME);

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Fast ice');
  });

  it('the message goes once a retry succeeds', async () => {
    const { services } = await typeUnsavedNote();

    services.databases.setFailure(null);
    await actAndSettle(() => services.clock.advance(2000));

    expect(screen.queryByText(/^Saving failed/)).toBeNull();
  });
});
