/** Returns the message of `error`, followed by those of its causes. */
export function describeError(error: unknown): string {
  const { message = String(error), cause } = error as Partial<Error>;
  return cause === undefined ? message : `${message}: ${describeError(cause)}`;
}
