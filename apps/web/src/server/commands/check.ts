import { searchSource } from '../catalogue/sources/askSource';
import type { ServerContext } from '../context';
import { readers } from '../db/tables/account';
import { consult } from '../librarian/consult';
import { textTask } from '../librarian/tasks';
import { openTransport } from '../mail/mailer';
import type { Settings } from '../settings';
import type { Source } from '../settings/catalogue';
import { requireSmtpUrl } from '../settings/mail';
import { databaseName, inContext, reasonFor, type Invocation } from './command';

type Trial = [name: string, run: () => Promise<string>];

async function trySource(context: ServerContext, source: Source): Promise<string> {
  const listings = await searchSource(context, source, { words: 'roman' });
  return `results: ${listings.length}`;
}

async function tryMail(settings: Settings): Promise<string> {
  const url = requireSmtpUrl(settings);
  await (await openTransport(url)).verify();
  return `${new URL(url).host}, as ${settings.RAFTA_MAIL_FROM}`;
}

async function tryModel(context: ServerContext): Promise<string> {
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

function trialsFor(context: ServerContext): Trial[] {
  const { db, settings } = context;
  return [
    ['Database', async () => `${databaseName(settings)}, readers: ${await db.$count(readers)}`],
    ['Mail', () => tryMail(settings)],
    ...settings.RAFTA_CATALOGUE_SOURCES.map((source): Trial => [
      `Source "${source.name}"`,
      () => trySource(context, source),
    ]),
    ['Model', () => tryModel(context)],
  ];
}

/** Opens the database, then tries everything else that the settings name. It mails nobody. */
export const check = ({ environment, print }: Invocation): Promise<void> =>
  inContext(environment, async (context) => {
    const trials = trialsFor(context);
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
  });
