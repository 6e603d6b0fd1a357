import { getRequestListener } from '@hono/node-server';
import type { Responder } from '@rafta/web/server/host/listen';
import type { RouteHandler } from '@rafta/web/server/platform/http/handle';
import { Hono } from 'hono';
import { findModules } from '../paths';

const HEADERS_THAT_NEXT_DROPS = ['content-encoding', 'content-length'];

export interface RouteFile {
  /** As Next spells it: `/api/circles/[circleId]`. */
  path: string;
  handlers: Record<string, RouteHandler>;
}

/** As in Next, segment by segment: a fixed name beats a parameter, which beats a catch-all. */
const precedence = ({ path }: RouteFile): string =>
  path
    .split('/')
    .map((segment) => segment.split('[').length)
    .join('');

export async function loadRouteFiles(): Promise<RouteFile[]> {
  const found = await findModules<RouteFile['handlers']>('apps/web/src/app', '**/route.ts');
  const files: RouteFile[] = [];
  for (const [file, load] of found) {
    files.push({ path: `/${file}`.replace(/\/route$/, ''), handlers: await load() });
  }
  return files.sort((a, b) => precedence(a).localeCompare(precedence(b)));
}

/** Answers from the real route files, without the wait for `next build`. It has no Next pages. */
export async function hostRouteFiles(): Promise<Responder> {
  const router = new Hono();
  for (const { path, handlers } of await loadRouteFiles()) {
    const pattern = path.replace(/\[\[.*/, '*').replace(/\[(\w+)\]/g, ':$1');
    for (const [method, handler] of Object.entries(handlers)) {
      router.on(method, pattern, async ({ req }) => {
        const response = await handler(req.raw, { params: Promise.resolve(req.param()) });
        for (const name of HEADERS_THAT_NEXT_DROPS) response.headers.delete(name);
        return response;
      });
    }
  }
  return getRequestListener(router.fetch, { overrideGlobalObjects: false });
}
