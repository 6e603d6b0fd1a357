import { askLibrarian, getLibrarian } from '@rafta/types/endpoints/librarian';
import { expect, it } from 'vitest';
import { createLog } from '../../src/server/platform/log';
import { newEmail, serverForFile, serverForTest } from '../support/useServer';
import {
  eventually,
  HUZUR,
  remainingFor,
  summarize,
  SUMMARY,
  untilWaiting,
  usesOf,
} from './support';

const server = await serverForFile({ settings: { RAFTA_LOG_LEVEL: 'silent' } });
const withSettings = (settings) =>
  serverForTest({ beside: { ...server, environment: { ...server.environment, ...settings } } });

const refusal = (status, type, code = status) => ({
  raw: { status, body: JSON.stringify({ error: { message: 'About Huzur', type, code } }) },
});

const FAILURES = {
  'a refused key': refusal(401, 'authentication_error'),
  'a prompt past the context': refusal(400, 'exceed_context_size_error'),
  'a model that cannot see': refusal(500, 'server_error'),
  'a full queue': refusal(503, 'api_error', null),
  'an error under 200': refusal(200, 'server_error'),
  'a proxy’s page': { raw: { status: 200, body: '<html>Huzur</html>' } },
  'no choices': { raw: { status: 200, body: '{"choices":[]}' } },
  'an endless reply': { content: JSON.stringify({ known: true, summary: 'a'.repeat(3_000_000) }) },
  'empty content': { content: '' },
  'null content': { content: null },
  'a blank summary': { content: '{"known":true,"summary":" … "}' },
  'reasoning that used the budget': { content: '', finishReason: 'length' },
  'reasoning alone': { content: '<think>{"known":true,"summary":"Huzur"}' },
  'prose in place of JSON': { content: 'Huzur is a novel.' },
  'half of the JSON': { content: '{"known":true,"summary":"Huzur', finishReason: null },
  'JSON of another shape': { content: '{"text":"Huzur"}' },
  ...Object.fromEntries(
    ['length', 'abort', 'repetition', 'tool_calls'].map((finishReason) => [
      `the finish reason ${finishReason}`,
      { finishReason },
    ]),
  ),
};

async function expectFree(on, code) {
  const reader = await on.signIn(newEmail());
  await expect(summarize(reader)).rejects.toHaveProperty('code', code);
  expect(await usesOf(on, reader)).toEqual([]);
  expect(await remainingFor(reader)).toBe(30);
  return reader;
}

it.each(Object.entries(FAILURES))('%s costs no use', async (_name, turn) => {
  await server.control('/model', [turn]);
  await expectFree(server, 'librarian_failed');
});

it('a book that the model does not know costs no use', async () => {
  await server.control('/model', [{ content: '{"known":false,"summary":""}' }]);
  await expectFree(server, 'book_unknown');
});

it('a timeout costs no use', async () => {
  const hasty = await serverForTest({
    settings: { RAFTA_MODEL_SECONDS: '0.05', RAFTA_LOG_LEVEL: 'silent' },
  });
  await hasty.control('/model', [{ hold: true }]);
  await expectFree(hasty, 'librarian_timeout');
});

it('says that the librarian is unavailable where no model is named', async () => {
  const { call } = await expectFree(
    await withSettings({ RAFTA_MODEL_URL: '' }),
    'librarian_unavailable',
  );
  expect((await call(getLibrarian)).recipient).toBeNull();
});

it('names a model setting that is missing', async () => {
  await expect(withSettings({ RAFTA_MODEL_NAME: '' })).rejects.toThrow('RAFTA_MODEL_NAME');
});

it('stops the model and gives the use back when the reader cancels', async () => {
  const reader = await server.signIn(newEmail());
  await server.control('/model', [{ hold: true }]);
  const cancel = new AbortController();
  const request = fetch(server.url + askLibrarian.path, {
    method: 'POST',
    headers: { authorization: `Bearer ${reader.token}` },
    body: JSON.stringify(SUMMARY),
    signal: cancel.signal,
  });
  await untilWaiting(server, 1);
  cancel.abort();
  await expect(request).rejects.toThrow();
  await untilWaiting(server, 0);
  await eventually(() => usesOf(server, reader)).toEqual([]);
});

const passage = (text) => ({ kind: 'note', bookTitle: 'Huzur', text });

it.each([
  ['no consent', { ...SUMMARY, consent: undefined }],
  ['refused consent', { ...SUMMARY, consent: false }],
  ['a book not begun', { ...SUMMARY, book: { ...HUZUR, page: 0 } }],
  ['an unknown kind', { ...SUMMARY, kind: 'chat' }],
  ['no reads', { kind: 'recommend', consent: true, books: [] }],
  [
    'too much text',
    {
      kind: 'ask',
      consent: true,
      question: '?',
      passages: [1, 2].map(() => passage('a'.repeat(13_000))),
    },
  ],
])('refuses %s without calling the model', async (_name, body) => {
  const { call } = await server.signIn(newEmail());
  const { calls } = await server.control('/model');
  await expect(call(askLibrarian, { body })).rejects.toHaveProperty('code', 'invalid_request');
  expect(await server.control('/model')).toHaveProperty('calls', calls);
});

it('logs no reader text, code or token, whatever goes wrong', async () => {
  const logged = await withSettings({ RAFTA_LOG_LEVEL: 'debug' });
  let log = '';
  logged.context.log = createLog(logged.context.settings, { write: (line) => (log += line) });
  const email = newEmail();
  const reader = await logged.signIn(email);
  const turns = [...Object.values(FAILURES), {}];
  await logged.control('/model', turns);
  await Promise.allSettled(turns.map(() => summarize(reader)));

  expect(log).toContain('status_401');
  for (const secret of [
    'Huzur',
    'Tanpınar',
    email,
    reader.token,
    server.environment.RAFTA_MODEL_KEY,
  ]) {
    expect(log).not.toContain(secret);
  }
  expect(log).not.toMatch(new RegExp(`(?<!"pid":)\\b${await logged.mailbox.latestCode(email)}\\b`));
});
