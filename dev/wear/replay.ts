import path from 'node:path';

import { compileDevProgram, runProgram } from './kotlin';
import { runCommand } from './runCommand';

runCommand(async () => {
  const [file, ...extraArgs] = process.argv.slice(2);
  if (!file || extraArgs.length > 0) {
    throw new Error('Usage: npm run replay:wear -- FILE');
  }
  // npm runs a script in the package's root, and reports the caller's directory in INIT_CWD.
  return runProgram(compileDevProgram('Replay', [path.resolve(process.env.INIT_CWD ?? '', file)]));
});
