import { quoteValue } from '../problems';

/** A cell that makes its row, or one part of it, unusable. */
export class RowError extends Error {
  readonly field: string;

  constructor(field: string, message: string) {
    super(message);
    this.field = field;
  }
}

/** Returns the result of `convert`, or passes its RowError to `onError` and returns undefined. */
export function catchRowError<Result>(
  convert: () => Result,
  onError: (error: RowError) => void,
): Result | undefined {
  try {
    return convert();
  } catch (error) {
    if (!(error instanceof RowError)) throw error;
    onError(error);
    return undefined;
  }
}

/** Throws when a spreadsheet has rounded the long number in `cell`, as in "1,23457E+13". */
export function assertNotRounded(field: string, cell: string): void {
  if (!/^\d([.,]\d+)?E\+\d+$/i.test(cell)) return;
  const message = `${quoteValue(cell)} was rounded by a spreadsheet. Format the column as text`;
  throw new RowError(field, message);
}
