import { existsSync, readdirSync, realpathSync } from 'node:fs';
import path from 'node:path';

/** Where Debian and Ubuntu install Java libraries. */
const DEFAULT_JAR_DIRECTORY = '/usr/share/java';

/** The compiler's libraries, relative to `kotlinc`: in the official archive, Homebrew and conda. */
const KOTLIN_LIBRARY_DIRECTORIES = ['../lib', '../libexec/lib', '../libexec/kotlin/lib'];

export function findExecutable(name: string, description: string): string {
  const executable = (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((directory) => path.join(directory, name))
    .find((candidate) => existsSync(candidate));
  if (!executable) {
    throw new Error(`${name} is not on PATH. Install ${description}.`);
  }
  return executable;
}

export function findKotlinCompiler(): string {
  return findExecutable('kotlinc', 'the Kotlin compiler, 2.1 or later');
}

function findKotlinJar(fileName: string): string {
  const binDirectory = path.dirname(realpathSync(findKotlinCompiler()));
  const jar = KOTLIN_LIBRARY_DIRECTORIES.map((directory) =>
    path.resolve(binDirectory, directory, fileName),
  ).find((candidate) => existsSync(candidate));
  if (!jar) {
    throw new Error(`${fileName} is not in the Kotlin distribution at ${binDirectory}.`);
  }
  return jar;
}

function findLibraryJar(pattern: RegExp, description: string): string {
  const directory = process.env.WEAR_JAR_DIRECTORY ?? DEFAULT_JAR_DIRECTORY;
  const fileName =
    existsSync(directory) && readdirSync(directory).find((name) => pattern.test(name));
  if (!fileName) {
    throw new Error(
      `${description} is not in ${directory}. ` +
        'Install it there, or set WEAR_JAR_DIRECTORY to a directory that holds its JAR.',
    );
  }
  return path.resolve(directory, fileName);
}

export function findRuntimeJars(): string[] {
  return [
    findKotlinJar('kotlin-stdlib.jar'),
    findKotlinJar('kotlinx-coroutines-core-jvm.jar'),
    findLibraryJar(/^gson(-[\d.]+)?\.jar$/, 'Gson 2.10 (Debian: libgoogle-gson-java)'),
  ];
}

export function findTestJars(): string[] {
  return [
    findLibraryJar(/^junit(4|-4[\d.]*)\.jar$/, 'JUnit 4.13 (Debian: junit4)'),
    findLibraryJar(/^hamcrest(-core)?(-[\d.]+)?\.jar$/, 'Hamcrest (Debian: libhamcrest-java)'),
  ];
}
