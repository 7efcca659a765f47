import path from 'node:path';

import { compileTestProgram, listSourceFiles, runProgram } from './kotlin';
import { runCommand } from './runCommand';

runCommand(async () => {
  const nameFilter = process.argv[2] ?? '';
  const classNames = listSourceFiles('test')
    .filter((file) => file.endsWith('Test.kt'))
    .map((file) => file.replace(/\.kt$/, '').replaceAll(path.sep, '.'))
    .filter((className) => className.includes(nameFilter));
  if (classNames.length === 0) {
    throw new Error(`No test class name contains "${nameFilter}".`);
  }
  return runProgram(compileTestProgram(classNames));
});
