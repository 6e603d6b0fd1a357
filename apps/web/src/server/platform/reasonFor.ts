/** The innermost cause, on one line. */
export function reasonFor(error: unknown): string {
  if (error instanceof AggregateError) return reasonFor(error.errors[0]);
  if (!(error instanceof Error)) return String(error);
  return error.cause ? reasonFor(error.cause) : error.message.replace(/\s*\n\s*/g, ' ');
}
