import { format } from 'date-fns';

import type { SessionContext } from '../runtime';
import { isSessionRunning } from '../session/recorder';
import { waitForForeground } from '../util/foreground';
import { createState, type State } from '../util/state';
import { BackupError, type BackupErrorCode, rethrowAs } from './BackupError';
import { MAX_BACKUP_BYTE_COUNT } from './backupFormat';
import { checkAndMigrateBackup, copyBackupFile } from './checkBackup';
import { restoreBackup, type RestoreResult } from './restoreBackup';
import { createTemporaryDatabase } from './temporaryDatabase';
import { writeBackup, type WriteResult } from './writeBackup';

/** With a more specific type, some providers append another extension to the file's name. */
const MIME_TYPE = 'application/octet-stream';

export type BackupOperation = 'backup' | 'restore';

/** A backup is `writing`, then `saving`. A restore is `picking`, `checking`, then `restoring`. */
type BackupStep = 'writing' | 'saving' | 'picking' | 'checking' | 'restoring' | 'cancelling';

export interface RunningState {
  status: 'running';
  operation: BackupOperation;
  step: BackupStep;
  /** `totalCount` is above 0. */
  progress?: { completedCount: number; totalCount: number };
}

type FinishedState =
  | ({ status: 'saved'; fileName: string; byteCount: number } & WriteResult)
  | ({ status: 'restored' } & RestoreResult)
  | { status: 'failed'; operation: BackupOperation; code: Exclude<BackupErrorCode, 'cancelled'> };

export type BackupState = { status: 'idle' } | RunningState | FinishedState;

/** Runs one operation at a time. It outlives the activity, which a system dialog may displace. */
export interface BackupController extends State<BackupState> {
  /** Deletes the files that an operation left behind when the process died. */
  launch(): void;
  /** Never rejects: the state holds the outcome. Has no effect while an operation runs. */
  start(operation: BackupOperation): Promise<void>;
  /** Aborts the running operation after its current ride, and undoes it. */
  cancel(): void;
  /** Returns from a finished state to `idle`. */
  dismissResult(): void;
}

const IDLE: BackupState = { status: 'idle' };

/** The system's dialogs, and the copy that follows the save dialog, cannot be interrupted. */
export function isCancellable({ step }: RunningState): boolean {
  return step === 'writing' || step === 'checking' || step === 'restoring';
}

export function createBackupController(context: SessionContext): BackupController {
  const { store, services, settings, rides, recorder } = context;
  const { appState, clock, files } = services;
  const state = createState<BackupState>(store, IDLE);
  const temporaryDatabase = createTemporaryDatabase(services);

  /** Throws when the operation must not continue. */
  function enterStep(step: BackupStep, progress?: RunningState['progress']): void {
    const current = state.get();
    if (current.status !== 'running' || current.step === 'cancelling') {
      throw new BackupError('cancelled', `Cancelled before step "${step}"`);
    }
    // A restore is one long transaction, behind which the session's passings would wait.
    if (current.operation === 'restore' && isSessionRunning(recorder.phase.get())) {
      throw new BackupError('sessionRunning', `The session phase is "${recorder.phase.get()}"`);
    }
    state.set({ ...current, step, progress });
  }

  async function runBackup(): Promise<BackupState> {
    const startedAt = clock.getWallTimeMs();
    await temporaryDatabase.deleteFiles();
    const result = await temporaryDatabase.withConnection((backup) =>
      writeBackup(rides, backup, MAX_BACKUP_BYTE_COUNT, (completedCount, totalCount) =>
        enterStep('writing', { completedCount, totalCount }),
      ),
    );
    const byteCount = await files.getByteCount(temporaryDatabase.path);
    // Android does not open a dialog for an app that is in the background.
    await waitForForeground(appState);
    enterStep('saving');
    const name = `Lapboard-backup-${format(startedAt, 'yyyy-MM-dd')}.sqlite`;
    const fileName = await files
      .saveFile({ path: temporaryDatabase.path, name, mimeType: MIME_TYPE })
      .catch(rethrowAs('saveFailed'));
    if (fileName === null) {
      return IDLE;
    }
    settings.update({ lastBackupAt: startedAt });
    return { status: 'saved', fileName, byteCount, ...result };
  }

  async function runRestore(): Promise<BackupState> {
    const file = await files.pickFile().catch(rethrowAs('unreadable'));
    if (!file) {
      return IDLE;
    }
    enterStep('checking');
    await temporaryDatabase.deleteFiles();
    await copyBackupFile(files, file, temporaryDatabase.path).catch(rethrowAs('unreadable'));
    const result = await temporaryDatabase.withConnection(async (backup) => {
      await checkAndMigrateBackup(backup).catch(rethrowAs('damaged'));
      enterStep('restoring');
      return restoreBackup(rides, backup, (completedCount, totalCount) =>
        enterStep('restoring', { completedCount, totalCount }),
      );
    });
    return { status: 'restored', ...result };
  }

  const operations = {
    backup: { run: runBackup, firstStep: 'writing', defaultErrorCode: 'writeFailed' },
    restore: { run: runRestore, firstStep: 'picking', defaultErrorCode: 'restoreFailed' },
  } as const;

  /** A failure does not change the outcome: the next launch or operation deletes the files. */
  function cleanUpFiles(): Promise<void> {
    return temporaryDatabase.deleteFiles().catch(() => undefined);
  }

  return {
    atom: state.atom,
    get: state.get,
    subscribe: state.subscribe,
    launch: cleanUpFiles,

    async start(operation) {
      if (state.get().status === 'running') {
        return;
      }
      const { run, firstStep, defaultErrorCode } = operations[operation];
      state.set({ status: 'running', operation, step: firstStep });
      const outcome = await run().catch((error): BackupState => {
        const code = error instanceof BackupError ? error.code : defaultErrorCode;
        return code === 'cancelled' ? IDLE : { status: 'failed', operation, code };
      });
      await cleanUpFiles();
      state.set(outcome);
    },

    cancel() {
      const current = state.get();
      if (current.status === 'running' && isCancellable(current)) {
        state.set({ status: 'running', operation: current.operation, step: 'cancelling' });
      }
    },

    dismissResult() {
      if (state.get().status !== 'running') {
        state.set(IDLE);
      }
    },
  };
}
