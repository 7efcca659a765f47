import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';

import { replayRecording } from './replayRecording';

async function main(): Promise<void> {
  const [path] = process.argv.slice(2);
  if (path === undefined) {
    throw new Error('Usage: npm run replay -- FILE');
  }
  const bytes = await readFile(resolve(process.env.INIT_CWD ?? '.', path));
  const result = await replayRecording(JSON.parse(new TextDecoder().decode(bytes)), console.warn);
  console.log(JSON.stringify(result, null, 2));
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
