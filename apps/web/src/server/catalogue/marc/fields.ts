import type { XmlNode } from '../xml';

export const fieldsOf = (record: XmlNode, ...tags: string[]): XmlNode[] =>
  record.children.filter(({ attributes }) => tags.includes(attributes.tag ?? ''));

/** The subfields that have one of these codes, in the record's order. */
export const subfields = (fields: XmlNode[], codes: string): string[] =>
  fields.flatMap(({ children }) =>
    children.flatMap(({ attributes: { code }, text }) =>
      code && text && codes.includes(code) ? text.slice(0, 2000) : [],
    ),
  );

const NON_SORT_MARKS = /[\u0098\u009c]|<<|>>/g;
const ENDS_IN_ABBREVIATION =
  /(^|[^\p{L}\p{M}'’])(\p{Lu}\p{M}?|Jr|Sr|Inc|Ltd|Co|Pub|Yay|etc)\.$|\.\.$/u;

/** Without the marks that cataloguers put between subfields. The dot of an initial stays. */
export function unpunctuated(text = ''): string {
  const bare = text
    .replace(NON_SORT_MARKS, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/ ?[:/;,=]$/, '');
  const ended = bare.endsWith('.') && !ENDS_IN_ABBREVIATION.test(bare) ? bare.slice(0, -1) : bare;
  return ended.replace(/^\[?([^[\]]*)\]?$/, '$1').trim();
}
