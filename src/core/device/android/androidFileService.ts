import {
  CachesDirectoryPath,
  copyFile,
  exists,
  mkdir,
  read,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, pick, saveDocuments } from '@react-native-documents/picker';
import { toByteArray } from 'base64-js';
import Share from 'react-native-share';

import type { FileService } from '../FileService';

function getTemporaryPath(name: string): string {
  return `${CachesDirectoryPath}/${name}`;
}

function createFileUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

/** `path` may be a directory, which is deleted with its contents. */
async function deleteFile(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

/** The picker reports a dismissed dialog as an error. */
function convertDismissalToNull(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
}

export function createAndroidFileService(): FileService {
  return {
    getTemporaryPath,
    deleteFile,
    getByteCount: async (path) => (await stat(path)).size,

    async shareTextFile({ name, mimeType, text }) {
      // The receiving app reads the file after the share sheet closes, so the next share deletes it.
      const directory = getTemporaryPath('shared');
      await deleteFile(directory);
      await mkdir(directory);
      const path = `${directory}/${name}`;
      await writeFile(path, text, 'utf8');
      await Share.open({ url: createFileUri(path), type: mimeType, failOnCancel: false });
    },

    async saveFile({ path, name, mimeType }) {
      const options = { sourceUris: [createFileUri(path)], fileName: name, mimeType };
      const [saved] = (await saveDocuments(options).catch(convertDismissalToNull)) ?? [];
      if (saved?.error) {
        throw new Error(`Writing ${saved.uri} failed: ${saved.error}`);
      }
      return saved ? (saved.name ?? name) : null;
    },

    async pickFile() {
      const [picked] = (await pick({ mode: 'open' }).catch(convertDismissalToNull)) ?? [];
      if (!picked) {
        return null;
      }
      return {
        byteCount: picked.size,
        readPrefix: async (byteCount) =>
          toByteArray(await read(picked.uri, byteCount, 0, 'base64')),
        copyTo: (path) => copyFile(picked.uri, path),
      };
    },
  };
}
