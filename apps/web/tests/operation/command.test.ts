import { statSync } from 'node:fs';
import { expect, it } from 'vitest';
import manifest from '../../../../package.json';
import { dailyBackup } from '../../src/server/modules/backup/dailyBackup';
import { runDueJobs } from '../../src/server/platform/jobs/scheduler';
import { DAY } from '../../src/server/platform/services/clock';
import { newEmail, serverForFile, serverForTest } from '../support/useServer';
import { rafta, scratchFolder } from './support';

const server = await serverForFile();
const withSettings = (settings) => ({ environment: { ...server.environment, ...settings } });

it('explains itself', async () => {
  expect((await rafta(server, '--version')).lines).toEqual([manifest.version]);
  expect((await rafta(server, '--help')).lines[0]).toContain('catalogue load FILE');
  expect((await rafta(server, 'restore')).failure).toContain('"rafta restore FILE"');
  expect((await rafta(server, 'backup', 'a', 'b')).failure).toContain('"rafta backup [FILE]"');
  expect((await rafta(server, 'start')).failure).toContain('"rafta --help"');
});

it('names a missing setting in one line', async () => {
  const noMail = await rafta(withSettings({ RAFTA_SMTP_URL: '' }), 'serve');
  expect(noMail.failure).toMatch(/^RAFTA_SMTP_URL: .*$/);
  const noModelName = await rafta(withSettings({ RAFTA_MODEL_NAME: '' }), 'serve');
  expect(noModelName.failure).toMatch(/^RAFTA_MODEL_NAME: .*$/);
  const elsewhere = withSettings({ RAFTA_DATA_DIR: await scratchFolder(), RAFTA_DATABASE_URL: '' });
  expect((await rafta(elsewhere, 'backup')).failure).toMatch(/no database .* RAFTA_DATA_DIR/);
});

it('keeps a new database from the computer’s other users', async () => {
  const folder = await scratchFolder();
  await rafta(withSettings({ RAFTA_DATA_DIR: folder, RAFTA_DATABASE_URL: '' }), 'check');
  expect(statSync(`${folder}/rafta.db`).mode & 0o777).toBe(0o600);
});

it('adds, lists and removes moderators', async () => {
  await rafta(server, 'moderator', 'add', 'Staff@example.org');
  expect((await rafta(server, 'moderator', 'list')).lines).toEqual(['staff@example.org']);
  expect((await rafta(server, 'moderator', 'remove', 'staf@example.org')).failure).toMatch(/not a/);
  await rafta(server, 'moderator', 'remove', 'staff@example.org');
  expect((await rafta(server, 'moderator', 'list')).lines).toEqual([]);
});

it('checks all that the settings name, and goes on past what fails', async () => {
  const sound = await rafta(server, 'check');
  expect(sound.failure, sound.lines.join('\n')).toBeUndefined();
  expect(sound.lines).toHaveLength(6 + server.context.settings.RAFTA_CATALOGUE_SOURCES.length);

  const url = `${server.mailboxUrl}/nothing-here`;
  const { lines, failure } = await rafta(
    withSettings({
      RAFTA_SMTP_URL: server.environment.RAFTA_SMTP_URL.replace('smtp:', 'smtps:'),
      RAFTA_CATALOGUE_SOURCES: JSON.stringify([{ name: 'Gone', kind: 'opds', url }]),
      RAFTA_MODEL_URL: url,
      RAFTA_DATABASE_URL: '',
      RAFTA_DATA_DIR: import.meta.filename,
    }),
    'check',
  );
  expect(failure).toBe('7 of 7 checks failed.');
  expect(lines.join('\n')).toMatch(
    /^FAILED +Database.*\n(FAILED.*\n){3}FAILED +Mail.*\nFAILED +Source "Gone".*\nFAILED +Model.*404/,
  );
});

it('tells of old backups, and of jobs that are late or fail', async () => {
  const own = await serverForTest({ settings: { RAFTA_LOG_LEVEL: 'silent' } });
  const report = async () => (await rafta(own, 'check')).lines.slice(0, 4).join('\n');
  const run = (job, daysAgo) =>
    runDueJobs({ ...own.context, clock: { now: () => Date.now() - daysAgo * DAY } }, [job]);
  expect(await report()).toMatch(
    /size: [\d.]+ MB, readers: 0\n.*\nwarning Backups: .*no backup yet/,
  );

  await run(dailyBackup(), -730);
  await run(dailyBackup(), 3);
  expect(await report()).toMatch(
    /free for backups: .*\nwarning Backups: .*two days old.\nwarning Jobs: .*overdue: daily-backup/,
  );

  await run({ ...dailyBackup(), run: () => Promise.reject(new Error('A reader’s note')) }, 1);
  expect(await report()).toMatch(/FAILED +Backups.*\nFAILED +Jobs: .*failing: daily-backup/);
  expect(await report()).not.toContain('note');

  await run(dailyBackup(), 0);
  expect(await report()).toMatch(
    /ok +Backups: last good backup: .* UTC, backups kept: 3\nok +Jobs/,
  );
});

it('shows progress apart from its result', async () => {
  await server.signIn(newEmail());
  const backup = await rafta(server, 'backup');
  expect(backup.lines).toHaveLength(1);
  expect(backup.progress[0]).toMatch(/^Backing up: row \d+$/);
  const { progress } = await rafta(server, 'restore', backup.lines[0]);
  expect(progress.join()).toMatch(/^Checking the backup.*Backing up.*Restoring: \d+%/);
});

it.each([
  [
    'names the setting when older vLLM refuses the default reasoning effort',
    `{'type': 'literal_error', 'loc': ('body', 'reasoning_effort'), 'msg': "Input should be 'low', 'medium' or 'high'", 'input': 'none'}`,
    /^FAILED +Model: .*reasoning_effort "none".*RAFTA_MODEL_REASONING/,
  ],
  [
    'does not blame that setting for a refusal that only quotes the request',
    `{'type': 'value_error', 'loc': ('body',), 'input': {'model': 'atlas', 'reasoning_effort': 'none'}}`,
    /^FAILED +Model: The model failed: status_400$/,
  ],
])('%s', async (_name, detail, line) => {
  const error = { message: `1 validation error:\n  ${detail}`, type: 'Bad Request', code: 400 };
  await server.control('/model', [{ raw: { status: 400, body: JSON.stringify({ error }) } }]);
  expect((await rafta(server, 'check')).lines.at(-1)).toMatch(line);
});
