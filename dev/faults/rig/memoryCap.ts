import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import type { Server } from './site';

const HEAP_MB = 192;
const RESIDENT_MB = 512;

/** Node ends a process whose heap outgrows this. */
export const MEMORY_CAP = { NODE_OPTIONS: `--max-old-space-size=${HEAP_MB}` };

/** Buffers and pictures lie outside the heap, so the whole process is held to a limit too. */
export async function verifyPeakMemory(server: Server): Promise<string> {
  const status = await readFile(`/proc/${server.pid()}/status`, 'utf8');
  const peak = Math.round(Number(/VmHWM:\s*(\d+)/.exec(status)?.[1]) / 1024);
  assert.ok(peak < RESIDENT_MB, `The server grew to ${peak} MB.`);
  return `the server peaked at ${peak} MB`;
}
