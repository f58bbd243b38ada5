import { readFileSync } from 'node:fs';
import type { City } from '../../domain/content';
import { groupBy } from '../collections';

interface OfficialCommune {
  code: string;
  nom: string;
  departement: string;
  /** Set on a former commune: the code of the commune that it is now part of. */
  chefLieu?: string;
  anciensCodes?: string[];
  codesPostaux?: string[];
  population?: number;
}

export interface Commune extends Omit<
  City,
  'departmentName' | 'lat' | 'lng' | 'isCentreEstimated'
> {
  formerCodes: string[];
}

interface Department {
  code: string;
  name: string;
}

/** Parses the file on each call: `require` would keep 9 MB of JSON in its cache for good. */
function readDataset<Row>(name: string): Row[] {
  const path = require.resolve(`@etalab/decoupage-administratif/data/${name}.json`);
  return JSON.parse(readFileSync(path, 'utf8'));
}

export function loadDepartments(): Department[] {
  return readDataset<{ code: string; nom: string }>('departements').map(({ code, nom }) => ({
    code,
    name: nom,
  }));
}

/** Today's communes, and the arrondissements of Paris, Lyon and Marseille. */
export function loadCommunes(): Commune[] {
  const rows = readDataset<OfficialCommune>('communes');
  const formerCommunes = groupBy(rows, row => (row.chefLieu ? [row.chefLieu] : []));
  return rows
    .filter(row => !row.chefLieu)
    .map(row => ({
      inseeCode: row.code,
      name: row.nom.replace(/ Arrondissement$/, ''),
      departmentCode: row.departement,
      postalCodes: [...new Set(row.codesPostaux)],
      population: row.population ?? 0,
      formerCodes: row.anciensCodes ?? [],
      formerNames: (formerCommunes.get(row.code) ?? [])
        .map(({ nom }) => nom)
        .filter(name => name !== row.nom),
    }));
}

/** The INSEE codes of the members of each EPCI, a federation of neighbouring communes. */
export function loadFederations(): string[][] {
  return readDataset<{ membres: { code: string }[] }>('epci').map(({ membres }) =>
    membres.map(({ code }) => code),
  );
}
