import { searchSource } from '../../modules/catalogue/sources/askSource';
import { askModel } from '../../modules/librarian/askModel';
import { textTask } from '../../modules/librarian/tasks';
import type { Setup } from '../../platform/context';
import { openDatabase } from '../../platform/db/open';
import { readers } from '../../platform/db/tables/account';
import { openTransport } from '../../platform/mail/mailer';
import { requireSmtpUrl, type Settings } from '../../platform/settings';
import type { Source } from '../../platform/settings/catalogue';
import { loadSetup } from '../openContext';
import { databaseName, reasonFor, type Invocation } from './command';

type Check = [name: string, run: () => Promise<string>];

async function checkDatabase(settings: Settings): Promise<string> {
  const db = await openDatabase(settings);
  try {
    return `${databaseName(settings)}, readers: ${await db.$count(readers)}`;
  } finally {
    await db.close();
  }
}

async function checkSource(context: Setup, source: Source): Promise<string> {
  const listings = await searchSource(context, source, { words: 'roman' });
  return `results: ${listings.length}`;
}

async function checkMail(settings: Settings): Promise<string> {
  const url = requireSmtpUrl(settings);
  await (await openTransport(url)).verify();
  return `${new URL(url).host}, as ${settings.RAFTA_MAIL_FROM}`;
}

async function checkModel(context: Setup): Promise<string> {
  if (!context.model) return 'none is set, so the librarian is off';
  const task = textTask({
    kind: 'ask',
    consent: true,
    question: 'Where is the atlas?',
    passages: [
      { kind: 'note', bookTitle: 'Atlas', page: null, text: 'The atlas is on the top shelf.' },
    ],
  });
  await askModel(context, task, { language: 'en', signal: new AbortController().signal });
  return context.model.recipient;
}

function checksFor(context: Setup): Check[] {
  const { settings } = context;
  return [
    ['Database', () => checkDatabase(settings)],
    ['Mail', () => checkMail(settings)],
    ...settings.RAFTA_CATALOGUE_SOURCES.map((source): Check => [
      `Source "${source.name}"`,
      () => checkSource(context, source),
    ]),
    ['Model', () => checkModel(context)],
  ];
}

/** Tries everything that the settings name. It mails nobody. */
export async function check({ environment, print }: Invocation): Promise<void> {
  const checks = checksFor(await loadSetup(environment));
  let failed = 0;
  for (const [name, run] of checks) {
    try {
      print(`ok      ${name}: ${await run()}`);
    } catch (error) {
      failed += 1;
      print(`FAILED  ${name}: ${reasonFor(error)}`);
    }
  }
  if (failed > 0) throw new Error(`${failed} of ${checks.length} checks failed.`);
}
