import { expect, it } from 'vitest';
import { readSettings } from '../src/server/platform/settings';

it('listens on loopback and trusts no proxy unless told otherwise', () => {
  const settings = readSettings({ RAFTA_PORT: '', RAFTA_DATABASE_URL: '' });
  expect(settings).toMatchObject({ RAFTA_HOST: '127.0.0.1', RAFTA_PORT: 3000 });
  expect(settings.RAFTA_DATABASE_URL).toBeUndefined();
  expect(settings.RAFTA_TRUSTED_PROXIES).toBeUndefined();
  expect(settings).toMatchObject({ RAFTA_READER_RECORDS_MB: 250, RAFTA_READER_PICTURES_MB: 2048 });
});

it.each([
  ['RAFTA_PORT', 'secret'],
  ['RAFTA_DATABASE_URL', 'mysql://user:secret@db.example.org/rafta'],
  ['RAFTA_SMTP_URL', 'https://user:secret@mail.example.org'],
  ['RAFTA_TRUSTED_PROXIES', 'loopback, secret'],
])('names a bad %s in one line, without its value', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name}: expected .+$`));
  expect(() => readSettings({ [name]: value })).not.toThrow('secret');
});
