/// <reference types="./saxen.d.ts" />
// SheetJS finds elements by patterns, so it misreads unusual XML and overlooks broken XML. Each
// part therefore goes through a real parser first, and is written out again in one plain spelling.
import { LIMITS } from '@rafta/types';
import { escape } from 'es-toolkit';
import { decode } from 'html-entities';
import { Parser } from 'saxen';
import { FileError, stage, textChunks, type OnStep, type ZipFile } from '../../files';

/** Values are as written, with their entities. */
export type Attributes = Record<string, string>;

export interface XmlVisitor {
  /** Returning false leaves out the element and all that is in it. */
  open: (name: string, attributes: () => Attributes, selfClosing: boolean) => boolean;
  close: (name: string, selfClosing: boolean) => void;
  text: (escaped: string) => void;
}

const MAX_UNPACKED_BYTES = 3 * LIMITS.importBytes;
const MAX_PARTS = 2000;
const UNPACKING_SHARE = 0.25;
const MAX_DEPTH = 64;
/** A cell holds 32,767 characters, so a megabyte without a tag is damage. */
const MAX_BETWEEN_TAGS = 1024 * 1024;
const NEEDS_ESCAPING = /[&">]/;

/** SheetJS garbles an emoji that is written as `&#128512;`. */
const plainlyEscaped = (text: string): string =>
  NEEDS_ESCAPING.test(text) ? escape(decode(text, { level: 'xml', scope: 'strict' })) : text;

export function openTag(name: string, attributes: Attributes, selfClosing: boolean): string {
  let tag = `<${name}`;
  for (const key in attributes) tag += ` ${key}="${plainlyEscaped(attributes[key] ?? '')}"`;
  return tag + (selfClosing ? '/>' : '>');
}

export const closeTag = (name: string, selfClosing: boolean): string =>
  selfClosing ? '' : `</${name}>`;

export function refuseDamaged(): never {
  throw new FileError('file_cut_short');
}

/** Leaves out comments and instructions, and refuses XML that is broken or cut short. */
async function walkXml(bytes: Uint8Array, visitor: XmlVisitor, onStep: OnStep): Promise<void> {
  let depth = 0;
  let skippedDepth = Infinity;
  let sinceTag = 0;
  const parser = new Parser()
    .on('openTag', (name, attributes, _, selfClosing) => {
      sinceTag = 0;
      if (++depth > MAX_DEPTH) refuseDamaged();
      if (depth < skippedDepth && !visitor.open(name, attributes, selfClosing))
        skippedDepth = depth;
    })
    .on('closeTag', (name, _, selfClosing) => {
      if (depth < skippedDepth) visitor.close(name, selfClosing);
      if (depth-- === skippedDepth) skippedDepth = Infinity;
    })
    .on('text', (text) => depth < skippedDepth && visitor.text(plainlyEscaped(text)))
    .on('cdata', (text) => depth < skippedDepth && visitor.text(escape(text)))
    .on('warn', refuseDamaged)
    .on('error', refuseDamaged);
  let done = 0;
  for (const xml of textChunks(bytes)) {
    if ((sinceTag += xml.length) > MAX_BETWEEN_TAGS) refuseDamaged();
    parser.write(xml);
    await onStep((done += xml.length) / bytes.length);
  }
  parser.end();
}

/** Unpacks and walks these parts in turn. */
export async function walkParts(
  zip: ZipFile,
  visitors: ReadonlyMap<string, XmlVisitor>,
  onStep: OnStep,
): Promise<void> {
  const total = zip.sizeOf([...visitors.keys()]);
  if (total > MAX_UNPACKED_BYTES || visitors.size > MAX_PARTS)
    throw new FileError('file_too_large');
  let done = 0;
  for (const [path, visitor] of visitors) {
    const onPartStep = stage(onStep, done / total, (done += zip.sizeOf([path])) / total);
    const bytes = await zip.read(path, stage(onPartStep, 0, UNPACKING_SHARE));
    await walkXml(bytes, visitor, stage(onPartStep, UNPACKING_SHARE, 1));
  }
}
