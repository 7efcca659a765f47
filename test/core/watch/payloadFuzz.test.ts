import fc from 'fast-check';

import { launchHeadlessApp } from '../../../dev/launchHeadlessApp';
import { rideSchema } from '../../../src/models/Ride';
import { settingsSchema } from '../../../src/models/Settings';
import { readStoredRides } from '../../support/storedRides';
import { pairWatch, receivePayload, takeSentMessages } from '../../support/watchSyncSupport';
import vectors from '../../vectors/watch-messages.json';

function listPaths(value) {
  const children = value !== null && typeof value === 'object' ? Object.entries(value) : [];
  return children.flatMap(([key, child]) => [
    [key],
    ...listPaths(child).map((path) => [key, ...path]),
  ]);
}

function replaceField(message, path, value) {
  const copy = JSON.parse(JSON.stringify(message));
  path.slice(0, -1).reduce((parent, key) => parent[key], copy)[path.at(-1)] = value;
  return copy;
}

const fieldValue = fc.oneof(
  fc.jsonValue({ maxDepth: 1 }),
  fc.string({ unit: 'grapheme' }),
  fc.maxSafeNat(),
  fc.constantFrom(undefined, true, 0, -1, 0.5, 8.64e15, 'finish', 'p1', "'; DROP TABLE rides; --"),
);

/** A valid message with one field replaced. */
function createMutatedPayload(message) {
  return fc
    .tuple(fc.constantFrom(...listPaths(message)), fieldValue)
    .map(([path, value]) => JSON.stringify(replaceField(message, path, value)));
}

it('either acknowledges or refuses a mutated ride, and stores only valid rides', async () => {
  await fc.assert(
    fc.asyncProperty(createMutatedPayload(vectors.ride), async (payload) => {
      const app = await launchHeadlessApp({ prepare: pairWatch });

      await receivePayload(app, payload);

      const isRefused = app.runtime.watchSync.record.get().rejectionReason !== null;
      const rides = await readStoredRides(app);
      expect(app.persistentState.watchInbox.size).toBe(0);
      expect(takeSentMessages(app, 'rideAck')).toHaveLength(isRefused ? 0 : 1);
      expect(rides.length).toBeLessThanOrEqual(isRefused ? 0 : 1);
      expect(rides.filter(({ ride }) => !rideSchema.safeParse(ride).success)).toEqual([]);
    }),
    { numRuns: 200 },
  );
});

it('keeps the settings valid after a mutated settings message', async () => {
  await fc.assert(
    fc.asyncProperty(createMutatedPayload(vectors.settings), async (payload) => {
      const app = await launchHeadlessApp({ settings: {}, prepare: pairWatch });

      await receivePayload(app, payload);

      expect(app.persistentState.watchInbox.size).toBe(0);
      expect(settingsSchema.safeParse(app.runtime.settings.get()).error).toBeUndefined();
    }),
  );
});
