import { gzipSync } from 'node:zlib';

import fc from 'fast-check';

import { launchHeadlessApp } from '../../../dev/launchHeadlessApp';
import type { BackupErrorCode } from '../../../src/core/backup/BackupError';
import { HEADER_BYTE_COUNT, MAX_BACKUP_BYTE_COUNT } from '../../../src/core/backup/backupFormat';
import type { PickedFile } from '../../../src/core/device/FileService';
import { SCHEMA_VERSION } from '../../../src/core/storage/migrations';
import {
  createBackup,
  dumpTables,
  editDatabase,
  listIds,
  listTemporaryFiles,
  restoreBytes,
  saveBackup,
  seedShortRide,
} from '../../support/backupSupport';

const PAGE_BYTE_COUNT = 4096;
const PAGE_COUNT_OFFSET = 28;

let backup: Uint8Array;

beforeAll(async () => {
  backup = await createBackup(3);
});

/** Restores into an app with one ride. A refusal must leave the app as it was. */
async function tryRestore(
  bytes: Uint8Array,
  overrides?: Partial<PickedFile>,
): Promise<BackupErrorCode | 'restored'> {
  const app = await launchHeadlessApp();
  await seedShortRide(app, 9);
  const expectedTables = await dumpTables(app);

  const state = await restoreBytes(app, bytes, overrides);

  expect(listTemporaryFiles(app)).toEqual([]);
  if (state.status === 'failed') {
    expect(await dumpTables(app)).toEqual(expectedTables);
    return state.code;
  }
  expect(await listIds(app)).toContain('day-9');
  await saveBackup(app);
  expect(app.runtime.backup.get()).toMatchObject({ invalidRideCount: 0 });
  return 'restored';
}

describe('the size', () => {
  it('refuses a file above the limit without reading it', async () => {
    const file = { byteCount: MAX_BACKUP_BYTE_COUNT + 1, readPrefix: jest.fn(), copyTo: jest.fn() };

    expect(await tryRestore(backup, file)).toBe('tooLarge');
    expect(file.readPrefix).not.toHaveBeenCalled();
    expect(file.copyTo).not.toHaveBeenCalled();
  });

  it('is taken from the header, before copying, when the provider reports none', async () => {
    const bytes = Buffer.from(backup);
    bytes.writeUInt32BE(Math.ceil(MAX_BACKUP_BYTE_COUNT / PAGE_BYTE_COUNT), PAGE_COUNT_OFFSET);
    const copyTo = jest.fn();

    expect(await tryRestore(bytes, { byteCount: null, copyTo })).toBe('tooLarge');
    expect(copyTo).not.toHaveBeenCalled();
  });

  it('may be unreported for an intact backup', async () => {
    expect(await tryRestore(backup, { byteCount: null })).toBe('restored');
  });

  it.each([0, null])('refuses an empty file whose reported size is %s', async (byteCount) => {
    expect(await tryRestore(new Uint8Array(), { byteCount })).toBe('empty');
  });

  it('may include the tail of a longer file that the backup overwrote', async () => {
    expect(await tryRestore(Buffer.concat([backup, Buffer.alloc(10_000, 7)]))).toBe('restored');
  });
});

describe('a foreign file', () => {
  it('is refused when it is text', async () => {
    expect(await tryRestore(Buffer.from('Lap,Time\n1,35.20\n'))).toBe('foreign');
  });

  it('is refused when it is a compressed backup', async () => {
    expect(await tryRestore(gzipSync(backup))).toBe('foreign');
  });

  it("is refused when it is another app's database", async () => {
    const bytes = await editDatabase(new Uint8Array(), 'CREATE TABLE rides (id)');

    expect(await tryRestore(bytes)).toBe('foreign');
  });
});

it('refuses a backup of a newer version', async () => {
  const bytes = await editDatabase(backup, `PRAGMA user_version = ${SCHEMA_VERSION + 1}`);

  expect(await tryRestore(bytes)).toBe('newer');
});

it.each(['readPrefix', 'copyTo'])('reports a file as unreadable when %s fails', async (method) => {
  const overrides = { [method]: jest.fn().mockRejectedValue(new Error('ENOENT')) };

  expect(await tryRestore(backup, overrides)).toBe('unreadable');
});

it.each([
  ['version 0', 'PRAGMA user_version = 0'],
  ['a missing table', 'DROP TABLE passings'],
  ['a missing column', 'ALTER TABLE rides DROP COLUMN note'],
  ['a trigger', 'CREATE TRIGGER added AFTER INSERT ON rides BEGIN DELETE FROM laps; END'],
  [
    'an endless view in place of a table',
    `DROP TABLE deletedRides;
     CREATE VIEW deletedRides (id, transponderId, startedAt, endedAt) AS
       WITH RECURSIVE counter (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM counter)
       SELECT n, n, n, n FROM counter`,
  ],
  ['a virtual table', 'CREATE VIRTUAL TABLE notes USING fts3 (note)'],
  ['a last ride with malformed JSON', `UPDATE rides SET layout = '{' WHERE id = 'day-3'`],
  ['a last ride with an unknown lane', `UPDATE rides SET lane = 'middle' WHERE id = 'day-3'`],
  ['a finished ride without an end', `UPDATE rides SET endedAt = NULL WHERE id = 'day-3'`],
  ['a note above the limit', `UPDATE rides SET note = hex(zeroblob(251))`],
  ['a passing with a text timestamp', `UPDATE passings SET timestampMs = 'noon'`],
  ['a sample of an unknown source', `UPDATE heartRateSamples SET source = 'guess'`],
  ['an invalid deleted range', `INSERT INTO deletedRides VALUES ('id', NULL, -1, 'never')`],
])('refuses as damaged a backup with %s', async (_description, statements) => {
  expect(await tryRestore(await editDatabase(backup, statements))).toBe('damaged');
});

describe('fuzzing', () => {
  it('reports every proper prefix of a backup as truncated', () =>
    fc.assert(
      fc.asyncProperty(fc.integer({ min: 1, max: backup.length - 1 }), async (byteCount) => {
        expect(await tryRestore(backup.slice(0, byteCount))).toBe('truncated');
      }),
      { numRuns: 30, examples: [[1], [99], [100], [PAGE_BYTE_COUNT], [backup.length - 1]] },
    ));

  it('reports random bytes as foreign', () =>
    fc.assert(
      fc.asyncProperty(fc.uint8Array({ minLength: 4, maxLength: 200 }), async (bytes) => {
        expect(await tryRestore(bytes)).toBe('foreign');
      }),
      { numRuns: 20 },
    ));

  it('reports a backup with any one page zeroed as damaged', async () => {
    for (let offset = 0; offset < backup.length; offset += PAGE_BYTE_COUNT) {
      const start = Math.max(offset, HEADER_BYTE_COUNT);
      const bytes = backup.slice().fill(0, start, offset + PAGE_BYTE_COUNT);

      expect(await tryRestore(bytes)).toBe('damaged');
    }
  });

  it('restores valid rides or names a fault of the file, whichever bytes are changed', () => {
    const usedOffsets = [...backup.keys()].filter((offset) => backup[offset] !== 0);
    const change = fc.record({
      index: fc.noBias(fc.nat(usedOffsets.length - 1)),
      value: fc.nat(255),
    });
    return fc.assert(
      fc.asyncProperty(fc.array(change, { minLength: 1, maxLength: 3 }), async (changes) => {
        const bytes = backup.slice();
        changes.forEach(({ index, value }) => bytes.set([value], usedOffsets[index]));

        const outcome = await tryRestore(bytes);

        expect(outcome).toMatch(/^(restored|damaged|foreign|newer|tooLarge|truncated)$/);
      }),
      { numRuns: 150 },
    );
  });
});
