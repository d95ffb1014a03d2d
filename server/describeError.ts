/** Returns the message of `error` followed by those of its causes, on one line. */
export function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);

  // Node reports a refused connection to a host with several addresses without a message.
  const message =
    error instanceof AggregateError ? error.errors.map(describeError).join("; ") : error.message;
  return error.cause === undefined ? message : `${message}: ${describeError(error.cause)}`;
}
