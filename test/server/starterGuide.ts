import { join } from 'node:path';
import { importContent } from '../../server/content/commands/importContent';

const CONTENT_DIRECTORY = join(__dirname, '../../content');

export function importStarterGuide(databasePath: string): void {
  importContent([CONTENT_DIRECTORY], { databasePath, print() {}, printNotice() {} });
}
