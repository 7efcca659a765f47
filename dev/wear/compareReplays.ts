import { deepStrictEqual } from 'node:assert';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { range } from 'd3-array';

import { replayRecording } from '../replay/replayRecording';
import { compileDevProgram, spawnProgram } from './kotlin';
import { createRandomRecording } from './randomRecording';
import { runCommand } from './runCommand';

const RANDOM_RECORDING_COUNT = 96;

async function replayOnWatch(files: string[]): Promise<unknown[]> {
  const child = spawnProgram(compileDevProgram('Replay', files));
  const [output] = await Promise.all([text(child.stdout), once(child, 'exit')]);
  if (child.exitCode !== 0) {
    throw new Error(`The watch's replay failed with exit code ${child.exitCode}.`);
  }
  return output
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}

async function compareReplays(files: string[]): Promise<void> {
  const watchResults = await replayOnWatch(files);
  let lapCount = 0;
  for (const [index, file] of files.entries()) {
    const phoneResult = await replayRecording(JSON.parse(readFileSync(file, 'utf8')));
    try {
      deepStrictEqual(watchResults[index], phoneResult);
    } catch (error) {
      throw new Error(`The watch (actual) and the phone (expected) differ on ${file}\n${error}`);
    }
    lapCount += phoneResult.laps.length;
  }
  console.log(`Phone and watch agree on ${lapCount} laps in ${files.length} recordings.`);
}

/** After a difference, the generated files stay for inspection. */
async function compareRandomReplays(): Promise<void> {
  const directory = mkdtempSync(path.join(tmpdir(), 'lapboard-replays-'));
  const files = range(1, RANDOM_RECORDING_COUNT + 1).map((seed) => {
    const file = path.join(directory, `seed-${seed}.json`);
    writeFileSync(file, JSON.stringify(createRandomRecording(seed)));
    return file;
  });
  await compareReplays(files);
  rmSync(directory, { recursive: true });
}

runCommand(async () => {
  const files = process.argv.slice(2).map((file) => path.resolve(process.env.INIT_CWD ?? '', file));
  await (files.length > 0 ? compareReplays(files) : compareRandomReplays());
  return 0;
});
