import { fireEvent, screen, within } from '@testing-library/react-native';
import { BackHandler, SectionList } from 'react-native';

import { seedRides } from '../../../dev/seed/seedRides';
import {
  actAndSettle,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '../../support/renderApp';
import { parseLocalTimeMs } from '../../support/rideRecords';
import { DEFAULT_RIDE_NAME, renderRidesTab } from '../../support/rideScreens';
import { skateSession } from '../../support/skateSession';

const getRow = (name: RegExp = DEFAULT_RIDE_NAME) => screen.getByRole('button', { name });

const THREE_RIDES = [
  { startMs: parseLocalTimeMs('2027-01-08T19:00'), fastLapMs: 35_000 },
  { startMs: parseLocalTimeMs('2027-01-05T19:00'), fastLapMs: 34_000 },
  { startMs: parseLocalTimeMs('2026-12-29T19:00'), fastLapMs: 36_000 },
];

it('leads from the empty state to Live', async () => {
  await renderRidesTab([]);

  await pressButton('Go to Live');

  expect(screen.getByRole('tab', { name: 'Live' })).toBeSelected();
});

it('does not list the ride that is being skated', async () => {
  const app = await renderRidesTab([]);

  await actAndSettle(() => skateSession(app, [35_000]));

  expect(screen.getByText(/^No rides yet/)).toBeOnTheScreen();
});

it('groups rides by month, newest first', async () => {
  await renderRidesTab(THREE_RIDES);

  const months = screen.getAllByText(/^(January|December) \d{4}$/);

  expect(months.map(({ props }) => props.children)).toEqual(['January 2027', 'December 2026']);
});

it('shows the ice quality of a ride', async () => {
  await renderRidesTab([{ rideFields: { iceQuality: 4 } }]);

  expect(within(getRow()).getByLabelText('ice 4 of 5 stars')).toBeOnTheScreen();
});

it.each([
  { expectedLabel: 'Test', rideFields: { isTest: true } },
  { expectedLabel: 'Incomplete', rideFields: { needsBackfill: true } },
  { expectedLabel: 'Recorded on your watch', rideFields: { recordedBy: 'watch' } },
] as const)('labels a ride "$expectedLabel"', async ({ expectedLabel, rideFields }) => {
  await renderRidesTab([{ rideFields }]);

  expect(screen.getByRole('button', { name: expectedLabel })).toBe(getRow());
});

it('shows times on the 12-hour clock when the device does', async () => {
  await renderRidesTab([{}], {
    prepare: ({ locale }) => ({ locale: { ...locale, uses24HourClock: () => false } }),
  });

  expect(getRow()).toHaveTextContent(/7:05 pm – 7:08 pm/);
});

it('marks the ride with the season best', async () => {
  await renderRidesTab(THREE_RIDES);

  expect(getRow(/season best/)).toBe(getRow(/Tuesday 5 January/));
});

it('moves the season best to the next ride after a delete', async () => {
  await renderRidesTab(THREE_RIDES);

  await pressButton(/Tuesday 5 January/);
  await pressButton('Delete ride');
  await pressButton('Delete');

  expect(getRow(/season best/)).toBe(getRow(/Friday 8 January/));
});

it('reads the next page at the end of the list', async () => {
  const { runtime } = await renderApp();
  await actAndSettle(() => seedRides(runtime, { rideCount: 60, lapCount: 1, sampleCount: 0 }));
  await openTab('Rides');
  const countLoadedRides = () =>
    screen.UNSAFE_getByType(SectionList).props.sections.flatMap(({ data }: { data: [] }) => data)
      .length;
  const firstPageCount = countLoadedRides();

  await actAndSettle(() => fireEvent(screen.getByTestId('ride-list'), 'endReached'));

  expect([firstPageCount, countLoadedRides()]).toEqual([50, 60]);
});

describe('selecting rides to compare', () => {
  async function selectRides(names: RegExp[]) {
    await renderRidesTab(THREE_RIDES);
    await pressButton('Compare');
    for (const name of names) {
      await pressControl('checkbox', name);
    }
  }

  it('is not offered with one ride', async () => {
    await renderRidesTab([{}]);

    expect(screen.queryByRole('button', { name: 'Compare' })).toBeNull();
  });

  it('needs two rides', async () => {
    await selectRides([/8 January/]);

    expect(screen.getByRole('button', { name: '1 of 2 picked' })).toBeDisabled();
  });

  it('deselects a ride on the second press', async () => {
    await selectRides([/8 January/, /8 January/]);

    expect(screen.queryByRole('checkbox', { checked: true })).toBeNull();
  });

  it('replaces the first ride with a third', async () => {
    await selectRides([/8 January/, /5 January/, /29 December/]);

    expect(screen.getAllByRole('checkbox', { checked: false })).toEqual([
      screen.getByRole('checkbox', { name: /8 January/ }),
    ]);
  });

  it('ends with the back button', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await selectRides([/8 January/]);
    const [, onBackPress] = addListener.mock.lastCall!;

    await actAndSettle(onBackPress as () => boolean);

    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  it('has ended after the comparison', async () => {
    await selectRides([/8 January/, /5 January/]);

    await pressButton('Compare rides');
    await pressButton('Back');

    expect(getRow()).toBeOnTheScreen();
  });
});
