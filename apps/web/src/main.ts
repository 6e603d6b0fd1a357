import { fileURLToPath } from 'node:url';
import { serve } from './server/host/serve';

function reasonFor(error: unknown): string {
  if (error instanceof AggregateError) return reasonFor(error.errors[0]);
  if (!(error instanceof Error)) return String(error);
  return error.cause ? reasonFor(error.cause) : error.message;
}

try {
  // This file is bundled into dist/, beside .next/.
  await serve(fileURLToPath(new URL('..', import.meta.url)));
  process.exit(0);
} catch (error) {
  process.stderr.write(`rafta: ${reasonFor(error)}\n`);
  process.exit(1);
}
