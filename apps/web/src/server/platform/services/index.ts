import { pathToFileURL } from 'node:url';
import type { Environment } from '../settings';
import { systemClock, type Clock } from './clock';
import type { CatalogueServices } from './catalogue';
import type { LibrarianServices } from './librarian';
import type { PeopleServices } from './people';

/** What the operator's module may supply. A service without a default is optional. */
export interface Services extends CatalogueServices, LibrarianServices, PeopleServices {
  clock: Clock;
}

export const DEFAULT_SERVICES: Services = { clock: systemClock };

export type ServiceFactory = (
  environment: Environment,
) => Partial<Services> | Promise<Partial<Services>>;

export async function importServices(file: string | undefined): Promise<ServiceFactory> {
  if (!file) return () => ({});
  const loaded = (await import(pathToFileURL(file).href)) as { default?: ServiceFactory };
  if (typeof loaded.default === 'function') return loaded.default;
  throw new Error('RAFTA_SERVICES: expected a module whose default export is a function');
}
