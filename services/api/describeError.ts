import { ApiError, NetworkError } from './errors';
import type { ErrorCode } from './types';

export const DEVICE_REMOVED_MESSAGE = 'This device was removed by your administrator.';

const FALLBACK_MESSAGE = 'Something went wrong. Please try again.';

const MESSAGES: Partial<Record<ErrorCode, string>> = {
  already_decided: 'Already decided by someone else',
  clock_skew: "Check your phone's date and time, then try again.",
  device_revoked: DEVICE_REMOVED_MESSAGE,
  device_unknown: 'The server no longer knows this phone. Add it again with a new code.',
  enrollment_code_invalid: 'Code expired or already used',
  forbidden: "You don't have permission to do that.",
  not_found: 'This is no longer available.',
  payload_too_large: 'That is too large to send.',
  rate_limited: 'Too many attempts. Wait a few minutes, then try again.',
  service_unavailable: 'The server is unavailable right now. Try again in a moment.',
  validation_failed: "That wasn't accepted. Check what you entered and try again.",
};

/** Returns what to tell the user about a failed call. */
export function describeError(error: unknown): string {
  if (error instanceof NetworkError) {
    return "Can't reach the server. Check your connection and try again.";
  }
  return (error instanceof ApiError && MESSAGES[error.code]) || FALLBACK_MESSAGE;
}
