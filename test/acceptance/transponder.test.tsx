import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/renderApp';
import { renderFreshInstall, saveId } from '../support/transponderScreens';

it('check 1: saving a typed ID on first run leads to Live, waiting for the first passing', async () => {
  await renderFreshInstall();

  await saveId('AB12345');

  expect(screen.getByText('Waiting for first passing')).toBeOnTheScreen();
});

it('check 2: a QR code that holds a URL without an ID shows the error', async () => {
  await renderFreshInstall({ qrText: 'https://example.com/support' });

  await pressButton('Scan QR');

  expect(screen.getByText('This code does not contain a transponder ID.')).toBeOnTheScreen();
});
