const FAULTS = ['unavailable', 'duplicate', 'missing_reference'] as const;

/** The failures that callers act on, under one name for both engines. */
export type Fault = (typeof FAULTS)[number];

export const markFault = (cause: unknown, fault: Fault | undefined): unknown =>
  fault ? Object.assign(new Error(`Database fault: ${fault}`, { cause }), { fault }) : cause;

export function faultOf(error: unknown): Fault | undefined {
  if (!(error instanceof Error)) return undefined;
  return 'fault' in error ? FAULTS.find((fault) => fault === error.fault) : faultOf(error.cause);
}
