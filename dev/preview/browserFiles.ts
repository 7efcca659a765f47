import type { FileService } from '../../src/core/device/FileService';
import type { FakeFileSystem } from '../../test/fakes/FakeDatabases';

export function createBrowserFileService(
  fakeFiles: FileService,
  _fileSystem: FakeFileSystem,
): FileService {
  return fakeFiles;
}
