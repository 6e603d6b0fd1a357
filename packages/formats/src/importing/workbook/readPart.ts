/// <reference types="./saxen.d.ts" />
import { decode } from 'html-entities';
import { Parser } from 'saxen';
import { FileError, pieceDecoder, type Steps, type ZipReader } from '../../files';

export type Attributes = Record<string, string | undefined>;

export interface PartVisitor {
  /** Attributes are parsed only when asked for, and their values are still escaped. */
  open?: (name: string, attributes: () => Attributes) => void;
  close?: (name: string) => void;
  /** A run of a cell's or a shared string's value. */
  text?: (text: string) => void;
  /**
   * Markup as spreadsheets usually spell it, which is far quicker to match than to parse. It must
   * leave the same elements open, and may still come through the hooks above instead.
   */
  usual?: { spelling: RegExp; take: (match: RegExpExecArray) => void };
}

const DEEPEST = 64;
/** A cell holds 32,767 characters, so a megabyte without a tag is no workbook's. */
const MOST_BETWEEN_TAGS = 1024 * 1024;
/** In a comment, CDATA or an instruction, text can look like an element. */
const QUOTING = /<!|<\?(?!xml )/;

/** Besides XML's entities, Excel writes control characters as `_x000D_`. */
export function unescaped(text: string): string {
  if (!text.includes('&') && !text.includes('_x')) return text;
  return decode(text, { level: 'xml', scope: 'strict' }).replace(/_x([\da-f]{4})_/gi, (_, code) =>
    String.fromCharCode(parseInt(code, 16)),
  );
}

/** A pronunciation, or another program's own data. */
const isAside = (name: string): boolean => name === 'rPh' || name === 'extLst';

function refuse(): never {
  throw new FileError('file_cut_short');
}

/** Walks one of a workbook's XML files as it is unpacked. Elements' names lose their prefixes. */
export function* readPart(zip: ZipReader, path: string, visitor: PartVisitor): Steps<void> {
  const within: string[] = [];
  let asides = 0;
  let isValue = false;
  let sinceTag = 0;
  const parser = new Parser()
    .on('openTag', (tag, attributes) => {
      const name = tag.slice(tag.indexOf(':') + 1);
      if (isAside(name)) asides += 1;
      isValue = asides === 0 && (name === 'v' || name === 't');
      sinceTag = 0;
      if (within.push(name) > DEEPEST) refuse();
      if (asides === 0) visitor.open?.(name, attributes);
    })
    .on('closeTag', () => {
      const name = within.pop() ?? '';
      isValue = false;
      sinceTag = 0;
      if (asides === 0) visitor.close?.(name);
      else if (isAside(name)) asides -= 1;
    })
    .on('text', (text) => isValue && visitor.text?.(unescaped(text)))
    .on('cdata', (text) => isValue && visitor.text?.(text))
    .on('error', refuse);

  function parse(xml: string): void {
    sinceTag += xml.length;
    if (sinceTag > MOST_BETWEEN_TAGS) refuse();
    parser.write(xml);
  }

  const textOf = pieceDecoder();
  let { usual } = visitor;
  let lastCharacter = '';
  yield* zip.unpack(path, (piece) => {
    const xml = textOf(piece);
    if (QUOTING.test(lastCharacter + xml)) usual = undefined;
    if (!usual) return parse(xml);
    lastCharacter = xml.slice(-1);
    const spelling = new RegExp(usual.spelling);
    let done = 0;
    for (let match; (match = spelling.exec(xml));) {
      if (match.index > done) parse(xml.slice(done, match.index));
      done = match.index;
      if (sinceTag > 0 || asides > 0) continue;
      usual.take(match);
      done += match[0].length;
    }
    parse(xml.slice(done));
  });
  parser.end();
}
