import type { XmlNode } from '../xml';

export const fieldsOf = (record: XmlNode, ...tags: string[]): XmlNode[] =>
  record.children.filter(({ attributes }) => tags.includes(attributes.tag ?? ''));

/** The subfields that have one of these codes, in the record's order. */
export function subfields(fields: XmlNode[], codes: string): string[] {
  const texts: string[] = [];
  for (const { children } of fields) {
    for (const { attributes, text } of children) {
      if (text && attributes.code && codes.includes(attributes.code))
        texts.push(text.slice(0, 2000));
    }
  }
  return texts;
}

const NON_SORT_MARKS = /[\u0098\u009c]|<<|>>/g;
const ENDS_IN_ABBREVIATION =
  /(^|[^\p{L}\p{M}'’])(\p{Lu}\p{M}?|Jr|Sr|Inc|Ltd|Co|Pub|Yay|etc)\.$|\.\.$/u;

/** Without the marks that cataloguers put between subfields. The dot of an initial stays. */
export function unpunctuated(text = ''): string {
  if (!text) return '';
  const bare = text
    .replace(NON_SORT_MARKS, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/ ?[:/;,=]$/, '');
  const ended = bare.endsWith('.') && !ENDS_IN_ABBREVIATION.test(bare) ? bare.slice(0, -1) : bare;
  return ended.replace(/^\[?([^[\]]*)\]?$/, '$1').trim();
}
