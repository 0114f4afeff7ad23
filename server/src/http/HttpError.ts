const STATUS_BY_CODE = {
  invalid_request: 400,
  own_invite: 400,
  invalid_code: 401,
  unauthorized: 401,
  not_linked: 403,
  not_found: 404,
  too_many_patients: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  mail_unavailable: 503,
  database_unavailable: 503,
} as const;

type ErrorCode = keyof typeof STATUS_BY_CODE;
type HttpErrorOptions = ErrorOptions & {headers?: Record<string, string>};

/** An error whose `code` and `message` are sent to the client. */
export class HttpError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly headers: Record<string, string>;

  constructor(
    code: ErrorCode,
    message: string,
    options: HttpErrorOptions = {},
  ) {
    super(message, options);
    this.code = code;
    this.status = STATUS_BY_CODE[code];
    this.headers = options.headers ?? {};
  }
}
