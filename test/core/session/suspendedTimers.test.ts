import XMLHttpRequest from 'xhr2';

import { launchHeadlessApp } from '../../../dev/launchHeadlessApp';
import { startRinkServer } from '../../../dev/rink/rinkServer';
import { SAMPLE_START_MS } from '../../../dev/sampleData';
import { createHttpTimingFeed } from '../../../src/core/feed/httpTimingFeed';
import { readStoredLapDurations } from '../../support/storedRides';
import { createFinishPassings } from '../../support/timingBuilders';
import { waitUntil } from '../../support/waitUntil';

let server;

beforeEach(async () => {
  Object.assign(global, { XMLHttpRequest });
  server = await startRinkServer({ mode: 'manual' });
});

afterEach(() => server.close());

it('reconnects and backfills over HTTP while JavaScript timers are suspended', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  const app = await launchHeadlessApp({
    prepare: ({ clock, network }) => ({
      timingFeed: createHttpTimingFeed({ baseUrl: server.feedUrl, clock, network }),
    }),
  });
  const { feedStatus } = app.runtime.recorder;
  await waitUntil(() => feedStatus.get() === 'connected');
  server.rink.setOffline(true);
  await waitUntil(() => feedStatus.get() === 'offline');

  server.rink.addPassings(createFinishPassings([SAMPLE_START_MS, SAMPLE_START_MS + 35_200]));
  server.rink.setOffline(false);
  await app.services.clock.advance(1000);
  await waitUntil(() => app.runtime.rides.sessionRecord.get());

  expect(await readStoredLapDurations(app)).toEqual([[35_200]]);
});
