import { spawn, spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
} from 'node:fs';
import path from 'node:path';

import { findExecutable, findKotlinCompiler, findRuntimeJars, findTestJars } from './toolchain';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const CORE_DIRECTORY = path.join(ROOT_DIRECTORY, 'wear/core');
const CACHE_DIRECTORY = path.join(CORE_DIRECTORY, 'build/kotlinc');
const COMPILER_OPTIONS = ['-Werror', '-language-version', '2.1', '-api-version', '2.1'];

type SourceSet = 'main' | 'dev' | 'test';

/** `main` may use only the Java 8 library, which keeps out the newer calls that Android 11 lacks. */
const JDK_RELEASES: Record<SourceSet, number> = { main: 8, dev: 17, test: 17 };

interface JavaProgram {
  java: string;
  args: string[];
}

function getSourceDirectory(sourceSet: SourceSet): string {
  return path.join(CORE_DIRECTORY, 'src', sourceSet, 'kotlin');
}

/** The paths are relative to the source set's directory. */
export function listSourceFiles(sourceSet: SourceSet): string[] {
  return readdirSync(getSourceDirectory(sourceSet), { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.kt'))
    .sort();
}

function computeInputHash(sourceSet: SourceSet, options: string[]): string {
  const hash = createHash('sha256').update(options.join(' '));
  for (const file of listSourceFiles(sourceSet)) {
    hash.update(file).update(readFileSync(path.join(getSourceDirectory(sourceSet), file)));
  }
  return hash.digest('hex').slice(0, 16);
}

/** Returns `classpath` plus the compiled source set, which is reused while its inputs are unchanged. */
function compileSourceSet(sourceSet: SourceSet, classpath: string[]): string[] {
  const options = [
    ...COMPILER_OPTIONS,
    `-Xjdk-release=${JDK_RELEASES[sourceSet]}`,
    ...['-module-name', sourceSet, '-classpath', classpath.join(path.delimiter)],
  ];
  const outputDirectory = path.join(
    CACHE_DIRECTORY,
    `${sourceSet}-${computeInputHash(sourceSet, options)}`,
  );
  if (!existsSync(outputDirectory)) {
    runCompiler(sourceSet, options, outputDirectory);
  }
  return [outputDirectory, ...classpath];
}

/** The output appears only when complete, so an interrupted or concurrent run leaves no partial cache. */
function runCompiler(sourceSet: SourceSet, options: string[], outputDirectory: string): void {
  console.error(`Compiling wear/core/src/${sourceSet}`);
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  const temporaryDirectory = mkdtempSync(`${outputDirectory}-`);
  const args = [...options, '-d', temporaryDirectory, getSourceDirectory(sourceSet)];
  const { status } = spawnSync(findKotlinCompiler(), args, {
    stdio: ['ignore', process.stderr, process.stderr],
  });
  if (status === 0 && !existsSync(outputDirectory)) {
    renameSync(temporaryDirectory, outputDirectory);
  }
  rmSync(temporaryDirectory, { recursive: true, force: true });
  if (status !== 0) {
    throw new Error(`kotlinc failed on wear/core/src/${sourceSet} with exit code ${status}.`);
  }
}

function compileDevClasspath(): string[] {
  return compileSourceSet('dev', compileSourceSet('main', findRuntimeJars()));
}

function createProgram(compileClasspath: () => string[], args: string[]): JavaProgram {
  const java = findExecutable('java', 'JDK 17 or later');
  return { java, args: ['-classpath', compileClasspath().join(path.delimiter), ...args] };
}

/** `name` is a file in the `cli` package of wear/core/src/dev, without its extension. */
export function compileDevProgram(name: string, args: string[] = []): JavaProgram {
  return createProgram(compileDevClasspath, [`app.lapboard.wear.core.cli.${name}Kt`, ...args]);
}

export function compileTestProgram(testClassNames: string[]): JavaProgram {
  return createProgram(() => {
    const testJars = findTestJars();
    return compileSourceSet('test', [...compileDevClasspath(), ...testJars]);
  }, ['org.junit.runner.JUnitCore', ...testClassNames]);
}

/** Starts the program with piped standard input and output. */
export function spawnProgram({ java, args }: JavaProgram) {
  return spawn(java, args, { cwd: ROOT_DIRECTORY, stdio: ['pipe', 'pipe', 'inherit'] });
}

/** Runs the program on this terminal, and resolves to its exit code. */
export async function runProgram({ java, args }: JavaProgram): Promise<number> {
  const child = spawn(java, args, { cwd: ROOT_DIRECTORY, stdio: 'inherit' });
  process.once('SIGTERM', () => child.kill());
  await once(child, 'exit');
  return child.exitCode ?? 1;
}
