export type BackupErrorCode =
  | 'cancelled'
  | 'damaged'
  | 'empty'
  | 'foreign'
  | 'newer'
  | 'restoreFailed'
  | 'saveFailed'
  | 'sessionRunning'
  | 'tooLarge'
  | 'tooManyRides'
  | 'truncated'
  | 'unreadable'
  | 'writeFailed';

export class BackupError extends Error {
  readonly code: BackupErrorCode;

  constructor(code: BackupErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

/** Returns a rejection handler that gives `code` to any error that is not yet a `BackupError`. */
export function rethrowAs(code: BackupErrorCode): (error: unknown) => never {
  return (error) => {
    throw error instanceof BackupError ? error : new BackupError(code, String(error));
  };
}
