/** The rejection handler for background work that is attempted again later. */
export function logFailure(error: unknown): void {
  console.warn(error);
}
