import { fireEvent, screen } from '@testing-library/react-native';

import type { HeadlessApp, HeadlessAppOptions } from '../../dev/launchHeadlessApp';
import { actAndSettle, openTab, pressButton, renderApp } from './renderApp';

export function renderFreshInstall(options?: HeadlessAppOptions): Promise<HeadlessApp> {
  return renderApp({ settings: {}, ...options });
}

export function getIdField() {
  return screen.getByLabelText('Transponder ID');
}

export function typeId(text: string): Promise<void> {
  return actAndSettle(() => fireEvent.changeText(getIdField(), text));
}

export async function saveId(text: string): Promise<void> {
  await typeId(text);
  await pressButton('Save');
}

export async function openEditor(): Promise<void> {
  await openTab('Settings');
  await pressButton(/^Transponder/);
}
