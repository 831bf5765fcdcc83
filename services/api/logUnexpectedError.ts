import { logError } from '@/utils/logError';

import { hasErrorCode, isConnectionError } from './errors';

/** Logs a failure of background work, unless a banner or the revocation notice reports its cause. */
export function logUnexpectedError(error: unknown): void {
  const isExpected =
    isConnectionError(error) ||
    hasErrorCode(error, 'device_revoked') ||
    hasErrorCode(error, 'device_unknown');
  if (!isExpected) logError(error);
}
