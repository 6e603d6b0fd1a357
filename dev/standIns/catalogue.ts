import { foldedWords } from '@rafta/logic/text';
import { SAMPLE_EDITIONS, type SampleEdition } from '../catalogue/editions';
import { marcOf, opdsFeed, sruReply } from '../catalogue/formats';
import { coverPng } from '../catalogue/pictures';
import type { StandIn } from './standIn';

function matching(terms = ''): SampleEdition[] {
  const asked = foldedWords(terms);
  return SAMPLE_EDITIONS.filter(({ title, originalTitle, authors, isbn }) => {
    const words = foldedWords([title, originalTitle, ...authors, isbn].join(' '));
    return asked.every((start) => words.some((word) => word.startsWith(start)));
  }).slice(0, 20);
}

/** Two sources of the same editions: one knows their imprints, the other their covers and topics. */
export const catalogue: StandIn = {
  start({ controls, controlsUrl }) {
    controls.get('/sru', (c) => {
      const terms = c.req.query('query')?.split('"')[1];
      return c.body(sruReply(matching(terms).map(marcOf)), 200, { 'content-type': 'text/xml' });
    });
    controls.get('/opds', (c) => c.json(opdsFeed(matching(c.req.query('query')))));
    controls.get('/covers/:isbn', async (c) => {
      const [edition] = matching(c.req.param('isbn'));
      return edition ? c.body(new Uint8Array(await coverPng(edition))) : c.notFound();
    });
    const sources = [
      { name: 'Örnek Kütüphane', kind: 'sru', url: `${controlsUrl}/sru` },
      { name: 'Örnek Katalog', kind: 'opds', url: `${controlsUrl}/opds` },
    ];
    return { RAFTA_CATALOGUE_SOURCES: JSON.stringify(sources) };
  },
};
