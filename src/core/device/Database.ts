export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Runs one statement and returns its rows, keyed by column name. */
  execute<Row = Record<string, SqlValue>>(
    statement: string,
    parameters?: SqlValue[],
  ): Promise<Row[]>;
}

export interface Database extends SqlExecutor {
  close(): void;
}

export interface DatabaseProvider {
  /** Opens the app's ride database, and creates an empty file when there is none. */
  openRideDatabase(): Promise<Database>;
  /** Opens the SQLite file at the absolute `path`, and creates an empty file when there is none. */
  openFile(path: string): Promise<Database>;
}
