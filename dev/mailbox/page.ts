import { cssVariables } from '@rafta/tokens';
import { html, raw } from 'hono/html';
import type { Message } from './smtp';

export type Html = ReturnType<typeof html>;

const SHOWN = 50;

const STYLE = `
  :root { color-scheme: dark; ${Object.entries(cssVariables('dark', 'amber'))
    .map(([name, value]) => `${name}: ${value};`)
    .join(' ')} }
  body { max-width: 40rem; margin: 0 auto; padding: var(--rafta-space-xl); line-height: 1.5;
    font-family: var(--rafta-font-text), sans-serif; overflow-wrap: anywhere;
    background: var(--rafta-color-background); color: var(--rafta-color-text); }
  h1, h2, mark { margin: 0; font-family: var(--rafta-font-display); font-weight: normal; }
  h2 { font-size: 1.1rem; }
  a { color: var(--rafta-accent-text); }
  small { font-family: var(--rafta-font-mono); color: var(--rafta-color-text-muted); }
  p { margin: var(--rafta-space-sm) 0 0; white-space: pre-line; color: var(--rafta-color-text-muted); }
  article { margin-top: var(--rafta-space-lg); padding: var(--rafta-space-lg);
    border: 1px solid var(--rafta-color-border); border-radius: var(--rafta-radius-lg);
    background: var(--rafta-color-card); }
  mark { font-size: 2rem; letter-spacing: 0.15em; user-select: all; background: none;
    color: var(--rafta-accent-text); }`;

// The list is replaced only when it has changed, so that a selected code stays selected.
const REFRESH = `setInterval(async () => {
  const page = new DOMParser().parseFromString(await (await fetch(location)).text(), 'text/html');
  const [shown, latest] = [document, page].map((root) => root.querySelector('main'));
  if (!shown.isEqualNode(latest)) shown.replaceWith(latest);
}, 1000);`;

const markCodes = (text: string): (string | Html)[] =>
  text
    .trim()
    .replace(/\n+/g, '\n')
    .split(/\b(\d{6})\b/)
    .map((part, index) => (index % 2 ? html`<mark>${part}</mark>` : part));

const letter = ({ to, subject, text, receivedAt }: Message): Html => html`
  <article>
    <small>${to.join(', ')} · ${new Date(receivedAt).toLocaleTimeString('en-GB')}</small>
    <h2>${subject}</h2>
    <p>${markCodes(text)}</p>
  </article>
`;

const NO_MAIL = html`
  <article>
    <h2>No mail yet</h2>
    <p>Ask for a sign-in code in the app, with any address, and it appears here.</p>
  </article>
`;

export const devPage = (title: string, body: Html): Html => html`
  <!doctype html>
  <html lang="en">
    <head>
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>${title}</title>
      <link rel="stylesheet" href="/fonts/fonts.css" />
      ${raw(`<style>${STYLE}</style>`)}
    </head>
    <body>
      ${body}
    </body>
  </html>
`;

export const mailboxPage = (messages: Message[]): Html =>
  devPage(
    'Rafta mailbox',
    html`
      <h1>Mailbox</h1>
      <small>What Rafta sends stays on this computer</small>
      <p><a href="/samples">Barcodes and shop links to try</a></p>
      <main>${messages.length > 0 ? messages.slice(0, SHOWN).map(letter) : NO_MAIL}</main>
      ${raw(`<script>${REFRESH}</script>`)}
    `,
  );
