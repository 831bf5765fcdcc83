import { describeError } from '@/services/api/describeError';
import { NetworkError } from '@/services/api/errors';

import type { EnrollmentErrors } from './enrollmentInput';

/** Assigns a failed enrollment's message to the field that the user should check. */
export function describeEnrollmentError(error: Error | null): EnrollmentErrors {
  if (error instanceof NetworkError) {
    return { host: "Can't reach this server. Check the address and your connection." };
  }
  return error ? { code: describeError(error) } : {};
}
