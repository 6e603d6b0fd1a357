import { foldedWords } from '@rafta/logic/text';
import { SAMPLE_EDITIONS, type SampleEdition } from '../catalogue/editions';
import { marcOf, opdsFeed, sruReply } from '../catalogue/formats';
import { coverPng } from '../catalogue/pictures';
import type { StandIn } from './standIn';

/** Each clause is a text, or a list of texts of which one must match. */
function matching(...clauses: (string | string[] | undefined)[]): SampleEdition[] {
  const asked = clauses.map((clause = '') => [clause].flat().map((text) => foldedWords(text)));
  return SAMPLE_EDITIONS.filter(({ title, originalTitle, authors, isbn }) => {
    const words = foldedWords([title, originalTitle, ...authors, isbn].join(' '));
    const isFound = (start: string): boolean => words.some((word) => word.startsWith(start));
    return asked.every((choices) => choices.some((starts) => starts.every(isFound)));
  }).slice(0, 20);
}

const clausesOf = (cql = ''): (string | string[] | undefined)[] =>
  cql.split(/(?<=[")]) and /).map((clause) => {
    const [relation, term] = clause.split('"');
    return relation?.endsWith(' any ') ? term?.split(' ') : term;
  });

/** Two sources of the same editions: one knows their imprints, the other their covers and topics. */
export const catalogue: StandIn = {
  start({ controls, controlsUrl }) {
    controls.get('/sru', (c) => {
      const found = matching(...clausesOf(c.req.query('query')));
      return c.body(sruReply(found.map(marcOf)), 200, { 'content-type': 'text/xml' });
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
