import { fireEvent, screen } from '@testing-library/react-native';

import type { HeadlessApp, HeadlessAppOptions } from '../../../dev/launchHeadlessApp';
import {
  FRAME_INTERVAL_MS,
  UNUSABLE_CODE_TIMEOUT_MS,
} from '../../../src/core/transponder/qrScanner';
import { CAMERA_START_TIMEOUT_MS } from '../../../src/features/transponder/hooks/useQrScanner';
import { actAndSettle, pressButton } from '../../support/renderApp';
import { getIdField, renderFreshInstall, typeId } from '../../support/transponderScreens';

const UNUSABLE_URL = 'https://example.com/support';
const UNUSABLE_CODE_ERROR = 'This code does not contain a transponder ID.';
const CAMERA_ERROR_TITLE = "The camera isn't working";

type Services = HeadlessApp['services'];

async function renderScanner(options?: HeadlessAppOptions): Promise<HeadlessApp> {
  const app = await renderFreshInstall(options);
  await pressButton('Scan QR');
  return app;
}

function answerPrompt(answer: Parameters<Services['permissions']['answers']['set']>[1]) {
  return {
    prepare({ permissions }: Services) {
      permissions.answers.set('camera', answer);
    },
  };
}

function setCameraStatus(status: Parameters<Services['camera']['setStatus']>[0]) {
  return { prepare: ({ camera }: Services) => camera.setStatus(status) };
}

function showCode({ camera, clock }: Services, payload: string | null, durationMs: number) {
  return actAndSettle(() => {
    camera.showCode(payload);
    return clock.advance(durationMs);
  });
}

async function leaveAppAndReturn({ appState }: Services): Promise<void> {
  await actAndSettle(() => appState.setForeground(false));
  await actAndSettle(() => appState.setForeground(true));
}

describe('a code with an ID', () => {
  it('fills the field, and links nothing before Save', async () => {
    const { runtime } = await renderScanner({ qrText: 'https://rink.example/t/AB-12345' });

    expect(getIdField()).toHaveDisplayValue('AB-12345');
    expect(screen.getByText(/^Scanned\./)).toBeOnTheScreen();
    expect(runtime.settings.get().transponderId).toBeNull();
  });

  it('is linked by Save', async () => {
    const { runtime } = await renderScanner({ qrText: 'AB12345' });

    await pressButton('Save');

    expect(runtime.settings.get().transponderId).toBe('AB12345');
  });

  it('vibrates once, however long it stays in view', async () => {
    const { services } = await renderScanner();

    await showCode(services, 'AB12345', 30 * FRAME_INTERVAL_MS);

    expect(services.vibration.patterns).toHaveLength(1);
  });

  it('fills the field again when it is rescanned after an edit', async () => {
    await renderScanner({ qrText: 'AB12345' });
    await typeId('AB-1');

    await pressButton('Scan QR');

    expect(getIdField()).toHaveDisplayValue('AB-12345');
  });
});

describe('a code without an ID', () => {
  it('does not stop the scan', async () => {
    const { services } = await renderScanner({ qrText: UNUSABLE_URL });

    await showCode(services, 'AB12345', 2 * FRAME_INTERVAL_MS);

    expect(getIdField()).toHaveDisplayValue('AB-12345');
  });

  it('is no longer reported once it is out of view', async () => {
    const { services } = await renderScanner({ qrText: UNUSABLE_URL });

    await showCode(services, null, UNUSABLE_CODE_TIMEOUT_MS);

    expect(screen.queryByText(UNUSABLE_CODE_ERROR)).toBeNull();
  });
});

describe('the camera', () => {
  it('switches the torch on and off', async () => {
    const { camera } = (await renderScanner()).services;

    await pressButton('Turn torch on');
    expect(camera.state.isTorchOn).toBe(true);
    await pressButton('Turn torch off');
    expect(camera.state.isTorchOn).toBe(false);
  });

  it('offers no torch when it has none', async () => {
    await renderScanner({
      prepare({ camera }) {
        camera.state.hasTorch = false;
      },
    });

    expect(screen.queryByRole('button', { name: /torch/ })).toBeNull();
  });

  it('focuses where the viewfinder is touched', async () => {
    const { camera } = (await renderScanner()).services;
    const viewfinder = screen.getByRole('button', { name: 'Focus the camera' });

    fireEvent(viewfinder, 'pressIn', { nativeEvent: { locationX: 40, locationY: 90 } });
    fireEvent(viewfinder, 'pressOut');

    expect(camera.state.focusPoints).toEqual([{ x: 40, y: 90 }]);
  });

  it('stops, and is not read, in the background', async () => {
    const { appState, camera, clock } = (await renderScanner()).services;

    await actAndSettle(() => appState.setForeground(false));
    await actAndSettle(() => clock.advance(CAMERA_START_TIMEOUT_MS));

    expect(camera.state).toMatchObject({ isRunning: false, captureCount: 1 });
  });

  it('resumes with the torch off on return to the app', async () => {
    const { services } = await renderScanner();
    await pressButton('Turn torch on');

    await leaveAppAndReturn(services);

    expect(services.camera.state).toMatchObject({ isRunning: true, isTorchOn: false });
    expect(screen.getByRole('button', { name: 'Turn torch on' })).toBeOnTheScreen();
  });

  it('stops when the scanner is closed', async () => {
    const { camera } = (await renderScanner()).services;

    await pressButton('Close');

    expect(camera.state.isRunning).toBe(false);
  });

  it('starts again after an error', async () => {
    const { camera } = (await renderScanner(setCameraStatus('cameraError'))).services;

    camera.setStatus('streaming');
    await pressButton('Try again');

    expect(camera.state.isRunning).toBe(true);
  });

  it('is reported when it delivers no image', async () => {
    const { clock } = (await renderScanner(setCameraStatus('stalled'))).services;

    await actAndSettle(() => clock.advance(CAMERA_START_TIMEOUT_MS));

    expect(screen.getByText(CAMERA_ERROR_TITLE)).toBeOnTheScreen();
  });
});

it('opens the keyboard when the skater chooses to type instead', async () => {
  await renderScanner();

  await pressButton('Type the ID instead');

  expect(getIdField()).toHaveProp('autoFocus', true);
});

describe('the permission', () => {
  it('is not requested before the scanner opens', async () => {
    const { permissions } = (await renderFreshInstall()).services;

    expect(permissions.requestedNames).not.toContain('camera');
  });

  it('is requested once across two scans', async () => {
    const { permissions } = (await renderScanner({ qrText: 'AB12345' })).services;

    await pressButton('Scan QR');

    expect(permissions.requestedNames).toEqual(['camera']);
  });

  it('can be requested again after a denial', async () => {
    const { camera, permissions } = (await renderScanner(answerPrompt('denied'))).services;

    permissions.answers.set('camera', 'granted');
    await pressButton('Allow camera');

    expect(camera.state.isRunning).toBe(true);
  });

  it.each(['denied', 'blocked'] as const)('links to the settings when %s', async (answer) => {
    const { permissions } = (await renderScanner(answerPrompt(answer))).services;

    await pressButton('Open settings');

    expect(permissions.openedPages).toEqual(['app']);
  });

  it('is read again on return from the settings', async () => {
    const { services } = await renderScanner(answerPrompt('blocked'));

    services.permissions.grantedNames.add('camera');
    await leaveAppAndReturn(services);

    expect(services.camera.state.isRunning).toBe(true);
  });

  it('is not requested again on return to the app', async () => {
    const { services } = await renderScanner(answerPrompt('denied'));

    await leaveAppAndReturn(services);

    expect(services.permissions.requestedNames).toEqual(['camera']);
  });
});

it.each<[string, HeadlessAppOptions]>([
  ['Allow the camera to scan', answerPrompt(new Promise(() => undefined))],
  ["Lapboard can't use the camera", answerPrompt('denied')],
  ['Camera access is off', answerPrompt('blocked')],
  ['No camera found', setCameraStatus('noCamera')],
  [CAMERA_ERROR_TITLE, setCameraStatus('cameraError')],
  [UNUSABLE_CODE_ERROR, { qrText: UNUSABLE_URL }],
])('returns to the typed text in one tap from "%s"', async (stateText, options) => {
  await renderFreshInstall(options);
  await typeId('AB-12');
  await pressButton('Scan QR');
  expect(screen.getByText(stateText)).toBeOnTheScreen();

  await pressButton('Type the ID instead');

  expect(getIdField()).toHaveDisplayValue('AB-12');
});
