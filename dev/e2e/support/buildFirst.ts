import { ensureAppBuilt } from '../../build/app';

/** Vite allows one build at a time, so the workers must find the app already built. */
export default async function buildFirst(): Promise<void> {
  await ensureAppBuilt();
}
