import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { findModules, fromCaller } from '../paths';
import type { Inspector } from './inspector';

const kinds = await findModules<{ default: Inspector }>('dev/inspect/kinds');

function refuse(reason: string): never {
  console.error(`${reason}\nUsage: npm run -s inspect -- KIND FILE…`);
  console.error(`Kinds: ${[...kinds.keys()].join(', ') || 'none'}`);
  process.exit(2);
}

const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);

function readArguments(
  args: string[],
  { options = [] }: Inspector,
): {
  values: Record<string, string | undefined>;
  positionals: string[];
} {
  const known = Object.fromEntries(options.map((name) => [name, { type: 'string' as const }]));
  try {
    return parseArgs({ args, options: known, allowPositionals: true });
  } catch (error) {
    return refuse(messageOf(error));
  }
}

const [kind = '', ...args] = process.argv.slice(2);
const load = kinds.get(kind) ?? refuse(`There is no kind "${kind}".`);
const { default: inspector } = await load();
const { values: options, positionals: files } = readArguments(args, inspector);
if (files.length === 0) refuse('Name at least one file.');

for (const file of files) {
  const path = fromCaller(file);
  try {
    console.log(
      JSON.stringify(await inspector.read({ path, bytes: await readFile(path), options })),
    );
  } catch (error) {
    // A file that fails still gets its line, so that lines and files stay in step.
    const code = error instanceof Error && 'code' in error ? error.code : 'unreadable';
    console.log(JSON.stringify({ error: { code, message: messageOf(error) } }));
    process.exitCode = 1;
  }
}
