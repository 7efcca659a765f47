/** Runs the tests of the phone's watch inbox, which is plain JVM code, without the Android SDK. */
import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { findKotlinCompiler, findRuntimeJars, findTestJars } from '../wear/toolchain';
import { createOutputDirectory } from './checkSupport';

const SOURCE_FILES = [
  'android/app/src/main/java/app/lapboard/watch/WatchInbox.kt',
  'android/app/src/test/java/app/lapboard/watch/WatchInboxTest.kt',
];

const outputDirectory = createOutputDirectory('watch-inbox');
const classpath = [outputDirectory, ...findRuntimeJars(), ...findTestJars()].join(path.delimiter);

execFileSync(
  findKotlinCompiler(),
  ['-Werror', '-Xjdk-release=8', '-classpath', classpath, '-d', outputDirectory, ...SOURCE_FILES],
  { stdio: 'inherit' },
);
execFileSync(
  'java',
  ['-classpath', classpath, 'org.junit.runner.JUnitCore', 'app.lapboard.watch.WatchInboxTest'],
  {
    stdio: 'inherit',
  },
);
