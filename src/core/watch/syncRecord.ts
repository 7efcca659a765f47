import { z } from 'zod';

import type { KeyValueStore } from '../device/KeyValueStore';
import { createState, type State, type Store } from '../util/state';
import { rejectionReasonSchema } from './protocol';
import { sharedSettingsSchema } from './sharedSettings';

export const SYNC_RECORD_KEY = 'watchSync';
const SYNC_RECORD_VERSION = 1;

const syncRecordSchema = z.object({
  /** The epoch ms at which the phone last accepted a message from the watch. */
  lastSyncAt: z.number().nullable(),
  /** The latest edits that the watch has reported, whether or not they have taken effect. */
  watchSettings: sharedSettingsSchema.nullable(),
  /** Why a payload of the latest sync was refused. */
  rejectionReason: rejectionReasonSchema.nullable(),
});
export type SyncRecord = z.infer<typeof syncRecordSchema>;

const storedRecordSchema = z.object({
  version: z.literal(SYNC_RECORD_VERSION),
  record: syncRecordSchema,
});

export interface SyncRecordStore extends State<SyncRecord> {
  /** Never rejects. An unreadable record is ignored, because the next sync rebuilds all of it. */
  load(): Promise<void>;
  /** Applies `changes` once they are saved, and rejects when they are not. */
  save(changes: Partial<SyncRecord>): Promise<void>;
}

export function createSyncRecordStore(store: Store, keyValueStore: KeyValueStore): SyncRecordStore {
  const { set: setRecord, ...state } = createState<SyncRecord>(store, {
    lastSyncAt: null,
    watchSettings: null,
    rejectionReason: null,
  });

  async function readRecord(): Promise<SyncRecord> {
    const json = await keyValueStore.getItem(SYNC_RECORD_KEY);
    return json === null ? state.get() : storedRecordSchema.parse(JSON.parse(json)).record;
  }

  return {
    ...state,

    async load() {
      setRecord(await readRecord().catch(state.get));
    },

    async save(changes) {
      const record = { ...state.get(), ...changes };
      const json = JSON.stringify({ version: SYNC_RECORD_VERSION, record });
      await keyValueStore.setItem(SYNC_RECORD_KEY, json);
      setRecord(record);
    },
  };
}
