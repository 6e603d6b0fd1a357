import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { LIMITS, type Edit } from '@rafta/types';
import { range, withTimeout } from 'es-toolkit';
import { pushEdits } from '../../harness/pushEdits';
import { fromRoot, temporaryDir } from '../../paths';
import { MEMORY_CAP, verifyPeakMemory } from '../rig/memoryCap';
import { openSite, runProgram } from '../rig/site';
import type { Scenario } from '../scenario';

const newBook = (entityId: string = randomUUID()): Edit => ({
  entity: 'book',
  entityId,
  set: { title: 'Huzur' },
});

const libraryLimits: Scenario = async (teardown) => {
  // Imports are read on the device, by the code that `inspect` runs.
  const file = join(await temporaryDir(teardown), 'books.csv');
  await writeFile(file, 'Title\n'.padEnd(LIMITS.importBytes + 1, 'Huzur\n'));
  const inspect = ['--import', 'tsx', fromRoot('dev/inspect/run.ts'), 'import', file];
  const options = { env: { ...process.env, ...MEMORY_CAP }, timeout: 30_000 };
  await assert.rejects(runProgram(process.execPath, inspect, options), { stdout: /too_large/ });

  const server = await (await openSite(teardown)).serve(MEMORY_CAP);
  const reader = await server.signIn('okur@example.org');
  const first = randomUUID();
  await pushEdits(reader, [
    newBook(first),
    ...range(1, LIMITS.booksPerReader).map(() => newBook()),
  ]);
  await assert.rejects(
    withTimeout(() => pushEdits(reader, [newBook()]), 2000),
    /library_full/,
  );
  await pushEdits(reader, [{ entity: 'book', entityId: first, delete: true }, newBook()]);
  return `an import and a book too many were refused; ${await verifyPeakMemory(server)}`;
};

export default libraryLimits;
