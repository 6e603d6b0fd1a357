import { mapValues } from 'es-toolkit';
import { Parser } from 'htmlparser2';

/** Names have no prefix: servers put the same elements in different namespaces, or in none. */
export interface XmlNode {
  name: string;
  attributes: Record<string, string | undefined>;
  children: XmlNode[];
  text: string;
}

const MAX_DEPTH = 64;
const MAX_ELEMENTS = 150_000;

const ENTITIES: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'" };
const REFERENCE = /&(?:(amp|lt|gt|quot|apos)|#(\d{1,6}|[xX][\da-fA-F]{1,5}));/g;

/** The parser's own decoding follows HTML, which turns MARC's non-sorting marks into ˜ and œ. */
const unescaped = (text = ''): string =>
  text.replace(
    REFERENCE,
    (_, name: string, code: string) => ENTITIES[name] ?? String.fromCodePoint(Number(`0${code}`)),
  );

/**
 * Reads XML piece by piece. An element that `take` accepts is left out of the tree, so a file of
 * any length needs little memory. Declared entities are never expanded.
 */
export function xmlReader(take?: (node: XmlNode) => boolean): {
  write(text: string): void;
  end(): XmlNode;
} {
  const document: XmlNode = { name: '', attributes: {}, children: [], text: '' };
  const ancestors: XmlNode[] = [];
  let open = document;
  let isCdata = false;
  const parser = new Parser(
    {
      onopentag(name, written) {
        const attributes = mapValues(written, (value) => unescaped(value));
        if (ancestors.push(open) > MAX_DEPTH) throw new Error('The XML is nested too deeply.');
        open = { name: name.slice(name.indexOf(':') + 1), attributes, children: [], text: '' };
      },
      ontext(text) {
        if (open.text || text.trim()) open.text += isCdata ? text.replaceAll('&', '&amp;') : text;
      },
      oncdatastart: () => (isCdata = true),
      oncdataend: () => (isCdata = false),
      onclosetag() {
        const closed = open;
        closed.text = unescaped(closed.text);
        open = ancestors.pop() ?? document;
        if (!take?.(closed)) open.children.push(closed);
      },
    },
    { xmlMode: true, decodeEntities: false },
  );
  return {
    write: (text) => parser.write(text),
    end() {
      if (open !== document) throw new Error(`The XML stops inside <${open.name.slice(0, 40)}>.`);
      return document.children[0] ?? document;
    },
  };
}

/** The root element. */
export function parseXml(text: string): XmlNode {
  let elements = 0;
  const reader = xmlReader(() => {
    if (++elements > MAX_ELEMENTS) throw new Error('The XML has too many elements.');
    return false;
  });
  reader.write(text);
  return reader.end();
}

/** The elements at the end of a path of names. */
export function nodesAt(node: XmlNode, ...[name, ...rest]: string[]): XmlNode[] {
  if (name === undefined) return [node];
  const named = node.children.filter((child) => child.name === name);
  return rest.length === 0 ? named : named.flatMap((child) => nodesAt(child, ...rest));
}

const textOf = ({ text, children }: XmlNode): string =>
  [text, ...children.map(textOf)].join(' ').trim();

export const textsAt = (node: XmlNode, ...path: string[]): string[] =>
  nodesAt(node, ...path)
    .map(textOf)
    .filter(Boolean);
