import type { Database } from 'better-sqlite3';
import { readCentres } from '../../cities/centres';
import { loadCommunes, loadDepartments } from '../../cities/communes';

const SCHEMA = `
CREATE TABLE departments (code TEXT PRIMARY KEY, name TEXT NOT NULL) STRICT, WITHOUT ROWID;

CREATE TABLE cities (
  insee_code TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  department_code TEXT NOT NULL REFERENCES departments,
  population INTEGER NOT NULL,
  former_names TEXT NOT NULL, -- JSON array
  lat REAL,
  lng REAL,
  is_centre_estimated INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX cities_by_department ON cities (department_code);

CREATE TABLE postal_codes (
  insee_code TEXT NOT NULL REFERENCES cities,
  postal_code TEXT NOT NULL,
  PRIMARY KEY (insee_code, postal_code)
) STRICT, WITHOUT ROWID;
CREATE INDEX postal_codes_by_code ON postal_codes (postal_code);

CREATE TABLE former_city_codes (
  former_code TEXT PRIMARY KEY,
  insee_code TEXT NOT NULL REFERENCES cities
) STRICT, WITHOUT ROWID;

-- "record" is the JSON of the whole record.
CREATE TABLE themes (id TEXT PRIMARY KEY, record TEXT NOT NULL) STRICT;
CREATE TABLE needs (id TEXT PRIMARY KEY, record TEXT NOT NULL) STRICT;
CREATE TABLE terms (id TEXT PRIMARY KEY, record TEXT NOT NULL) STRICT;
CREATE TABLE pages (id TEXT PRIMARY KEY, record TEXT NOT NULL) STRICT;
CREATE TABLE synonyms (id TEXT PRIMARY KEY, record TEXT NOT NULL) STRICT;

CREATE TABLE texts (
  id TEXT PRIMARY KEY, -- hash of translations
  titles TEXT NOT NULL, -- JSON; precedes translations so that lists read no overflow page
  translations TEXT NOT NULL -- JSON
) STRICT;

CREATE TABLE sheets (
  id TEXT PRIMARY KEY,
  status TEXT NOT NULL CHECK (status IN ('draft', 'published', 'archived')),
  scope TEXT NOT NULL CHECK (scope IN ('city', 'department', 'national')),
  theme_id TEXT NOT NULL REFERENCES themes,
  template_id TEXT REFERENCES sheets,
  text_id TEXT NOT NULL REFERENCES texts,
  area_name TEXT,
  attributes_hash TEXT NOT NULL,
  attributes TEXT NOT NULL, -- JSON of the sheet without status and translations
  revision TEXT NOT NULL AS (substr(attributes_hash, 1, 8) || substr(text_id, 1, 8))
) STRICT;
CREATE INDEX sheets_by_scope ON sheets (scope, status);
CREATE INDEX sheets_by_theme ON sheets (theme_id, status);
CREATE INDEX sheets_by_text ON sheets (text_id);
CREATE INDEX sheets_by_template ON sheets (template_id) WHERE template_id IS NOT NULL;

CREATE TABLE sheet_needs (
  need_id TEXT NOT NULL REFERENCES needs,
  sheet_id TEXT NOT NULL REFERENCES sheets ON DELETE CASCADE,
  PRIMARY KEY (need_id, sheet_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX sheet_needs_by_sheet ON sheet_needs (sheet_id);

-- The departments that a sheet lists, and those of the cities that it lists.
CREATE TABLE sheet_departments (
  department_code TEXT NOT NULL,
  sheet_id TEXT NOT NULL REFERENCES sheets ON DELETE CASCADE,
  PRIMARY KEY (department_code, sheet_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX sheet_departments_by_sheet ON sheet_departments (sheet_id);
`;

function insertCities(database: Database): void {
  const insertDepartment = database.prepare('INSERT INTO departments VALUES (:code, :name)');
  const insertCity = database.prepare('INSERT INTO cities VALUES (?, ?, ?, ?, ?, ?, ?, ?)');
  const insertPostalCode = database.prepare('INSERT INTO postal_codes VALUES (?, ?)');
  const insertFormerCode = database.prepare('INSERT INTO former_city_codes VALUES (?, ?)');
  const centres = new Map(readCentres().map(centre => [centre.inseeCode, centre]));

  for (const department of loadDepartments()) insertDepartment.run(department);
  for (const commune of loadCommunes()) {
    const centre = centres.get(commune.inseeCode);
    insertCity.run(
      commune.inseeCode,
      commune.name,
      commune.departmentCode,
      commune.population,
      JSON.stringify(commune.formerNames),
      centre?.lat ?? null,
      centre?.lng ?? null,
      centre?.isEstimated ?? 0,
    );
    for (const code of commune.postalCodes) insertPostalCode.run(commune.inseeCode, code);
    for (const code of commune.formerCodes) insertFormerCode.run(code, commune.inseeCode);
  }
}

export function createContentTables(database: Database): void {
  database.exec(SCHEMA);
  insertCities(database);
}
