import { foldKey } from '../values';
import type { FieldPath, FieldReporter } from './fieldReporter';

const MIN_SHARED_LENGTH = 3;

interface MatchOptions {
  /** Refuses every unknown field. */
  isStrict?: boolean;
  /** Tells a misspelt field from an unrelated one: `lang: "fr"` is no misspelling of `lng`. */
  canHoldValue?: (knownName: string, value: unknown) => boolean;
}

function listDeletions(word: string): string[] {
  return [word, ...Array.from(word, (_, index) => word.slice(0, index) + word.slice(index + 1))];
}

/** Whether the names are about one letter apart, or one is part of the other, as `ages` is. */
function areSimilarNames(name: string, knownName: string): boolean {
  const [shorter, longer] = [name, knownName]
    .map(text => foldKey(text).replace(/s$/, ''))
    .sort((a, b) => a.length - b.length);
  if (shorter.length < MIN_SHARED_LENGTH) return false;
  if (longer.startsWith(shorter) || longer.endsWith(shorter)) return true;
  if (longer.length - shorter.length > 1) return false;
  return listDeletions(shorter).some(deletion => listDeletions(longer).includes(deletion));
}

/**
 * Returns the fields of `object` under their known names. An unknown field is ignored with a
 * warning, unless it resembles an absent one: ignoring `ageBracket` would drop an age limit.
 */
export function matchFields(
  object: Record<string, unknown>,
  knownNames: readonly string[],
  path: FieldPath,
  reporter: FieldReporter,
  { isStrict = false, canHoldValue = () => true }: MatchOptions = {},
): Record<string, unknown> {
  const fields: Record<string, unknown> = {};
  const unknownNames: string[] = [];
  // Beside `id`, `_id` is another field and not another spelling.
  const absentNames = knownNames.filter(name => !Object.hasOwn(object, name));
  for (const [name, value] of Object.entries(object)) {
    const knownName = knownNames.includes(name)
      ? name
      : absentNames.find(candidate => foldKey(candidate) === foldKey(name));
    if (knownName === undefined) unknownNames.push(name);
    else if (knownName in fields) reporter.addError([...path, name], `Repeats ${knownName}`);
    else fields[knownName] = value;
  }

  for (const name of unknownNames) {
    const fieldPath = [...path, name];
    const suggestion = knownNames.find(
      knownName =>
        !(knownName in fields) &&
        areSimilarNames(name, knownName) &&
        canHoldValue(knownName, object[name]),
    );
    if (suggestion) reporter.addError(fieldPath, `Unknown field. Did you mean ${suggestion}?`);
    else if (isStrict) reporter.addError(fieldPath, `Expected one of ${knownNames.join(', ')}`);
    else reporter.addWarning(fieldPath, 'Unknown field, ignored');
  }
  return fields;
}
