import { screen } from '@testing-library/react-native';

import type { HeadlessAppOptions } from '../../../dev/launchHeadlessApp';
import { actAndSettle, openTab, pressButton, renderApp } from '../../support/renderApp';
import { renderSession } from '../../support/sessionScreens';
import { getIdField, openEditor, saveId, typeId } from '../../support/transponderScreens';

async function renderEditor(options?: HeadlessAppOptions) {
  const app = await renderApp(options);
  await openEditor();
  return app;
}

async function renderEditorDuringSession() {
  const app = await renderSession([35_200]);
  await openEditor();
  return app;
}

function expectSettingRow(description: string): void {
  expect(screen.getByRole('button', { name: /^Transponder/ })).toHaveTextContent(description, {
    exact: false,
  });
}

describe('editing', () => {
  it('starts with the linked ID', async () => {
    await renderEditor();

    expect(getIdField()).toHaveDisplayValue('AB-12345');
  });

  it('returns to Settings, which shows the new ID', async () => {
    await renderEditor();

    await saveId('kx20417');

    expectSettingRow('KX-20417');
  });

  it('switches test mode off', async () => {
    const { runtime } = await renderEditor({
      settings: { isFirstRunComplete: true, testMode: true },
    });

    await saveId('KX20417');
    await pressButton('End session');

    expect(runtime.settings.get()).toMatchObject({ transponderId: 'KX20417', testMode: false });
  });

  it('keeps the linked ID when an emptied field is saved', async () => {
    const { runtime } = await renderEditor();

    await saveId('');

    expect(screen.getByText('Enter the ID printed on your chip.')).toBeOnTheScreen();
    expect(runtime.settings.get().transponderId).toBe('AB12345');
  });

  it('fills the field from a rescan, and waits for Save', async () => {
    const { runtime } = await renderEditor({ qrText: 'KX-20417' });

    await pressButton('Scan QR');

    expect(getIdField()).toHaveDisplayValue('KX-20417');
    expect(runtime.settings.get().transponderId).toBe('AB12345');
  });

  it('follows an edit from the watch while the field is untouched', async () => {
    const { runtime } = await renderEditor();

    await actAndSettle(() => runtime.settings.update({ transponderId: 'KX20417' }));

    expect(getIdField()).toHaveDisplayValue('KX-20417');
  });

  it('keeps typed text when the watch edits the ID', async () => {
    const { runtime } = await renderEditor();
    await typeId('CD-678');

    await actAndSettle(() => runtime.settings.update({ transponderId: 'KX20417' }));

    expect(getIdField()).toHaveDisplayValue('CD-678');
  });
});

describe('going back', () => {
  it('asks nothing when the text is the linked ID in another spelling', async () => {
    await renderEditor();
    await typeId('ab 12345');

    await pressButton('Back');

    expectSettingRow('AB-12345');
  });

  it('keeps typed text when the question is declined', async () => {
    await renderEditor();
    await typeId('KX-204');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(getIdField()).toHaveDisplayValue('KX-204');
  });

  it('discards typed text when the question is confirmed', async () => {
    await renderEditor();
    await typeId('KX-20417');

    await pressButton('Back');
    await pressButton('Discard');

    expectSettingRow('AB-12345');
  });
});

describe('unlinking', () => {
  it('is not offered without a transponder', async () => {
    await renderEditor({ settings: { isFirstRunComplete: true } });

    expect(screen.queryByRole('button', { name: 'Unlink transponder' })).toBeNull();
  });

  it('changes nothing when it is cancelled', async () => {
    const { runtime } = await renderEditor();

    await pressButton('Unlink transponder');
    await pressButton('Cancel');

    expect(runtime.settings.get().transponderId).toBe('AB12345');
  });

  it('returns to Settings without a second question about typed text', async () => {
    await renderEditor();
    await typeId('KX-204');

    await pressButton('Unlink transponder');
    await pressButton('Unlink');

    expectSettingRow('Not linked');
  });

  it('ends the session and keeps its ride', async () => {
    const { runtime } = await renderEditorDuringSession();

    await pressButton('Unlink transponder');
    await pressButton('Unlink');
    await pressButton('End session');
    await openTab('Rides');

    expect(runtime.settings.get().transponderId).toBeNull();
    expect(screen.getAllByText('35.20')).not.toHaveLength(0);
  });
});

describe('during a session', () => {
  it('saves the unchanged ID without a question', async () => {
    const { runtime } = await renderEditorDuringSession();

    await saveId('ab12345');

    expectSettingRow('AB-12345');
    expect(runtime.recorder.phase.get()).toBe('recording');
  });

  it('keeps the session, its ID and the typed text when the skater keeps skating', async () => {
    const { runtime } = await renderEditorDuringSession();

    await saveId('KX-20417');
    await pressButton('Keep skating');

    expect(runtime.recorder.phase.get()).toBe('recording');
    expect(runtime.settings.get().transponderId).toBe('AB12345');
    expect(getIdField()).toHaveDisplayValue('KX-20417');
  });

  it('listens for the new ID after the session is ended', async () => {
    const { runtime } = await renderEditorDuringSession();

    await saveId('KX-20417');
    await pressButton('End session');

    expect(runtime.recorder.phase.get()).toBe('ready');
    expectSettingRow('KX-20417');
  });
});
