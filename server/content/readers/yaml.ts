import { parse } from 'yaml';
import { FileError } from '../problems';
import { isObject } from '../records';

/**
 * Every scalar but null is read as a string, and the record's schema decides its type. YAML's
 * default schema would turn the phone number 0450568749 into 450568749.
 */
export function parseYaml(text: string, file: string): unknown {
  try {
    // Pasted text can have a no-break space where YAML needs a space.
    return parse(text.replace(/^([ -]*\w+:| *-)\u00a0/gm, '$1 '), {
      schema: 'failsafe',
      customTags: ['null'],
      merge: true,
      logLevel: 'error',
    });
  } catch (error) {
    const [firstLine] = (error as Error).message.split(/:?\n/);
    throw new FileError({ file, message: `Invalid YAML: ${firstLine}` });
  }
}

export function parseYamlFields(text: string, file: string): Record<string, unknown> {
  const fields = parseYaml(text, file) ?? {};
  if (isObject(fields)) return fields;
  throw new FileError({ file, message: 'Expected lines of the form "field: value"' });
}
