import { statSync } from 'node:fs';
import { type ContentDatabase, openDatabase } from '../../db/database';
import { OperatorError } from '../../errors';

export interface CommandContext {
  databasePath: string;
  /** Prints a result on standard output. */
  print(text: string): void;
  /** Prints progress, a warning or an error on standard error. */
  printNotice(text: string): void;
}

export function hasDatabase(databasePath: string): boolean {
  return Boolean(statSync(databasePath, { throwIfNoEntry: false })?.size);
}

/** Opens the database, creating it if there is none, for the duration of `run`. */
export function withDatabase<Result>(
  databasePath: string,
  run: (database: ContentDatabase) => Result,
): Result {
  const database = openDatabase(databasePath);
  try {
    return run(database);
  } finally {
    database.close();
  }
}

/** For commands to which a new, empty database would hide a wrong DATABASE_PATH. */
export function withExistingDatabase<Result>(
  databasePath: string,
  run: (database: ContentDatabase) => Result,
): Result {
  if (hasDatabase(databasePath)) return withDatabase(databasePath, run);
  throw new OperatorError(`No database at ${databasePath}. Set DATABASE_PATH, or run import first`);
}
