import * as v from 'valibot';
import {
  ageBracketSchema,
  type City,
  cityCodeSchema,
  frenchLevelSchema,
  languageSchema,
} from '../../domain/content';
import { LIMITS } from '../../domain/limits';
import { findCity, findDepartmentName } from '../db/cities';
import type { ContentDatabase } from '../db/database';
import { ParameterError } from '../errors';

export const integerParameterSchema = v.pipe(
  v.string(),
  v.regex(/^\d{1,9}$/, 'Expected a non-negative integer of at most 9 digits'),
  v.transform(Number),
);

export const limitParameterSchema = v.pipe(
  integerParameterSchema,
  v.minValue(1),
  v.maxValue(LIMITS.maxPageSize),
);

/** The parameters that `/sheets` and `/search` share. */
export const filterParameterEntries = {
  city: v.optional(cityCodeSchema),
  age: v.optional(ageBracketSchema),
  level: v.optional(frenchLevelSchema),
  lang: v.optional(languageSchema, 'fr'),
};

function describeIssue(issue: v.BaseIssue<unknown>): string {
  if (issue.input === undefined) return 'A value is required';
  if (issue.expected === 'never') return 'Unknown field';
  return issue.message;
}

/** @throws ParameterError naming the first field of `input` that `schema` rejects. */
export function parseInput<Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  throw new ParameterError(v.getDotPath(issue) ?? 'body', describeIssue(issue));
}

/** Validates `request.query` or `request.params`. An empty parameter counts as not set. */
export function parseParameters<Schema extends v.GenericSchema>(
  schema: Schema,
  parameters: unknown,
): v.InferOutput<Schema> {
  const entries = Object.entries(parameters as object).filter(([, value]) => value !== '');
  const repeated = entries.find(([, value]) => Array.isArray(value));
  if (repeated) throw new ParameterError(repeated[0], 'Expected one value but received several');
  return parseInput(schema, Object.fromEntries(entries));
}

/** The city of the `city` parameter. Filter on its `inseeCode`: `code` may be a former one. */
export function resolveCityParameter(
  database: ContentDatabase,
  code: string | undefined,
): City | undefined {
  if (code === undefined) return undefined;
  const city = findCity(database, code);
  if (!city) throw new ParameterError('city', `No city has the INSEE code ${code}`);
  return city;
}

/** The name of the department of the `dept` parameter. */
export function resolveDepartmentName(
  database: ContentDatabase,
  code: string | undefined,
): string | null {
  if (code === undefined) return null;
  const name = findDepartmentName(database, code);
  if (!name) throw new ParameterError('dept', `No department has the code ${code}`);
  return name;
}
