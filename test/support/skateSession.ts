import type { HeadlessApp } from '../../dev/launchHeadlessApp';

/** Crosses the finish loop, then skates the laps. */
export async function skateSession({ skater }: HeadlessApp, lapDurationsMs: number[]) {
  await skater.crossLoop('finish');
  await skater.skateLaps(lapDurationsMs);
}
