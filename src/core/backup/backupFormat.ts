import { APPLICATION_ID, SCHEMA_VERSION } from '../storage/migrations';
import { BackupError } from './BackupError';

/** The limit for both writing and restoring, so that every written backup can be restored. */
export const MAX_BACKUP_BYTE_COUNT = 2_000_000_000;

/** The header's layout is specified in https://www.sqlite.org/fileformat2.html. */
export const HEADER_BYTE_COUNT = 100;
const SQLITE_SIGNATURE = 'SQLite format 3\0';
const HEADER_OFFSETS = { pageSize: 16, pageCount: 28, userVersion: 60, applicationId: 68 };

/** `byteCount` is null when it is not known. */
export function checkByteCount(byteCount: number | null): void {
  if (byteCount === 0) {
    throw new BackupError('empty', 'The file has 0 bytes');
  }
  if (byteCount !== null && byteCount > MAX_BACKUP_BYTE_COUNT) {
    throw new BackupError('tooLarge', `${byteCount} bytes exceed ${MAX_BACKUP_BYTE_COUNT}`);
  }
}

/** Checks the first bytes of a file, and returns the file size that they declare. */
export function parseDeclaredByteCount(header: Uint8Array): number {
  checkByteCount(header.length);
  const signature = String.fromCharCode(...header.subarray(0, SQLITE_SIGNATURE.length));
  if (!SQLITE_SIGNATURE.startsWith(signature)) {
    throw new BackupError('foreign', 'The file has no SQLite signature');
  }
  if (header.length < HEADER_BYTE_COUNT) {
    throw new BackupError('truncated', `The header ends after ${header.length} bytes`);
  }

  const view = new DataView(header.buffer, header.byteOffset, header.byteLength);
  const applicationId = view.getInt32(HEADER_OFFSETS.applicationId);
  if (applicationId !== APPLICATION_ID) {
    throw new BackupError('foreign', `application_id ${applicationId} is not ${APPLICATION_ID}`);
  }
  const version = view.getInt32(HEADER_OFFSETS.userVersion);
  if (version > SCHEMA_VERSION) {
    throw new BackupError('newer', `user_version ${version} is above ${SCHEMA_VERSION}`);
  }
  const byteCount =
    view.getUint16(HEADER_OFFSETS.pageSize) * view.getUint32(HEADER_OFFSETS.pageCount);
  if (version < 1 || byteCount === 0) {
    throw new BackupError('damaged', `The header has user_version ${version}, ${byteCount} bytes`);
  }
  checkByteCount(byteCount);
  return byteCount;
}
