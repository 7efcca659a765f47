/** The Data Layer silently drops everything between two apps that differ in applicationId or signing key. */
import path from 'node:path';

import packageJson from '../../package.json';
import {
  captureAll,
  captureFirst,
  listProjectFiles,
  PHONE,
  readProjectFile,
  WATCH,
} from './projectFiles';

const phoneBuild = readProjectFile(PHONE.buildFile);
const watchBuild = readProjectFile(WATCH.buildFile);

function readKotlinSources(directory: string): string {
  return listProjectFiles(directory, '.kt').map(readProjectFile).join('\n');
}

it.each([PHONE, WATCH])(
  'gives every $name build the applicationId app.lapboard',
  ({ buildFile }) => {
    expect(captureAll(readProjectFile(buildFile), /applicationId\w* = "(.*)"/g)).toEqual([
      'app.lapboard',
    ]);
  },
);

it('signs both debug builds with one keystore', () => {
  const phoneKeystore = path.posix.join(
    PHONE.directory,
    captureFirst(phoneBuild, /storeFile = file\("(.+)"\)/),
  );

  expect(captureFirst(watchBuild, /storeFile = repositoryDirectory\.resolve\("(.+)"\)/)).toBe(
    phoneKeystore,
  );
});

it('signs both debug builds with one key', () => {
  const pattern = /keyAlias = "(.+)"/;

  expect(captureFirst(watchBuild, pattern)).toBe(captureFirst(phoneBuild, pattern));
});

it.each([PHONE, WATCH])(
  'signs the $name release from the shared environment variables',
  ({ buildFile }) => {
    expect(captureAll(readProjectFile(buildFile), /System\.getenv\("(\w+)"\)/g)).toEqual([
      'LAPBOARD_KEYSTORE_FILE',
      'LAPBOARD_KEYSTORE_PASSWORD',
      'LAPBOARD_KEY_ALIAS',
      'LAPBOARD_KEY_PASSWORD',
    ]);
  },
);

it.each([PHONE, WATCH])('never signs the $name release with the debug key', ({ buildFile }) => {
  expect(captureAll(readProjectFile(buildFile), /signingConfig = (.+)/g)).toEqual([
    'signingConfigs.findByName("release")',
  ]);
});

it('gives the two apps different version codes, as Google Play requires', () => {
  const pattern = /versionCode = (\d+)/;

  expect(captureFirst(watchBuild, pattern)).not.toBe(captureFirst(phoneBuild, pattern));
});

it('gives the watch the version of package.json', () => {
  expect(captureFirst(watchBuild, /versionName = "(.+)"/)).toBe(packageJson.version);
});

it.each([
  { app: PHONE, peerDirectory: 'wear/core/src/main' },
  { app: WATCH, peerDirectory: 'android/app/src/main' },
])('declares the $app.name capability that the other app looks for', ({ app, peerDirectory }) => {
  const resources = readProjectFile(`${app.directory}/src/main/res/values/wear.xml`);

  expect(captureFirst(resources, /<item>(.+)<\/item>/)).toBe(
    captureFirst(readKotlinSources(peerDirectory), /_CAPABILITY = "(.+)"/),
  );
});

it('uses the same Data Layer paths on both sides', () => {
  const listPaths = (directory: string) =>
    captureAll(readKotlinSources(directory), /_PATH = "(\/lapboard.+)"/g).sort();
  const expectedPaths = ['/lapboard/live', '/lapboard/message', '/lapboard/ride'];

  expect(listPaths('android/app/src/main')).toEqual(expectedPaths);
  expect(listPaths('wear/core/src/main')).toEqual(expectedPaths);
});
