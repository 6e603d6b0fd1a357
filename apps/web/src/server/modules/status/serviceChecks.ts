import type { Setup } from '../../platform/context';
import { openTransport } from '../../platform/mail/mailer';
import { requireSmtpUrl } from '../../platform/settings';
import type { Source } from '../../platform/settings/catalogue';
import { searchSource } from '../catalogue/sources/askSource';
import { askModel } from '../librarian/askModel';
import { textTask } from '../librarian/tasks';
import type { Check, Finding } from './check';

async function checkMail({ settings }: Setup): Promise<Finding> {
  const url = requireSmtpUrl(settings);
  await (await openTransport(url)).verify();
  return { state: 'ok', facts: { server: new URL(url).host, sender: settings.RAFTA_MAIL_FROM } };
}

async function checkSource(setup: Setup, source: Source): Promise<Finding> {
  const listings = await searchSource(setup, source, { words: 'roman' });
  return { state: 'ok', facts: { results: listings.length } };
}

async function checkModel(setup: Setup): Promise<Finding> {
  if (!setup.model) return { state: 'ok', note: 'modelOff' };
  const task = textTask({
    kind: 'ask',
    consent: true,
    question: 'Where is the atlas?',
    passages: [
      { kind: 'note', bookTitle: 'Atlas', page: null, text: 'The atlas is on the top shelf.' },
    ],
  });
  await askModel(setup, task, { language: 'en', signal: new AbortController().signal });
  return { state: 'ok', facts: { provider: setup.model.recipient } };
}

/** Each calls a service that the settings name. They mail nobody. */
export const serviceChecks = (setup: Setup): Check[] => [
  { kind: 'mail', run: () => checkMail(setup) },
  ...setup.settings.RAFTA_CATALOGUE_SOURCES.map((source): Check => ({
    kind: 'source',
    name: source.name,
    run: () => checkSource(setup, source),
  })),
  { kind: 'model', run: () => checkModel(setup) },
];
