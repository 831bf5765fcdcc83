import type { ErrorCode, Schemas } from './types';

/** The server refused a call. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly details: Record<string, unknown>;

  constructor(
    readonly status: number,
    body: Schemas['ErrorResponse'],
  ) {
    super(body.message);
    this.code = body.code;
    this.details = body.details;
  }
}

/** No Staffroom server answered: no network, a timeout, or another program's response. */
export class NetworkError extends Error {}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Returns whether the same call may succeed once the server is reachable again. */
export function isConnectionError(error: unknown): boolean {
  return error instanceof NetworkError || hasErrorCode(error, 'service_unavailable');
}

/** Converts the status and body of a failed response. */
export function createResponseError(status: number, bodyText: string): Error {
  const foreignMessage = `The response with status=${status} is not a Staffroom error`;
  try {
    const body: Schemas['ErrorResponse'] = JSON.parse(bodyText);
    return body.code && body.details
      ? new ApiError(status, body)
      : new NetworkError(foreignMessage);
  } catch (cause) {
    return new NetworkError(foreignMessage, { cause });
  }
}
