import { range, sort } from 'd3-array';
import { randomInt, randomLcg } from 'd3-random';

import { loadRinkConfig } from '../../src/core/rinkConfig';
import { selectLaps } from '../../src/core/storage/lapTable';
import { computeLaps } from '../../src/core/timing/laps';
import { orderSections } from '../../src/core/timing/layout';
import type { Lap } from '../../src/models/Lap';
import type { Passing } from '../../src/models/Passing';
import { type HeadlessApp, launchHeadlessApp } from '../launchHeadlessApp';
import { SAMPLE_START_MS } from '../sampleData';
import { createSamplePassing } from '../scriptedSkater';

const RIDE_DURATION_MS = 2 * 3_600_000;
const STOP_MS = SAMPLE_START_MS + RIDE_DURATION_MS + 5 * 60_000;
const MAX_FAULT_DURATION_MS = 180_000;
const MAX_CLOCK_ERROR_MS = 120_000;
const MAX_FAULT_COUNT = 8;

type DrawInteger = (min: number, maxExclusive: number) => number;

interface Device {
  app: HeadlessApp;
  isOffline: boolean;
  clockErrorMs: number;
}

interface SimulationEvent {
  timeMs: number;
  apply(device: Device): unknown;
}

function generatePassings(drawInteger: DrawInteger): Passing[] {
  const sections = orderSections(loadRinkConfig().layout, 'finish');
  const passings: Passing[] = [];
  for (let timeMs = SAMPLE_START_MS + 1000; timeMs < SAMPLE_START_MS + RIDE_DURATION_MS;) {
    passings.push(
      createSamplePassing(sections[passings.length % sections.length]!.fromLoopId, timeMs),
    );
    timeMs += drawInteger(7500, 10_500);
  }
  return passings;
}

/** One passing in 20 is up to 90 s late, one is redelivered, and one is redelivered under a new ID. */
function planDeliveries(passing: Passing, drawInteger: DrawInteger): SimulationEvent[] {
  const planDelivery = (record: Passing, maxDelayMs: number): SimulationEvent => ({
    timeMs: passing.timestampMs + drawInteger(0, maxDelayMs),
    apply: ({ app }) => app.services.timingFeed.send([record]),
  });
  const isDrawn = () => drawInteger(0, 20) === 0;
  const renamed = { ...passing, passingId: `again-${passing.passingId}` };
  return [
    planDelivery(passing, isDrawn() ? 90_000 : 300),
    ...(isDrawn() ? [planDelivery(passing, 90_000)] : []),
    ...(isDrawn() ? [planDelivery(renamed, 90_000)] : []),
  ];
}

function setOffline(device: Device, isOffline: boolean): void {
  device.isOffline = isOffline;
  device.app.services.timingFeed.setOffline(isOffline);
}

function setClockError(device: Device, errorMs: number): void {
  device.app.services.clock.shiftWallTime(errorMs - device.clockErrorMs);
  device.clockErrorMs = errorMs;
}

/** Lets `statementCount` more statements succeed, so that the failure can fall in mid-transaction. */
function failWritesAfter({ app }: Device, statementCount: number): void {
  let remainingCount = statementCount;
  app.services.databases.setFailure(() => remainingCount-- <= 0);
}

async function relaunchDevice(device: Device): Promise<void> {
  device.app = await launchHeadlessApp({
    ...device.app.terminate(),
    prepare({ clock, timingFeed }) {
      clock.shiftWallTime(device.clockErrorMs);
      timingFeed.setOffline(device.isOffline);
    },
  });
}

/** Does not wait: the stop cannot finish while writes fail. */
function pressStop({ app }: Device): void {
  app.runtime.recorder.stop();
}

function planFaults(drawInteger: DrawInteger): SimulationEvent[] {
  function planIntervals(onStart: SimulationEvent['apply'], onEnd: SimulationEvent['apply']) {
    return range(drawInteger(1, MAX_FAULT_COUNT + 1)).flatMap(() => {
      const timeMs = drawInteger(SAMPLE_START_MS, STOP_MS);
      return [
        { timeMs, apply: onStart },
        { timeMs: timeMs + drawInteger(0, MAX_FAULT_DURATION_MS), apply: onEnd },
      ];
    });
  }
  const changeClock = (device: Device) =>
    setClockError(device, drawInteger(-MAX_CLOCK_ERROR_MS, MAX_CLOCK_ERROR_MS));
  const failWrites = (device: Device) => failWritesAfter(device, drawInteger(0, 12));

  return [
    ...planIntervals(
      (device) => setOffline(device, true),
      (device) => setOffline(device, false),
    ),
    ...planIntervals(failWrites, ({ app }) => app.services.databases.setFailure(null)),
    // A dying process stores nothing more, and is launched again some time later.
    ...planIntervals(failWrites, relaunchDevice),
    ...planIntervals(changeClock, changeClock),
    { timeMs: STOP_MS, apply: pressStop },
  ];
}

export interface SimulationResult {
  /** The laps of each stored ride. */
  storedLaps: Lap[][];
  /** The laps of the same passings without any fault. */
  expectedLaps: Lap[];
}

/** Records a two-hour ride through outages, redelivery, clock changes, failed writes and process death. */
export async function simulateFaults(seed: number): Promise<SimulationResult> {
  const createDistribution = randomInt.source(randomLcg(seed));
  const drawInteger: DrawInteger = (min, maxExclusive) => createDistribution(min, maxExclusive)();
  const passings = generatePassings(drawInteger);
  const events = [
    ...passings.flatMap((passing) => planDeliveries(passing, drawInteger)),
    ...planFaults(drawInteger),
  ];

  const device = { app: await launchHeadlessApp(), isOffline: false, clockErrorMs: 0 };
  device.app.runtime.recorder.start();
  await device.app.services.clock.advance(0);
  const { ride } = device.app.runtime.rides.sessionRecord.get()!;
  for (const { timeMs, apply } of sort(events, (event) => event.timeMs)) {
    await device.app.services.clock.advance(timeMs - device.app.skater.getRinkTimeMs());
    await apply(device);
  }

  await relaunchDevice(device);
  const { recorder, rides } = device.app.runtime;
  // Has an effect when the process died before the first stop was stored.
  await recorder.stop();
  const storedLaps = await rides.read(async (sql) => {
    const rows = await sql.execute<{ id: string }>('SELECT id FROM rides');
    return Promise.all(rows.map(({ id }) => selectLaps(sql, id)));
  });
  device.app.terminate();
  return { storedLaps, expectedLaps: computeLaps(passings, ride) };
}
