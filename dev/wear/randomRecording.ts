import { range } from 'd3-array';
import { randomLcg } from 'd3-random';

import { formatTransponderId } from '../../src/core/transponder/transponderId';
import type { Passing } from '../../src/models/Passing';
import { laneSchema, type RinkLayout } from '../../src/models/RinkLayout';
import { SAMPLE_START_MS, SAMPLE_TRANSPONDER_ID } from '../sampleData';

const PRINTED_TRANSPONDER_ID = formatTransponderId(SAMPLE_TRANSPONDER_ID);
const MAX_LOOP_COUNT = 16;
const FAULT_PROBABILITY = 0.06;
const MAX_DELAY_MS = 90_000;

type Random = () => number;

interface Delivery {
  passing: Passing;
  arrivalMs: number;
}

function pickIndex(random: Random, count: number): number {
  return Math.floor(random() * count);
}

function createLayout(random: Random, loopCount: number): RinkLayout {
  const pickDistanceM = (lapM: number) =>
    Math.round((lapM / loopCount) * (80 + 40 * random())) / 100;
  return {
    loops: range(loopCount).map((order) => ({ id: `loop${order}`, name: `Loop ${order}`, order })),
    sections: range(loopCount).map((index) => ({
      id: `section${index}`,
      name: `Section ${index}`,
      fromLoopId: `loop${index}`,
      toLoopId: `loop${(index + 1) % loopCount}`,
      kind: index % 2 === 0 ? 'corner' : 'straight',
      distanceM: {
        outer: pickDistanceM(410),
        inner: pickDistanceM(390),
        warmup: pickDistanceM(333),
      },
    })),
  };
}

/** Mostly ordinary laps, with some that are too short and some breaks. */
function pickLapMs(random: Random): number {
  if (random() < FAULT_PROBABILITY) {
    return 15_000 + 6000 * random();
  }
  return random() < FAULT_PROBABILITY ? 280_000 + 60_000 * random() : 28_000 + 25_000 * random();
}

function createPassings(random: Random, loopCount: number): Passing[] {
  let timestampMs = SAMPLE_START_MS;
  return range(3 + pickIndex(random, 25)).flatMap((lapIndex) => {
    const sectionMs = pickLapMs(random) / loopCount;
    return range(loopCount).map((loopIndex) => {
      timestampMs += sectionMs * (0.9 + 0.2 * random());
      return {
        transponderId: lapIndex % 2 === 0 ? SAMPLE_TRANSPONDER_ID : PRINTED_TRANSPONDER_ID,
        loopId: `loop${loopIndex}`,
        timestampMs,
        passingId: `${lapIndex}-${loopIndex}`,
      };
    });
  });
}

/** The passing is missed, late or on time, and may come with repeats and records to be dropped. */
function createDeliveries(random: Random, passing: Passing): Delivery[] {
  const isFault = () => random() < FAULT_PROBABILITY;
  const { passingId, timestampMs } = passing;
  const extras = [
    passing,
    { ...passing, passingId: `${passingId}-redelivered` },
    { ...passing, passingId: `${passingId}-reread`, timestampMs: timestampMs + 3000 * random() },
    { ...passing, passingId: `${passingId}-unknown`, loopId: 'pitLane' },
    { ...passing, passingId: `${passingId}-other`, transponderId: 'ZZ99999' },
  ].filter(isFault);
  return (isFault() ? extras : [passing, ...extras]).map((record) => ({
    passing: record,
    arrivalMs: record.timestampMs + (isFault() ? MAX_DELAY_MS * random() : 0),
  }));
}

/** A recording in the replay format that depends only on `seed`. */
export function createRandomRecording(seed: number) {
  const random = randomLcg(seed);
  const loopCount = 1 + (seed % MAX_LOOP_COUNT);
  return {
    transponderId: PRINTED_TRANSPONDER_ID,
    lane: laneSchema.options[pickIndex(random, laneSchema.options.length)],
    finishLoopId: `loop${pickIndex(random, loopCount)}`,
    layout: createLayout(random, loopCount),
    passings: createPassings(random, loopCount)
      .flatMap((passing) => createDeliveries(random, passing))
      .sort((first, second) => first.arrivalMs - second.arrivalMs)
      .map(({ passing }) => passing),
  };
}
