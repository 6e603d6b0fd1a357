import { z } from 'zod';
import { accountSettings } from './account';
import { coreSettings } from './core';
import { mailSettings } from './mail';
import { catalogueSettings } from './catalogue';
import { librarianSettings } from './librarian';

const settingsSchema = z.object({
  ...coreSettings,
  ...mailSettings,
  ...accountSettings,
  ...librarianSettings,
  ...catalogueSettings,
});

export type Settings = z.output<typeof settingsSchema>;
export type Environment = Record<string, string | undefined>;

/** An empty variable counts as unset. The error names each bad setting, and never its value. */
export function readSettings(environment: Environment): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data, error } = settingsSchema.safeParse(given);
  if (data) return data;
  throw new Error(
    error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('; '),
  );
}
