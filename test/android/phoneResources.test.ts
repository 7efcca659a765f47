import appJson from '../../app.json';
import { MAX_RIDE_BYTES } from '../../src/core/watch/protocol';
import { darkTheme, lightTheme } from '../../src/theme/theme';
import { captureAll, captureFirst, listProjectFiles, readProjectFile } from './projectFiles';

const KOTLIN_DIRECTORY = 'android/app/src/main/java/app/lapboard';

it('starts the component that index.js registers', () => {
  const activity = readProjectFile(`${KOTLIN_DIRECTORY}/MainActivity.kt`);

  expect(captureFirst(activity, /getMainComponentName\(\): String = "(.+)"/)).toBe(appJson.name);
});

it('starts the headless task that the adapter registers', () => {
  const pattern = /HEADLESS_TASK_KEY = ['"](\w+)/;
  const service = readProjectFile(`${KOTLIN_DIRECTORY}/session/SessionService.kt`);
  const adapter = readProjectFile('src/core/device/android/androidForegroundService.ts');

  expect(captureFirst(service, pattern)).toBe(captureFirst(adapter, pattern));
});

it("cuts an inbox payload at the protocol's size limit", () => {
  const inbox = readProjectFile(`${KOTLIN_DIRECTORY}/watch/WatchInbox.kt`);
  const limit = captureFirst(inbox, /MAX_RIDE_BYTES = ([\d_]+)/).replaceAll('_', '');

  expect(Number(limit)).toBe(MAX_RIDE_BYTES);
});

it.each([
  ['values', lightTheme],
  ['values-night', darkTheme],
])("gives the splash screen in %s the theme's colours", (directory, { colors }) => {
  const resources = readProjectFile(`android/app/src/main/res/${directory}/colors.xml`);
  const readColor = (name: string) => captureFirst(resources, new RegExp(`name="${name}">(.+)<`));

  expect(['background', 'on_surface', 'primary', 'best_lap', 'fastest'].map(readColor)).toEqual([
    colors.background,
    colors.onSurface,
    colors.primary,
    colors.bestLap,
    colors.fastest,
  ]);
});

it('has a font file for each font family of the theme', () => {
  const fontFiles = listProjectFiles('assets/fonts', '.ttf').join();
  const families = Object.values(lightTheme.fonts).map((font) => font.fontFamily);

  expect(captureAll(fontFiles, /([\w-]+)\.ttf/g)).toEqual(expect.arrayContaining(families));
});
