/** Builds the release bundle as Gradle does, and fails when it holds a module from dev/ or test/. */
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { createOutputDirectory, reportErrors, runNodeScript } from './checkSupport';

const EXCLUDED_DIRECTORIES = ['dev', 'test'];
const HERMESC_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  win32: 'win64-bin',
};

const outputDirectory = createOutputDirectory('bundle');
const bundlePath = path.join(outputDirectory, 'index.android.bundle');
const sourceMapPath = `${bundlePath}.map`;
const bytecodePath = `${bundlePath}.hbc`;

function buildBundle(): void {
  runNodeScript('react-native/cli.js', [
    'bundle',
    '--platform=android',
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
}

function compileBytecode(): void {
  const platformDirectory = HERMESC_DIRECTORIES[process.platform] ?? 'linux64-bin';
  const hermesc = path.resolve(
    'node_modules/hermes-compiler/hermesc',
    platformDirectory,
    'hermesc',
  );
  execFileSync(hermesc, ['-w', '-O', '-emit-binary', '-out', bytecodePath, bundlePath], {
    stdio: 'inherit',
  });
}

/** The paths are relative to the repository's root. */
function listBundledModules(): string[] {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  return sources.map((source) => path.relative('.', source));
}

function isExcluded(modulePath: string): boolean {
  return EXCLUDED_DIRECTORIES.some((directory) => modulePath.startsWith(directory + path.sep));
}

buildBundle();
compileBytecode();

const modulePaths = listBundledModules();
const errors = modulePaths
  .filter(isExcluded)
  .map((modulePath) => `The release bundle contains ${modulePath}`);
if (!modulePaths.includes('index.js')) {
  errors.push('The source map does not list index.js, so its paths cannot be checked');
}
const bytecodeMb = (statSync(bytecodePath).size / 1e6).toFixed(1);
reportErrors(
  errors,
  `The release bundle has ${modulePaths.length} modules and ${bytecodeMb} MB of bytecode.`,
);
