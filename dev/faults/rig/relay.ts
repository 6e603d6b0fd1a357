import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { LOOPBACK } from '../../paths';
import type { Teardown } from '../../teardown';

/** `broken` drops every connection. `silent` holds them open and never answers on them again. */
type Condition = 'working' | 'broken' | 'silent';

export interface Relay {
  /** A setting with the service's address replaced by the relay's. */
  reroute(setting?: string): string | undefined;
  become(condition: Condition): void;
}

/** Stands between the server and a local service, so that the service can seem to die. */
export async function relayTo(teardown: Teardown, serviceUrl = ''): Promise<Relay> {
  const service = new URL(serviceUrl);
  const sockets = new Set<Socket>();
  let condition: Condition = 'working';

  function track(socket: Socket): Socket {
    sockets.add(socket);
    return socket.on('error', () => socket.destroy()).on('close', () => sockets.delete(socket));
  }

  const listener = createServer({ noDelay: true }, (caller) => {
    track(caller);
    if (condition === 'broken') caller.destroy();
    if (condition !== 'working') return;
    caller.pipe(track(connect(Number(service.port), LOOPBACK).setNoDelay())).pipe(caller);
  });

  function become(next: Condition): void {
    condition = next;
    for (const socket of sockets) {
      if (next === 'broken') socket.destroy();
      if (next === 'silent') socket.unpipe();
    }
  }

  await once(listener.listen(0, LOOPBACK), 'listening');
  teardown.add(() => {
    become('broken');
    listener.close();
  });
  const { port } = listener.address() as AddressInfo;
  return { become, reroute: (setting) => setting?.replaceAll(service.host, `${LOOPBACK}:${port}`) };
}
