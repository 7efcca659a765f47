import type { SqlExecutor, SqlValue } from '../device/Database';

/** Keeps a statement of up to 65 columns within SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 500;

export async function runInTransaction<Result>(
  sql: SqlExecutor,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    // BEGIN fails in a transaction that a failed ROLLBACK left open. The handler below ends that one.
    await sql.execute('BEGIN IMMEDIATE');
    const result = await operation();
    await sql.execute('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on some errors, such as a full disk; ROLLBACK then fails.
    await sql.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** `insertClause` is the statement up to VALUES, for example `INSERT INTO laps (a, b)`. */
export async function insertRows(
  sql: SqlExecutor,
  insertClause: string,
  rows: SqlValue[][],
): Promise<void> {
  for (let offset = 0; offset < rows.length; offset += ROWS_PER_STATEMENT) {
    const batch = rows.slice(offset, offset + ROWS_PER_STATEMENT);
    const placeholders = batch.map((row) => `(${row.map(() => '?').join()})`).join();
    await sql.execute(`${insertClause} VALUES ${placeholders}`, batch.flat());
  }
}
