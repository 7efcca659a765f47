import { isDeepStrictEqual, parseArgs } from 'node:util';

import { range } from 'd3-array';

import { simulateFaults } from './simulateFaults';

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      first: { type: 'string', default: '1' },
      count: { type: 'string', default: '1000' },
    },
  });
  const seeds = range(Number(values.first), Number(values.first) + Number(values.count));
  let failureCount = 0;
  for (const seed of seeds) {
    const { storedLaps, expectedLaps } = await simulateFaults(seed);
    if (!isDeepStrictEqual(storedLaps, [expectedLaps])) {
      const lapCounts = storedLaps.map((laps) => laps.length).join(', ');
      console.error(`Seed ${seed}: expected ${expectedLaps.length} laps, stored [${lapCounts}]`);
      failureCount += 1;
    }
  }
  console.log(`${seeds.length - failureCount} passed, ${failureCount} failed`);
  process.exitCode = failureCount > 0 ? 1 : 0;
}

main();
