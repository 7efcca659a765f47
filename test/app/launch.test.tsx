import { screen } from '@testing-library/react-native';

import { actAndSettle, pressButton, relaunchApp, renderApp } from '../support/renderApp';
import { renderSession } from '../support/sessionScreens';

describe('when storage cannot be opened', () => {
  async function relaunchWithFailingStorage() {
    const firstApp = await renderSession([35_200]);
    screen.unmount();
    return renderApp({
      ...firstApp.terminate(),
      prepare: ({ databases }) => databases.setFailure(() => true),
    });
  }

  it('says that nothing is erased', async () => {
    await relaunchWithFailingStorage();

    expect(screen.getByText(/Nothing has been erased/)).toBeOnTheScreen();
  });

  it('resumes the ride after a successful retry', async () => {
    const { services } = await relaunchWithFailingStorage();

    services.databases.setFailure(null);
    await pressButton('Try again');

    expect(screen.getByTestId('last-lap')).toHaveTextContent(/35\.20/);
  });
});

it('shows the running ride after a relaunch', async () => {
  const app = await renderSession([35_200]);

  await relaunchApp(app, 12_300);

  expect(screen.getByTestId('running-time')).toHaveTextContent('12.3');
});

it('offers a way back from an error in a screen', async () => {
  const { runtime } = await renderApp();
  const { layout } = runtime.rink;
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  runtime.rink.layout = { loops: [], sections: [] };
  await actAndSettle(() => runtime.settings.update({ theme: 'dark' }));
  consoleError.mockRestore();

  runtime.rink.layout = layout;
  await pressButton('Try again');

  expect(screen.getByText('Waiting for first passing')).toBeOnTheScreen();
});

it('does not claim a connection after a relaunch until the feed replies', async () => {
  const app = await renderSession([35_200]);
  screen.unmount();

  await renderApp({
    ...app.terminate(),
    prepare: ({ timingFeed }) => ({
      timingFeed: { ...timingFeed, fetchSince: () => new Promise(() => undefined) },
    }),
  });

  expect(screen.getByText('Connecting…')).toBeOnTheScreen();
});
