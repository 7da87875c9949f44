const STATUS_OF = {
  'bad-request': 400,
  'key-rejected': 401,
  forbidden: 403,
  'not-found': 404,
  'unknown-municipality': 404,
  'origin-changed': 409,
  'too-large': 413,
  'rate-limited': 429,
  internal: 500,
  'upstream-failed': 502,
  'upstream-busy': 503,
  'still-fetching': 503,
  'upstream-timeout': 504,
};

export type ErrorCode = keyof typeof STATUS_OF;

/** A failure whose message is fit for a client and for the log: it never holds the key. */
export class ProxyError extends Error {
  readonly statusCode: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    /** When to try again, in epoch milliseconds. */
    readonly retryAt?: number,
  ) {
    super(message);
    this.statusCode = STATUS_OF[code];
  }
}
