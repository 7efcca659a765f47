import { screen } from '@testing-library/react-native';

import { actAndSettle, openTab } from '../../support/renderApp';
import { renderSession } from '../../support/sessionScreens';

/** A component that renders again passes new props objects to its children. */
function captureHostProps() {
  const hostElements = screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string');
  return new Map(hostElements.map((element) => [element, element.props]));
}

it('renders only the timer on a tick', async () => {
  const app = await renderSession([34_100, 35_200]);
  const propsBefore = captureHostProps();

  await actAndSettle(() => app.services.clock.advance(100));

  const changed = [...captureHostProps()].filter(
    ([element, props]) => propsBefore.get(element) !== props,
  );
  expect(changed.map(([, props]) => props.testID)).toEqual(['running-time']);
});

it('does not render a new lap in the hidden Laps tab', async () => {
  const app = await renderSession([35_200]);
  await openTab('Laps');
  await openTab('Live');

  await actAndSettle(() => app.skater.skateLaps([34_100]));

  expect(screen.getByTestId('lap-best', { includeHiddenElements: true })).toHaveTextContent(
    /35\.20/,
  );
});

it('shows the laps that arrived meanwhile on a return to the Laps tab', async () => {
  const app = await renderSession([35_200]);
  await openTab('Laps');
  await openTab('Live');
  await actAndSettle(() => app.skater.skateLaps([34_100]));

  await openTab('Laps');

  expect(screen.getByTestId('lap-best')).toHaveTextContent(/34\.10/);
});

it('does not tick in the background', async () => {
  const app = await renderSession([]);
  await actAndSettle(() => app.services.appState.setForeground(false));

  await actAndSettle(() => app.services.clock.advance(3400));

  expect(screen.getByTestId('running-time')).toHaveTextContent('0.0');
});

it('shows a lap from the background on the return to the foreground', async () => {
  const app = await renderSession([35_200]);
  await actAndSettle(() => app.services.appState.setForeground(false));
  await actAndSettle(() => app.skater.skateLaps([34_100]));

  await actAndSettle(() => app.services.appState.setForeground(true));

  expect(screen.getByTestId('last-lap')).toHaveTextContent(/34\.10/);
});
