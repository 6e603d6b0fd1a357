import { searchSource } from '../../modules/catalogue/sources/askSource';
import type { Setup } from '../../platform/context';
import { openDatabase } from '../../platform/db/open';
import { readers } from '../../platform/db/tables/account';
import { loadSetup } from '../openContext';
import { consult } from '../../modules/librarian/consult';
import { textTask } from '../../modules/librarian/tasks';
import { openTransport } from '../../platform/mail/mailer';
import type { Settings } from '../../platform/settings';
import type { Source } from '../../platform/settings/catalogue';
import { requireSmtpUrl } from '../../platform/settings/mail';
import { databaseName, reasonFor, type Invocation } from './command';

type Trial = [name: string, run: () => Promise<string>];

async function tryDatabase(settings: Settings): Promise<string> {
  const db = await openDatabase(settings);
  try {
    return `${databaseName(settings)}, readers: ${await db.$count(readers)}`;
  } finally {
    await db.close();
  }
}

async function trySource(context: Setup, source: Source): Promise<string> {
  const listings = await searchSource(context, source, { words: 'roman' });
  return `results: ${listings.length}`;
}

async function tryMail(settings: Settings): Promise<string> {
  const url = requireSmtpUrl(settings);
  await (await openTransport(url)).verify();
  return `${new URL(url).host}, as ${settings.RAFTA_MAIL_FROM}`;
}

async function tryModel(context: Setup): Promise<string> {
  if (!context.model) return 'none is set, so the librarian is off';
  const task = textTask({
    kind: 'ask',
    consent: true,
    question: 'Where is the atlas?',
    passages: [
      { kind: 'note', bookTitle: 'Atlas', page: null, text: 'The atlas is on the top shelf.' },
    ],
  });
  await consult(context, task, { language: 'en', signal: new AbortController().signal });
  return context.model.recipient;
}

function trialsFor(context: Setup): Trial[] {
  const { settings } = context;
  return [
    ['Database', () => tryDatabase(settings)],
    ['Mail', () => tryMail(settings)],
    ...settings.RAFTA_CATALOGUE_SOURCES.map((source): Trial => [
      `Source "${source.name}"`,
      () => trySource(context, source),
    ]),
    ['Model', () => tryModel(context)],
  ];
}

/** Tries everything that the settings name. It mails nobody. */
export async function check({ environment, print }: Invocation): Promise<void> {
  const trials = trialsFor(await loadSetup(environment));
  let failed = 0;
  for (const [name, run] of trials) {
    try {
      print(`ok      ${name}: ${await run()}`);
    } catch (error) {
      failed += 1;
      print(`FAILED  ${name}: ${reasonFor(error)}`);
    }
  }
  if (failed > 0) throw new Error(`${failed} of ${trials.length} checks failed.`);
}
