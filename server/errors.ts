/** A failure that the operator can correct. Commands print its message without a stack trace. */
export class OperatorError extends Error {}

/** A refused request. Its `statusCode`, `code` and `message` are sent to the client. */
export class HttpError extends Error {
  readonly statusCode: number;
  readonly code: string;

  constructor(statusCode: number, code: string, message: string) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
  }
}

export class ParameterError extends HttpError {
  constructor(name: string, reason: string) {
    super(400, 'INVALID_PARAMETER', `Invalid parameter "${name}": ${reason}`);
  }
}
