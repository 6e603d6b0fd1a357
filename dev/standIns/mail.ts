import { serveStatic } from '@hono/node-server/serve-static';
import { mailboxPage } from '../mailbox/page';
import { startSmtp, type Message } from '../mailbox/smtp';
import { fromRoot } from '../paths';
import type { StandIn } from './standIn';

const KEPT = 5000;

export const mail: StandIn = {
  async start({ controls, teardown }) {
    const messages: Message[] = [];
    const smtpUrl = await startSmtp(teardown, (message) => {
      messages.unshift(message);
      messages.splice(KEPT);
    });

    const sentTo = (address = ''): Message[] => {
      // An unescaped "+" in a query arrives as a space.
      const wanted = address.trim().toLowerCase().replaceAll(' ', '+');
      return wanted ? messages.filter(({ to }) => to.includes(wanted)) : messages;
    };
    controls.get('/', (c) => c.html(mailboxPage(sentTo(c.req.query('to')))));
    controls.get('/messages', (c) => c.json(sentTo(c.req.query('to'))));
    controls.get('/fonts/*', serveStatic({ root: fromRoot('apps/mobile/assets') }));

    // No mail leaves this computer, so a script may sign in as many readers as it likes.
    return { RAFTA_SMTP_URL: smtpUrl, RAFTA_CODES_PER_HOUR: '20000' };
  },
};
