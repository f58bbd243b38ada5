import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import type { Guide } from '../../domain/api';
import { departmentCodeSchema } from '../../domain/content';
import type { Catalogue } from '../catalogue';
import { getOrCreate } from '../collections';
import { listCitiesByDepartment } from '../db/cities';
import { cacheByContentVersion, type ContentDatabase } from '../db/database';
import { countSheetsByNeed } from '../db/publishedSheets';
import { listNeeds, listPages, listTerms, listThemes } from '../db/records';
import { readSnapshot } from '../db/sqlite';
import { type CompressedJson, compressJson, sendCompressedJson } from './json';
import { parseParameters, resolveDepartmentName } from './parameters';

const guideQuerySchema = v.object({ dept: v.optional(departmentCodeSchema) });

export async function guideRoutes(
  app: FastifyInstance,
  { database, catalogue }: { database: ContentDatabase; catalogue: Catalogue },
): Promise<void> {
  const getSheetCountByNeed = cacheByContentVersion(database, () => countSheetsByNeed(database));
  const getJsonByDepartment = cacheByContentVersion(
    database,
    () => new Map<string | undefined, CompressedJson>(),
  );

  function buildGuide(dept: string | undefined): Guide {
    return {
      departmentCode: dept ?? null,
      departmentName: resolveDepartmentName(database, dept),
      themes: listThemes(database),
      needs: listNeeds(database),
      terms: listTerms(database),
      pages: listPages(database),
      cities: dept ? listCitiesByDepartment(database, dept) : [],
      sheets: catalogue
        .listDepartmentRecords(dept)
        .map(({ summary, revision }) => ({ ...summary, revision })),
      sheetCountByNeed: getSheetCountByNeed(),
    };
  }

  app.get('/guide', (request, reply) => {
    const { dept } = parseParameters(guideQuerySchema, request.query);
    const json = readSnapshot(database, () =>
      getOrCreate(getJsonByDepartment(), dept, () => compressJson(buildGuide(dept))),
    );
    sendCompressedJson(reply, json);
  });
}
