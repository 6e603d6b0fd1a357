import Negotiator from 'negotiator';

export type Compression = 'br' | 'gzip';

const negotiator = (request: Request, header: string): Negotiator =>
  new Negotiator({ headers: { [header]: request.headers.get(header) ?? undefined } });

/** The compressions that the client accepts, the smallest first. */
export function acceptedCompressions(request: Request): Compression[] {
  const accepts = negotiator(request, 'accept-encoding');
  return (['br', 'gzip'] as const).filter((compression) => accepts.encoding([compression]));
}

/** The one of `offered` that the client likes best, or else the first. */
export function preferredLanguage<const L extends string>(
  request: Request,
  offered: [L, ...L[]],
): L {
  const best = negotiator(request, 'accept-language').language(offered);
  return offered.find((language) => language === best) ?? offered[0];
}
