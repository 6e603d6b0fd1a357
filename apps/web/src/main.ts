#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { runCommand } from './server/host/commands';
import { reasonFor } from './server/platform/reasonFor';

try {
  await runCommand(process.argv.slice(2), {
    environment: process.env,
    // This file is bundled into dist/, beside .next/.
    packageDir: fileURLToPath(new URL('..', import.meta.url)),
    print: (line) => process.stdout.write(`${line}\n`),
    printProgress: (line) => process.stderr.write(`${line}\n`),
  });
  process.exit(0);
} catch (error) {
  process.stderr.write(`rafta: ${reasonFor(error)}\n`);
  process.exit(1);
}
