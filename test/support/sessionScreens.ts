import type { HeadlessApp, HeadlessAppOptions } from '../../dev/launchHeadlessApp';
import { actAndSettle, pressButton, renderApp } from './renderApp';
import { skateSession } from './skateSession';

/** Shows Live in a session that a finish passing started, after the laps. */
export async function renderSession(
  lapDurationsMs: number[],
  options?: HeadlessAppOptions,
): Promise<HeadlessApp> {
  const app = await renderApp(options);
  await actAndSettle(() => skateSession(app, lapDurationsMs));
  return app;
}

/** Ends on the saved ride's screen. */
export async function stopAndSaveSession(): Promise<void> {
  await pressButton('Stop session');
  await pressButton('Stop and save');
}
