import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

export const PHONE = {
  name: 'phone',
  directory: 'android/app',
  buildFile: 'android/app/build.gradle',
};
export const WATCH = {
  name: 'watch',
  directory: 'wear/app',
  buildFile: 'wear/app/build.gradle.kts',
};

export function readProjectFile(filePath: string): string {
  return readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8');
}

/** The returned paths are relative to the repository's root, as `directory` is. */
export function listProjectFiles(directory: string, extension: string): string[] {
  return readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith(extension))
    .map((file) => path.join(directory, file));
}

export function readManifest(app: { directory: string }): string {
  return readProjectFile(`${app.directory}/src/main/AndroidManifest.xml`);
}

/** Returns the first capture group of each match of the global `pattern`. */
export function captureAll(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match[1]!);
}

/** Returns the first capture group, and throws without a match, so that two missing values never compare equal. */
export function captureFirst(text: string, pattern: RegExp): string {
  const value = pattern.exec(text)?.[1];
  if (value === undefined) {
    throw new Error(`No match for ${pattern}`);
  }
  return value;
}
