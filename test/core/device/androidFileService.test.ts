import * as fileSystem from '@dr.pogodin/react-native-fs';
import { pick, saveDocuments } from '@react-native-documents/picker';
import Share from 'react-native-share';

import { createAndroidFileService } from '../../../src/core/device/android/androidFileService';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  copyFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  read: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const DOCUMENT_URI = 'content://provider/document/7';
const DISMISSAL = Object.assign(new Error('user canceled'), { code: 'OPERATION_CANCELED' });
const BACKUP = { path: '/cache/backup.sqlite', name: 'rides.sqlite', mimeType: 'type/subtype' };
const CSV = { name: 'ride #1.csv', mimeType: 'text/csv', text: 'Lap,Tijd ⛸' };

const files = createAndroidFileService();

beforeEach(() => jest.resetAllMocks());

describe('shareTextFile', () => {
  it('writes the text to the cache directory as UTF-8', async () => {
    await files.shareTextFile(CSV);

    expect(fileSystem.mkdir).toHaveBeenCalledWith('/cache/shared');
    expect(fileSystem.writeFile).toHaveBeenCalledWith(
      '/cache/shared/ride #1.csv',
      CSV.text,
      'utf8',
    );
  });

  it('shares a percent-encoded URI, and accepts a dismissal', async () => {
    await files.shareTextFile(CSV);

    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///cache/shared/ride%20%231.csv',
      type: 'text/csv',
      failOnCancel: false,
    });
  });

  it('deletes the previously shared file', async () => {
    jest.mocked(fileSystem.exists).mockResolvedValue(true);

    await files.shareTextFile(CSV);

    expect(fileSystem.unlink).toHaveBeenCalledWith('/cache/shared');
  });
});

describe('saveFile', () => {
  it('returns the name that the user gave the file', async () => {
    jest.mocked(saveDocuments).mockResolvedValue([{ uri: DOCUMENT_URI, name: 'new', error: null }]);

    expect(await files.saveFile(BACKUP)).toBe('new');
    expect(saveDocuments).toHaveBeenCalledWith({
      sourceUris: ['file:///cache/backup.sqlite'],
      fileName: 'rides.sqlite',
      mimeType: 'type/subtype',
    });
  });

  it('returns the suggested name when the provider reports none', async () => {
    jest.mocked(saveDocuments).mockResolvedValue([{ uri: DOCUMENT_URI, name: null, error: null }]);

    expect(await files.saveFile(BACKUP)).toBe('rides.sqlite');
  });

  it('returns null when the dialog is dismissed', async () => {
    jest.mocked(saveDocuments).mockRejectedValue(DISMISSAL);

    expect(await files.saveFile(BACKUP)).toBeNull();
  });

  it('rejects when the result carries an error', async () => {
    const error = 'No output stream found for destination file';
    jest.mocked(saveDocuments).mockResolvedValue([{ uri: DOCUMENT_URI, name: 'new', error }]);

    await expect(files.saveFile(BACKUP)).rejects.toThrow(error);
  });
});

describe('pickFile', () => {
  beforeEach(() => (pick as jest.Mock).mockResolvedValue([{ uri: DOCUMENT_URI, size: 4096 }]));

  it('returns the size without reading the file', async () => {
    expect(await files.pickFile()).toMatchObject({ byteCount: 4096 });
    expect(fileSystem.read).not.toHaveBeenCalled();
    expect(fileSystem.copyFile).not.toHaveBeenCalled();
  });

  it('decodes the prefix from base64', async () => {
    jest.mocked(fileSystem.read).mockResolvedValue('AP+A');

    const prefix = await (await files.pickFile())?.readPrefix(3);

    expect(fileSystem.read).toHaveBeenCalledWith(DOCUMENT_URI, 3, 0, 'base64');
    expect(prefix).toEqual(Uint8Array.of(0, 255, 128));
  });

  it('copies from the content URI', async () => {
    await (await files.pickFile())?.copyTo('/cache/copy');

    expect(fileSystem.copyFile).toHaveBeenCalledWith(DOCUMENT_URI, '/cache/copy');
  });

  it('returns null when the dialog is dismissed', async () => {
    jest.mocked(pick).mockRejectedValue(DISMISSAL);

    expect(await files.pickFile()).toBeNull();
  });

  it('rejects on any other error', async () => {
    const error = Object.assign(new Error('no activity'), { code: 'NULL_PRESENTER' });
    jest.mocked(pick).mockRejectedValue(error);

    await expect(files.pickFile()).rejects.toBe(error);
  });
});

it('does not unlink a file that does not exist', async () => {
  jest.mocked(fileSystem.exists).mockResolvedValue(false);

  await files.deleteFile('/cache/missing');

  expect(fileSystem.unlink).not.toHaveBeenCalled();
});

it('returns the size of a temporary file', async () => {
  (fileSystem.stat as jest.Mock).mockResolvedValue({ size: 8192 });

  expect(await files.getByteCount(files.getTemporaryPath('name'))).toBe(8192);
  expect(fileSystem.stat).toHaveBeenCalledWith('/cache/name');
});
