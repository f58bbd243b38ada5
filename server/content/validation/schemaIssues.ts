import type * as v from 'valibot';
import { quoteValue } from '../problems';
import type { FieldPath } from './fieldReporter';

export function getIssuePath(issue: v.GenericIssue): FieldPath {
  return issue.path?.map(({ key }) => String(key)) ?? [];
}

export function describeIssue({
  type,
  input,
  expected,
  received,
  message,
}: v.GenericIssue): string {
  if (input === undefined) return 'Required, but missing';
  if (type === 'max_length') return `Expected ${expected} characters, received ${received}`;
  const receivedValue = typeof input === 'string' ? quoteValue(input) : received;
  const hasCustomMessage = type === 'regex' || type === 'check';
  return `${hasCustomMessage ? message : `Expected ${expected}`}, received ${receivedValue}`;
}
