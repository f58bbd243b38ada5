import { resolve } from 'node:path';
import { readDatabasePath } from '../settings';
import { runCli } from './cli';

// Resolved before the directory changes, so that it names the same file as it does for the server.
const databasePath = resolve(readDatabasePath(process.env));
// npm runs scripts in the project's root, and sets INIT_CWD to where the user ran it.
process.chdir(process.env.INIT_CWD ?? '.');

process.exitCode = runCli(process.argv.slice(2), {
  databasePath,
  print: text => console.log(text),
  printNotice: text => console.error(text),
});
