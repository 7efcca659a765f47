/** Installs a debug build that loads entry.tsx, and serves the simulated rink to it until Ctrl+C. */
import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { startRinkServer } from '../rink/rinkServer';
import { runCommand } from '../wear/runCommand';
import { RINK_PORT } from './rinkPort';

function installApp(cliArgs: string[]): void {
  const gradleArgument = '--extra-params=-Plapboard.metroEntryModule=dev/android/entry';
  const args = [require.resolve('react-native/cli.js'), 'run-android', gradleArgument, ...cliArgs];
  execFileSync(process.execPath, args, { stdio: 'inherit' });
}

function forwardRinkPort(): void {
  const sdkDirectory = process.env.ANDROID_HOME;
  const adb = sdkDirectory ? path.join(sdkDirectory, 'platform-tools', 'adb') : 'adb';
  execFileSync(adb, ['reverse', `tcp:${RINK_PORT}`, `tcp:${RINK_PORT}`], { stdio: 'inherit' });
}

runCommand(async () => {
  installApp(process.argv.slice(2));
  forwardRinkPort();
  const { feedUrl } = await startRinkServer({ port: RINK_PORT });
  console.log(`The simulated rink is at ${feedUrl}. Press Ctrl+C to stop it.`);
  return 0;
});
