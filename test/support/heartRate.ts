import type { HeadlessApp, HeadlessAppOptions } from '../../dev/launchHeadlessApp';
import { LINKED_SETTINGS } from '../../dev/sampleData';
import { selectHeartRateSamples } from '../../src/core/storage/heartRateTable';
import { PAIRED_STRAP_SETTINGS } from '../fakes/FakeStrapAdapter';

/** A linked skater who has allowed Bluetooth and wears a paired strap at 150 bpm. */
export const PAIRED_STRAP_OPTIONS = {
  settings: { ...LINKED_SETTINGS, ...PAIRED_STRAP_SETTINGS },
  strapBpm: 150,
  prepare({ permissions }) {
    permissions.grantedNames.add('bluetooth');
  },
} satisfies HeadlessAppOptions;

/** Returns the committed samples of the current or latest session. */
export function readSessionSamples({ runtime: { rides } }: HeadlessApp) {
  return rides.read((sql) => selectHeartRateSamples(sql, rides.sessionRecord.get()!.ride.id));
}
