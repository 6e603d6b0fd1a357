import type { Endpoint } from '@rafta/types';
import { findModules } from '../paths';

export interface NamedEndpoint {
  area: string;
  name: string;
  endpoint: Endpoint;
}

const isEndpoint = (value: unknown): value is Endpoint =>
  value instanceof Object && 'method' in value && 'path' in value;

/** Every endpoint that packages/types declares. */
export async function findEndpoints(): Promise<NamedEndpoint[]> {
  const found: NamedEndpoint[] = [];
  const areas = await findModules<Record<string, unknown>>('packages/types/src/endpoints');
  for (const [area, load] of areas) {
    for (const [name, endpoint] of Object.entries(await load())) {
      if (isEndpoint(endpoint)) found.push({ area, name, endpoint });
    }
  }
  const order = ({ endpoint }: NamedEndpoint): string => `${endpoint.path} ${endpoint.method}`;
  return found.sort((a, b) => order(a).localeCompare(order(b), 'en'));
}
