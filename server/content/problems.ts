import { OperatorError } from '../errors';

/** Where a record was read: a file, and the record or row within it when it holds several. */
export interface Location {
  file: string;
  record?: string;
}

export interface Problem extends Location {
  field?: string;
  message: string;
}

const MAX_LISTED_PROBLEMS = 100;
const MAX_QUOTED_LENGTH = 80;

/** A file that cannot be read at all. */
export class FileError extends OperatorError {
  readonly problem: Problem;

  constructor(problem: Problem) {
    super(formatProblem(problem));
    this.problem = problem;
  }
}

/** Collects problems, so that one run reports all of them. */
export class Diagnostics {
  readonly errors: Problem[] = [];
  readonly warnings: Problem[] = [];

  /** Returns the result of `read`, or records its FileError and returns undefined. */
  catchFileError<Result>(read: () => Result): Result | undefined {
    try {
      return read();
    } catch (error) {
      if (!(error instanceof FileError)) throw error;
      this.errors.push(error.problem);
      return undefined;
    }
  }

  throwOnErrors(): void {
    if (this.errors.length > 0) throw new OperatorError(formatProblems(this.errors));
  }
}

export function formatLocation({ file, record }: Location): string {
  return record ? `${file}: ${record}` : file;
}

export function formatProblem(problem: Problem): string {
  return [formatLocation(problem), problem.field, problem.message].filter(Boolean).join(': ');
}

/** One line per problem, up to MAX_LISTED_PROBLEMS. */
export function formatProblems(problems: Problem[]): string {
  const lines = problems.slice(0, MAX_LISTED_PROBLEMS).map(formatProblem);
  if (problems.length > lines.length) lines.push(`… and ${problems.length - lines.length} more`);
  return lines.join('\n');
}

/** Quotes input for a message: truncated, with control characters escaped. */
export function quoteValue(value: string): string {
  const isLong = value.length > MAX_QUOTED_LENGTH;
  return JSON.stringify(isLong ? `${value.slice(0, MAX_QUOTED_LENGTH)}…` : value);
}
