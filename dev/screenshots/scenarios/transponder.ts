import type { Page } from 'playwright-core';

import { openTab, pressButton, skateSession, typeTransponderId } from '../../browser/pageActions';
import type { Scenario } from '../Scenario';

const KEYBOARD_HEIGHT = 290;

async function saveId(page: Page, text: string): Promise<void> {
  await typeTransponderId(page, text);
  await pressButton(page, 'Save');
}

async function openEditor(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await pressButton(page, /^Transponder/);
}

function openScanner(page: Page): Promise<void> {
  return pressButton(page, 'Scan QR');
}

function createCameraScenario(name: string, status: 'stalled' | 'noCamera' | 'cameraError') {
  return {
    name,
    async prepare(page: Page) {
      await page.evaluate((value) => window.lapboard.fakes.camera.setStatus(value), status);
      await openScanner(page);
    },
  };
}

const freshInstallScenarios: Scenario[] = [
  { name: 'link-empty' },
  { name: 'link-valid', prepare: (page) => typeTransponderId(page, 'AB-12345') },
  {
    name: 'link-keyboard',
    keyboardHeight: KEYBOARD_HEIGHT,
    prepare: (page) => typeTransponderId(page, 'AB-12'),
  },
  { name: 'link-error-empty', prepare: (page) => saveId(page, '') },
  {
    name: 'link-error-length',
    keyboardHeight: KEYBOARD_HEIGHT,
    prepare: (page) => saveId(page, 'AB-1234'),
  },
  { name: 'link-error-character', prepare: (page) => saveId(page, 'AB_12345') },
  { name: 'link-scanned', query: { qrText: 'AB12345' }, prepare: openScanner },
  { name: 'link-help', prepare: (page) => pressButton(page, 'Where do I find my ID?') },
  {
    name: 'link-skip-dialog',
    async prepare(page) {
      await typeTransponderId(page, 'AB-12345');
      await pressButton(page, 'Try test mode');
    },
  },
  {
    name: 'scan-asking',
    async prepare(page) {
      await page.evaluate(() => {
        window.lapboard.fakes.permissions.answers.set('camera', new Promise(() => undefined));
      });
      await openScanner(page);
    },
  },
  createCameraScenario('scan-starting', 'stalled'),
  {
    name: 'scan-scanning',
    async prepare(page) {
      await openScanner(page);
      await pressButton(page, 'Turn torch on');
      // The clock is stopped, so the next frame is not decoded.
      await page.evaluate(() => window.lapboard.fakes.camera.showCode('AB12345'));
    },
  },
  { name: 'scan-unusable', query: { qrText: 'https://example.com/support' }, prepare: openScanner },
  {
    name: 'scan-denied',
    async prepare(page) {
      await page.evaluate(() => {
        window.lapboard.fakes.permissions.answers.set('camera', 'denied');
      });
      await openScanner(page);
    },
  },
  { name: 'scan-blocked', query: { deny: 'camera' }, prepare: openScanner },
  createCameraScenario('scan-no-camera', 'noCamera'),
  createCameraScenario('scan-error', 'cameraError'),
];

export const transponderScenarios: Scenario[] = [
  ...freshInstallScenarios.map((scenario) => ({ ...scenario, settings: {} })),
  { name: 'transponder-linked', prepare: openEditor },
  { name: 'transponder-unlinked', settings: { isFirstRunComplete: true }, prepare: openEditor },
  {
    name: 'transponder-keyboard',
    keyboardHeight: KEYBOARD_HEIGHT,
    async prepare(page) {
      await openEditor(page);
      await saveId(page, 'KX-2041');
    },
  },
  {
    name: 'transponder-unlink-dialog',
    async prepare(page) {
      await openEditor(page);
      await pressButton(page, 'Unlink transponder');
    },
  },
  {
    name: 'transponder-discard-dialog',
    async prepare(page) {
      await openEditor(page);
      await typeTransponderId(page, 'KX-20417');
      await pressButton(page, 'Back');
    },
  },
  {
    name: 'transponder-end-session-dialog',
    async prepare(page) {
      await skateSession(page, [35_200]);
      await openEditor(page);
      await saveId(page, 'KX-20417');
    },
  },
];
