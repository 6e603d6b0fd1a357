import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { pickBy } from 'es-toolkit';
import manifest from '../../../../package.json';
import { serve } from '../serve';
import type { Invocation } from './command';

interface Options {
  /** Every argument, for a command that takes several. */
  operands: string[];
  language?: string[];
  'isbn-prefix'?: string[];
  encoding?: string;
  incremental?: boolean;
  'keep-access'?: boolean;
}

interface Command {
  /** Its words, then its argument in capitals, in brackets if it may be left out, with dots if it repeats. */
  usage: string;
  summary: string;
  run(invocation: Invocation, argument: string, options: Options): Promise<void>;
}

// Each is loaded when it runs, which keeps the others' libraries out of the server's memory.
const COMMANDS: Command[] = [
  {
    usage: 'serve',
    summary: 'Serve the API, the staff pages and the app',
    run: ({ packageDir, environment }) => serve(packageDir, environment),
  },
  {
    usage: 'check',
    summary: 'Check the database, disk, backups, jobs, mail, sources and model',
    run: async (call) => (await import('./check')).check(call),
  },
  {
    usage: 'backup [FILE]',
    summary: 'Back up the database, even while it is in use',
    run: async (call, file, { incremental }) =>
      (await import('./backups')).backUp(call, file, incremental),
  },
  {
    usage: 'restore FILE',
    summary: 'Replace all data with a backup',
    run: async (call, file, options) =>
      (await import('./backups')).restore(call, file, options['keep-access']),
  },
  {
    usage: 'moderator add EMAIL',
    summary: 'Let that person into the staff pages',
    run: async (call, email) => (await import('./moderators')).setModerator(call, email, true),
  },
  {
    usage: 'moderator remove EMAIL',
    summary: 'Take the role away',
    run: async (call, email) => (await import('./moderators')).setModerator(call, email, false),
  },
  {
    usage: 'moderator list',
    summary: 'List the moderators',
    run: async (call) => (await import('./moderators')).listModerators(call),
  },
  {
    usage: 'catalogue load FILE...',
    summary: 'Add the editions in CSV, MARC or Open Library dump files',
    run: async (call, _, { operands, ...flags }) =>
      (await import('./catalogue')).loadEditions(call, operands, flags),
  },
];

const HELP = `Usage: rafta COMMAND

${COMMANDS.map(({ usage, summary }) => `  ${usage.padEnd(24)}${summary}`).join('\n')}

  --encoding LABEL        The encoding of a catalogue file, if it is not UTF-8
  --language CODES        Load only editions in these languages, such as tr,ku
  --isbn-prefix DIGITS    Load only editions with these ISBNs; with --language, either will do
  --incremental           Back up only what changed, as the daily backup does
  --keep-access           Restore sign-ins, circles and roles even with no withdrawal log
  -h, --help              Show this text
  -v, --version           Show the version

Settings are RAFTA_* environment variables: see docs/deploy.md.`;

const OPTIONS = {
  encoding: { type: 'string' },
  language: { type: 'string', multiple: true },
  'isbn-prefix': { type: 'string', multiple: true },
  incremental: { type: 'boolean' },
  'keep-access': { type: 'boolean' },
  help: { type: 'boolean', short: 'h' },
  version: { type: 'boolean', short: 'v' },
} as const;

const wordsOf = ({ usage }: Command): string[] => usage.match(/[a-z]+/g) ?? [];

function matches(command: Command, given: string[]): boolean {
  const parts = command.usage.split(' ');
  return (
    wordsOf(command).every((word, at) => given[at] === word) &&
    (given.length <= parts.length || command.usage.endsWith('...')) &&
    given.length >= parts.filter((part) => !part.startsWith('[')).length
  );
}

export async function runCommand(args: string[], invocation: Invocation): Promise<void> {
  const { values, positionals } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
  if (values.version) return invocation.print(manifest.version);
  if (values.help || positionals.length === 0) return invocation.print(HELP);

  const command = COMMANDS.find((known) => matches(known, positionals));
  if (!command) {
    const meant = COMMANDS.filter((known) => wordsOf(known)[0] === positionals[0]);
    const usage = meant.map((known) => `"rafta ${known.usage}"`).join(' or ') || '"rafta --help"';
    throw new Error(`"${positionals.join(' ')}" is not a whole command. Try ${usage}.`);
  }

  const environment = {
    RAFTA_APP_DIR: join(invocation.packageDir, 'dist/app'),
    RAFTA_SERVICES: join(invocation.packageDir, 'dist/services.js'),
    ...pickBy(invocation.environment, Boolean),
  };
  const operands = positionals.slice(wordsOf(command).length);
  await command.run({ ...invocation, environment }, operands[0] ?? '', { ...values, operands });
}
