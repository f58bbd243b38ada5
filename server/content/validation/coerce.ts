import type * as v from 'valibot';
import {
  cityCodeSchema,
  departmentCodeSchema,
  idSchema,
  isoDateSchema,
} from '../../../domain/content';
import { quoteValue } from '../problems';
import { isObject } from '../records';
import {
  foldKey,
  listIsoDates,
  normalizeCityCode,
  normalizeDepartmentCode,
  parseDecimal,
} from '../values';
import { matchFields } from './fieldNames';
import type { FieldPath, FieldReporter } from './fieldReporter';

/** The public properties of the valibot schemas that domain/content.ts uses. */
interface Schema extends v.GenericSchema {
  wrapped?: Schema;
  item?: Schema;
  entries?: Record<string, Schema>;
  options?: readonly string[];
}

function hasCompatibleType(schema: Schema, value: unknown): boolean {
  if (schema.wrapped) return hasCompatibleType(schema.wrapped, value);
  if (schema.type === 'number') return /\d/.test(String(value));
  return !schema.entries || typeof value === 'object';
}

function coerceDate(text: string, path: FieldPath, reporter: FieldReporter): string {
  const isoDates = listIsoDates(text.trim());
  if (isoDates.length > 1) {
    reporter.addError(path, `Ambiguous date ${quoteValue(text)}. Write ${isoDates.join(' or ')}`);
  }
  return isoDates.length === 1 ? isoDates[0] : text;
}

function coerceScalar(
  schema: Schema,
  value: string | number,
  path: FieldPath,
  reporter: FieldReporter,
): unknown {
  const text = String(value);
  if (schema === idSchema) return text.trim();
  if (schema === cityCodeSchema) return normalizeCityCode(text);
  if (schema === departmentCodeSchema) return normalizeDepartmentCode(text);
  if (schema === isoDateSchema) return coerceDate(text, path, reporter);
  if (schema.type === 'number') return parseDecimal(text) ?? text;
  // A number is not converted to free text: as a phone number, it has lost its leading zero.
  return schema.options?.find(option => foldKey(option) === foldKey(text)) ?? value;
}

/**
 * Rewrites the unambiguous spellings in `value` to the form that `schema` expects: letter case,
 * leading zeros, decimal commas, dates, and null for an absent field. Anything else is left for
 * the schema to reject.
 */
export function coerceValue(
  schema: Schema,
  value: unknown,
  path: FieldPath,
  reporter: FieldReporter,
): unknown {
  const { wrapped, item, entries } = schema;
  if (value === null || value === undefined) return undefined;
  if (wrapped) return value === '' ? undefined : coerceValue(wrapped, value, path, reporter);
  if (item) {
    const items: unknown[] = Array.isArray(value) ? value : [value];
    return items.map((element, index) => coerceValue(item, element, [...path, index], reporter));
  }
  if (entries && isObject(value)) {
    const fields = matchFields(value, Object.keys(entries), path, reporter, {
      isStrict: schema.type === 'strict_object',
      canHoldValue: (name, fieldValue) => hasCompatibleType(entries[name], fieldValue),
    });
    const coercedFields: Record<string, unknown> = {};
    for (const [name, fieldValue] of Object.entries(fields)) {
      const coercedValue = coerceValue(entries[name], fieldValue, [...path, name], reporter);
      if (coercedValue !== undefined) coercedFields[name] = coercedValue;
    }
    return coercedFields;
  }
  const isScalar = typeof value === 'string' || typeof value === 'number';
  return isScalar ? coerceScalar(schema, value, path, reporter) : value;
}
