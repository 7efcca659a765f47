import type { FileService } from '../../src/core/device/FileService';
import type { FakeFileSystem } from './FakeDatabases';

export function createFakeFileService(fileSystem: FakeFileSystem) {
  const sharedFiles: { name: string; mimeType: string; text: string }[] = [];
  const files: FileService = {
    async shareTextFile(file) {
      sharedFiles.push(file);
    },
    getTemporaryPath: (name) => `/cache/${name}`,
    async deleteFile(path) {
      fileSystem.delete(path);
    },
  };
  return { ...files, sharedFiles };
}
