import {
  captureAll,
  captureFirst,
  listProjectFiles,
  PHONE,
  readManifest,
  readProjectFile,
  WATCH,
} from './projectFiles';

const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

describe.each([PHONE, WATCH])('$name', (app) => {
  it('disallows backup', () => {
    expect(captureAll(readManifest(app), /android:allowBackup="(.+?)"/g)).toEqual(['false']);
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes all storage from %s', (section) => {
    const fileName = captureFirst(readManifest(app), /android:dataExtractionRules="@xml\/(\w+)"/);
    const rules = readProjectFile(`${app.directory}/src/main/res/xml/${fileName}.xml`);
    const sectionRules = captureFirst(rules, new RegExp(`<${section}>(.+)</${section}>`, 's'));

    expect(captureAll(sectionRules, /<exclude domain="(\w+)" path="\." \/>/g)).toEqual(
      STORAGE_DOMAINS,
    );
  });

  it('has no network security configuration, which would override usesCleartextTraffic', () => {
    expect(readManifest(app)).not.toContain('networkSecurityConfig');
  });

  it('has no manifest that overrides these settings in a release build', () => {
    const manifests = listProjectFiles(`${app.directory}/src`, 'AndroidManifest.xml');

    expect(manifests.filter((file) => !/\b(main|debug)\b/.test(file))).toEqual([]);
  });

  it('does not use DataClient, whose items Google backs up', () => {
    const sources = listProjectFiles(`${app.directory}/src`, '.kt');

    expect(sources.filter((file) => readProjectFile(file).includes('getDataClient'))).toEqual([]);
  });
});

it('disallows cleartext traffic on the watch', () => {
  expect(readManifest(WATCH)).toContain('android:usesCleartextTraffic="false"');
});

it("leaves cleartext traffic on the phone to React Native's placeholder, which is false in a release", () => {
  expect(readManifest(PHONE)).toContain('android:usesCleartextTraffic="${usesCleartextTraffic}"');
  expect(readProjectFile(PHONE.buildFile)).not.toContain('manifestPlaceholders');
});
