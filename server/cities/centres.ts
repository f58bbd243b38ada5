import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Papa from 'papaparse';
import type { Coordinates } from '../../domain/distance';

const CENTRES_PATH = join(__dirname, 'centres.csv');

export interface Centre extends Coordinates {
  inseeCode: string;
  isEstimated: 0 | 1;
}

export function readCentres(): Centre[] {
  return Papa.parse<Centre>(readFileSync(CENTRES_PATH, 'utf8'), {
    header: true,
    skipEmptyLines: true,
    dynamicTyping: column => column !== 'inseeCode',
  }).data;
}

export function writeCentres(centres: Centre[]): void {
  writeFileSync(CENTRES_PATH, `${Papa.unparse(centres, { newline: '\n' })}\n`);
}
