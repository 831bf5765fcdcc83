/** Reports a failure that the user cannot act on, such as one of a background refresh. */
export function logError(error: unknown): void {
  console.warn(error);
}
