import { z } from 'zod';

export const APP_VERSION_HEADER = 'x-rafta-version';

/** Gives the three numbers. A suffix such as `-beta` is ignored. */
export const appVersionSchema = z
  .string()
  .regex(/^\d+\.\d+\.\d+($|[-+])/, 'expected a version, such as 1.2.0')
  .transform((version) => version.split(/\D/, 3).map(Number));
