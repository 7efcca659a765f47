import type { FileService, PickedFile } from '../../src/core/device/FileService';
import type { FakeFileSystem } from './FakeDatabases';

export function createPickedFile(fileSystem: FakeFileSystem, bytes: Uint8Array): PickedFile {
  return {
    byteCount: bytes.length,
    readPrefix: async (byteCount) => bytes.slice(0, byteCount),
    async copyTo(path) {
      fileSystem.set(path, bytes);
    },
  };
}

export function readFakeFile(fileSystem: FakeFileSystem, path: string): Uint8Array {
  const bytes = fileSystem.get(path);
  if (!bytes) {
    throw new Error(`No file at ${path}`);
  }
  return bytes;
}

export function createFakeFileService(fileSystem: FakeFileSystem) {
  const sharedFiles: { name: string; mimeType: string; text: string }[] = [];
  const savedFiles: { name: string; bytes: Uint8Array }[] = [];
  let pickedFile: PickedFile | null = null;

  const files: FileService = {
    async shareTextFile(file) {
      sharedFiles.push(file);
    },
    async saveFile({ path, name }) {
      savedFiles.push({ name, bytes: readFakeFile(fileSystem, path) });
      return name;
    },
    pickFile: async () => pickedFile,
    getTemporaryPath: (name) => `/cache/${name}`,
    getByteCount: async (path) => readFakeFile(fileSystem, path).length,
    async deleteFile(path) {
      fileSystem.delete(path);
    },
  };

  return {
    ...files,
    sharedFiles,
    savedFiles,
    /** Sets what the user picks from now on. Until the first call, the dialog is dismissed. */
    setPickedFile(bytes: Uint8Array, overrides?: Partial<PickedFile>) {
      pickedFile = { ...createPickedFile(fileSystem, bytes), ...overrides };
    },
  };
}
