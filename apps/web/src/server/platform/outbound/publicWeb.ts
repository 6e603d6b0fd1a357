import { lookup } from 'node:dns/promises';
import { isIP, type LookupFunction } from 'node:net';
import { memoize } from 'es-toolkit';
import ipaddr from 'ipaddr.js';
import { Agent, buildConnector } from 'undici';
import { HttpError } from '../http/HttpError';
import type { AddressRule } from '../services';

const GLOBAL_IPV6 = ipaddr.IPv6.parseCIDR('2000::/3');

function isPublic(text: string): boolean {
  if (!ipaddr.isValid(text)) return false;
  const address = ipaddr.process(text);
  return address.range() === 'unicast' && (address.kind() === 'ipv4' || address.match(GLOBAL_IPV6));
}

export const publicWeb: AddressRule = {
  resolve: async (hostname) =>
    (await lookup(hostname, { all: true })).map(({ address }) => address),
  allows: isPublic,
};

/** A connector that can reach only the addresses just checked, whatever the name resolves to later. */
async function checkedConnector(
  rule: AddressRule,
  { hostname, port, protocol }: buildConnector.Options,
): Promise<buildConnector.connector> {
  const addresses = isIP(hostname) ? [hostname] : await rule.resolve(hostname);
  const portNumber = Number(port) || (protocol === 'https:' ? 443 : 80);
  if (addresses.length === 0 || !addresses.every((address) => rule.allows(address, portNumber))) {
    throw new HttpError('link_refused', 'The link leads to an address that is not public.');
  }
  const checked = addresses.map((address) => ({ address, family: isIP(address) }));
  const lookup: LookupFunction = (_name, _options, answer) => setImmediate(answer, null, checked);
  return buildConnector({ lookup, autoSelectFamily: true });
}

/** Checks every connection, so every redirect too. Only the origin that the operator named is exempt. */
export const guardedAgents = memoize((rule: AddressRule) =>
  memoize((trustedOrigin: string | undefined): Agent => {
    const direct = buildConnector({});
    return new Agent({
      connect(target, done) {
        if (`${target.protocol}//${target.host}` === trustedOrigin) return direct(target, done);
        checkedConnector(rule, target)
          .then((connect) => connect(target, done))
          .catch((error: Error) => done(error, null));
      },
    });
  }),
);
