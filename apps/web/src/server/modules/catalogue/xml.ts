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
  const parser = new Parser(
    {
      onopentag(name, attributes) {
        if (ancestors.push(open) > MAX_DEPTH) throw new Error('The XML is nested too deeply.');
        open = { name: name.slice(name.indexOf(':') + 1), attributes, children: [], text: '' };
      },
      ontext(text) {
        if (open.text || text.trim()) open.text += text;
      },
      onclosetag() {
        const closed = open;
        open = ancestors.pop() ?? document;
        if (!take?.(closed)) open.children.push(closed);
      },
    },
    { xmlMode: true },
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
