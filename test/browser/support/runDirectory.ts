import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

function createRunDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'jalon-browser-tests-'));
  process.on('exit', () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** A path in the temporary directory that the runner creates and its workers inherit. */
export function getRunPath(name: string): string {
  process.env.JALON_RUN_DIRECTORY ??= createRunDirectory();
  return join(process.env.JALON_RUN_DIRECTORY, name);
}
