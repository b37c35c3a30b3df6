/** A refusal, sent as `{"error": {code, message}}`. The message is shown to the user. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly retryAfterSeconds: number | undefined;

  constructor(status: number, code: string, message: string, retryAfterSeconds?: number) {
    super(message);
    this.status = status;
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** Also the answer for another user's record. */
export const notFound = (what: string) => new ApiError(404, 'not_found', `${what} not found`);
