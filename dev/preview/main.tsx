import { createRoot } from 'react-dom/client';
import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import { App } from '../../src/app/App';
import { createAppRuntime } from '../../src/app/createAppRuntime';
import { createHttpTimingFeed } from '../../src/core/feed/httpTimingFeed';
import { loadRinkConfig } from '../../src/core/rinkConfig';
import { createFakeServices, createPersistentState } from '../../test/fakes/createFakeServices';
import { createFakeClock } from '../../test/fakes/FakeClock';
import { realClock } from '../realClock';
import { SAMPLE_START_MS } from '../sampleData';
import { createScriptedSkater } from '../scriptedSkater';
import * as seed from '../seed/seedRides';
import { seedSeason } from '../seed/seedSeason';
import { createBrowserFileService, createYieldingDatabases } from './browserFiles';
import { browserKeyValueStore, loadRideDatabase, saveRideDatabaseOnCommit } from './browserStorage';
import type { PreviewHandle } from './PreviewHandle';
import { readPreviewParameters } from './previewParameters';

const parameters = readPreviewParameters();
const isScripted = parameters.feed === 'scripted';
const bundledRink = loadRinkConfig();
const rink = { ...bundledRink, layout: parameters.layout ?? bundledRink.layout };

/** Unlike setTimeout, a message is not delayed by the browser's minimum timeout. */
function waitForNextTask(): Promise<void> {
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => resolve();
    port2.postMessage(null);
  });
}

const fakeClock = createFakeClock(SAMPLE_START_MS, waitForNextTask);
const clock = isScripted ? fakeClock : realClock;
const persistentState = createPersistentState();
const { fileSystem } = persistentState;
const sqlJs = await initSqlJs({ locateFile: () => sqlWasmUrl });
const fakes = createFakeServices({ ...parameters, sqlJs, clock, persistentState });
parameters.deny.forEach((name) => fakes.permissions.answers.set(name, 'blocked'));
if (parameters.strapBpm !== undefined && !parameters.deny.includes('bluetooth')) {
  // The fake forgets its grants on reload, which would disconnect a paired strap.
  fakes.permissions.grantedNames.add('bluetooth');
}
window.addEventListener('online', () => fakes.network.setConnected(true));
window.addEventListener('offline', () => fakes.network.setConnected(false));

const timingFeeds = {
  rink: createHttpTimingFeed({ baseUrl: '/rink', clock, network: fakes.network }),
  scripted: fakes.timingFeed,
  none: null,
};
const runtime = createAppRuntime(
  {
    ...fakes,
    databases: createYieldingDatabases(fakes.databases),
    timingFeed: timingFeeds[parameters.feed],
    keyValueStore: isScripted ? fakes.keyValueStore : browserKeyValueStore,
    files: createBrowserFileService(fakes.files, fileSystem),
  },
  rink,
);

createRoot(document.getElementById('root')!).render(<App runtime={runtime} />);
if (!isScripted) {
  await loadRideDatabase(fileSystem);
  saveRideDatabaseOnCommit(fakes.databases, fileSystem, runtime.rides);
}
await runtime.launch();
if (parameters.seed) {
  await seedSeason(runtime);
}

const skater = createScriptedSkater(fakeClock, fakes.timingFeed, rink.layout);
window.lapboard = { runtime, fakes, clock: fakeClock, skater, seed } satisfies PreviewHandle;
