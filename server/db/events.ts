import type { Database } from 'better-sqlite3';
import type { EventBatch } from '../../domain/events';
import { type DatabaseFormat, openSqlite, prepare, writeAtomically } from './sqlite';

const RETENTION_MS = 180 * 86_400_000;
/** Short, because every request waits while an insert waits for the file's lock. */
const BUSY_TIMEOUT_MS = 100;

const SCHEMA = `
CREATE TABLE events (
  day TEXT NOT NULL, -- no time of day, which could be matched against a proxy's log
  install_id TEXT NOT NULL,
  name TEXT NOT NULL,
  fields TEXT NOT NULL -- JSON
) STRICT;
CREATE INDEX events_by_day ON events (day);
`;

const EVENTS_FORMAT: DatabaseFormat = {
  name: 'events',
  applicationId: 0x4a4c4e45, // "JLNE"
  migrations: [database => database.exec(SCHEMA)],
};

function formatDay(timestamp: number): string {
  return new Date(timestamp).toISOString().slice(0, 10);
}

export function openEventsDatabase(path: string): Database {
  const database = openSqlite(path, EVENTS_FORMAT);
  database.pragma(`busy_timeout = ${BUSY_TIMEOUT_MS}`);
  database.pragma('secure_delete = ON');
  return database;
}

export function saveEvents(database: Database, batch: EventBatch, timestamp: number): void {
  const insert = prepare(database, 'INSERT INTO events VALUES (?, ?, ?, ?)');
  writeAtomically(database, () => {
    for (const { name, ...fields } of batch.events) {
      insert.run(formatDay(timestamp), batch.installId, name, JSON.stringify(fields));
    }
  });
}

export function deleteExpiredEvents(database: Database, timestamp: number): void {
  prepare(database, 'DELETE FROM events WHERE day <= ?').run(formatDay(timestamp - RETENTION_MS));
}
