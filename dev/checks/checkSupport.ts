import { execFileSync } from 'node:child_process';
import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';

/** Returns an empty directory under build/, which is kept afterwards for inspection. */
export function createOutputDirectory(name: string): string {
  const directory = path.resolve('build/checks', name);
  rmSync(directory, { recursive: true, force: true });
  mkdirSync(directory, { recursive: true });
  return directory;
}

/** `scriptPath` is relative to node_modules. Throws on a non-zero exit code. */
export function runNodeScript(scriptPath: string, args: string[]): void {
  execFileSync(process.execPath, [path.resolve('node_modules', scriptPath), ...args], {
    stdio: 'inherit',
  });
}

export function reportErrors(errors: string[], successMessage: string): void {
  if (errors.length > 0) {
    console.error(errors.join('\n'));
    process.exitCode = 1;
  } else {
    console.log(successMessage);
  }
}
