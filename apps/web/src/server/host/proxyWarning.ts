import type { IncomingMessage } from 'node:http';
import { once } from 'es-toolkit';
import type { ServerContext } from '../platform/context';

const FORWARDING_HEADERS = ['x-forwarded-for', 'forwarded', 'x-real-ip'];

/** Gives a check that warns of the first forwarded request, if no proxy is trusted. */
export function proxyWarning({ settings, log }: ServerContext): (request: IncomingMessage) => void {
  const warn = once(() =>
    log.warn(
      'requests come through a proxy, but RAFTA_TRUSTED_PROXIES is not set, so all readers ' +
        "share one network's sign-in limits; set it to the proxy's address",
    ),
  );
  return ({ headers }) => {
    if (!settings.RAFTA_TRUSTED_PROXIES && FORWARDING_HEADERS.some((name) => headers[name])) warn();
  };
}
