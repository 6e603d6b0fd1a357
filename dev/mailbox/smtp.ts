import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK } from '../paths';
import type { Teardown } from '../teardown';

export interface Message {
  to: string[];
  subject: string;
  text: string;
  receivedAt: string;
}

/** A real SMTP server on a free port that delivers nowhere. Gives its URL. */
export async function startSmtp(
  teardown: Teardown,
  onMessage: (message: Message) => void,
): Promise<string> {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      buffer(stream)
        .then((raw) => PostalMime.parse(raw))
        .then(({ subject = '', text = '' }) => {
          const to = envelope.rcptTo.map(({ address }) => address.toLowerCase());
          onMessage({ to, subject, text, receivedAt: new Date().toISOString() });
          done();
        }, done);
    },
  });
  smtp.on('error', (error) => console.error(`Mailbox: ${error.message}`));

  const server = smtp.listen(0, LOOPBACK);
  await once(server, 'listening');
  teardown.add(() => new Promise<void>((resolve) => smtp.close(resolve)));
  return `smtp://${LOOPBACK}:${(server.address() as AddressInfo).port}`;
}
