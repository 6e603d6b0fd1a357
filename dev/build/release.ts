// Builds what is shipped: the server, and the app without its stand-ins.
import { fromRoot } from '../paths';
import { buildApp } from './app';
import { ensureServerBuilt } from './server';

await ensureServerBuilt();
await buildApp('apps/mobile/vite.config.mts', fromRoot('apps/web/dist/app'));
