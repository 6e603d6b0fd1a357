import { ensureAppBuilt } from '../../build/app';
import { ensureServerBuilt } from '../../build/server';

/** Vite and Next each allow one build at a time, so the workers must find them built. */
export default async function buildFirst(): Promise<void> {
  await Promise.all([ensureAppBuilt(), process.env.RAFTA_STACK === 'next' && ensureServerBuilt()]);
}
