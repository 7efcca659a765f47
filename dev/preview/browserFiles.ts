import type { DatabaseProvider, SqlValue } from '../../src/core/device/Database';
import type { FileService } from '../../src/core/device/FileService';
import type { FakeFileSystem } from '../../test/fakes/FakeDatabases';
import { readFakeFile } from '../../test/fakes/FakeFileService';

const OBJECT_URL_LIFETIME_MS = 60_000;
const YIELD_INTERVAL_MS = 100;

function downloadFile(name: string, mimeType: string, content: BlobPart): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}

function openFileChooser(): Promise<File | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

async function readBlob(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

/** Sharing and saving download the file, and picking opens the browser's file chooser. */
export function createBrowserFileService(
  fakeFiles: FileService,
  fileSystem: FakeFileSystem,
): FileService {
  return {
    ...fakeFiles,
    async shareTextFile(file) {
      await fakeFiles.shareTextFile(file);
      downloadFile(file.name, file.mimeType, file.text);
    },
    async saveFile({ path, name, mimeType }) {
      downloadFile(name, mimeType, readFakeFile(fileSystem, path) as Uint8Array<ArrayBuffer>);
      return name;
    },
    async pickFile() {
      const file = await openFileChooser();
      return (
        file && {
          byteCount: file.size,
          readPrefix: (byteCount) => readBlob(file.slice(0, byteCount)),
          async copyTo(path) {
            fileSystem.set(path, await readBlob(file));
          },
        }
      );
    },
  };
}

/**
 * On the phone SQLite has its own thread, but sql.js runs on the page's. Statements on a backup
 * file therefore yield periodically, so that the page paints the progress and accepts input.
 */
export function createYieldingDatabases(databases: DatabaseProvider): DatabaseProvider {
  return {
    ...databases,
    async openFile(path) {
      const database = await databases.openFile(path);
      let lastYieldMs = -Infinity;
      return {
        ...database,
        async execute<Row>(statement: string, parameters?: SqlValue[]) {
          if (performance.now() - lastYieldMs > YIELD_INTERVAL_MS) {
            await new Promise((resolve) => setTimeout(resolve));
            lastYieldMs = performance.now();
          }
          return database.execute<Row>(statement, parameters);
        },
      };
    },
  };
}
