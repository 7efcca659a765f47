import { screen } from '@testing-library/react-native';

import { openTab, renderApp } from '../support/renderApp';

it('opens each tab', async () => {
  await renderApp();
  await openTab('Laps');
  expect(screen.getByRole('heading', { name: 'Laps' })).toBeOnTheScreen();
});
