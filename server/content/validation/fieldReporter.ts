import type { Diagnostics, Problem } from '../problems';
import type { RawRecord } from '../records';

export type FieldPath = readonly (string | number)[];

export interface FieldReporter {
  addError(path: FieldPath, message: string): void;
  addWarning(path: FieldPath, message: string): void;
}

/** Reports each problem against the file that holds the field. Keeps a field's first error only. */
export function createFieldReporter(
  { location, fieldFiles }: Pick<RawRecord, 'location' | 'fieldFiles'>,
  diagnostics: Diagnostics,
): FieldReporter {
  const invalidFields = new Set<string>();
  const buildProblem = (path: FieldPath, message: string): Problem => {
    const file = fieldFiles?.[path.slice(0, 2).join('.')] ?? location.file;
    return { ...location, file, field: path.join('.'), message };
  };
  return {
    addError(path, message) {
      if (invalidFields.has(path.join('.'))) return;
      invalidFields.add(path.join('.'));
      diagnostics.errors.push(buildProblem(path, message));
    },
    addWarning(path, message) {
      diagnostics.warnings.push(buildProblem(path, message));
    },
  };
}
