import { decode } from 'html-entities';
import { fold } from '@rafta/logic/text';

const KEPT_AS_TEXT = /^="[^"]*"$/;
const NUMBER_KEPT_AS_TEXT = /^="\d*"$/;
const ESCAPED_FORMULA = /^'+\s*[=+\-@]/;
/** Control characters, soft hyphens, zero-width spaces, direction marks and halves of a character. */
const INVISIBLE =
  /[^\t\n\v -~\xa0-\xac\xae-\u200a\u200c-\u200d\u2010-\ud7ff\ue000-\ufefe\uff00-\u{10ffff}]/gu;
const NO_VALUE = /^([-–—?]+|#?n\/a|na|nan|null|none|unknown|yok|bilinmiyor|\[\]|#[A-Z/0]+[!?])$/i;

export const withPlainLineEnds = (text: string): string => text.replace(/\r(\r?\n)?/g, '\n');

export const visibleText = (text: string): string => text.replace(INVISIBLE, '').trim();

/** A cell without the wrapping that keeps a spreadsheet from calculating with it. */
export function bareCell(cell: string): string {
  if (NUMBER_KEPT_AS_TEXT.test(cell)) return cell.slice(2, -1);
  const text = visibleText(cell);
  if (KEPT_AS_TEXT.test(text)) return text.slice(2, -1).trim();
  return text[0] === "'" && ESCAPED_FORMULA.test(text) ? text.slice(1) : text;
}

/** What people and spreadsheets write where they have nothing to say. */
export const meansNothing = (text: string): boolean => text.length < 12 && NO_VALUE.test(text);

/** A cell's text, or nothing if it says nothing. */
export function filledText(cell: string | undefined): string {
  const text = cell ? bareCell(cell) : '';
  return text && meansNothing(text) ? '' : text;
}

/** A header or a known word, whatever its case, accents, spaces and punctuation. */
export const wordKey = (text: string): string =>
  fold(text.normalize('NFKC')).replace(/[^a-z0-9]/g, '');

/** Looks up what a word means, given each meaning's words with commas between them. */
export function vocabulary<Meaning extends string>(
  words: Record<Meaning, string>,
): (word: string) => Meaning | undefined {
  const meanings = new Map(
    Object.entries<string>(words).flatMap(([meaning, list]) =>
      list
        .split(', ')
        .flatMap((word) => [word, word.replaceAll(' ', '-'), wordKey(word) || fold(word)])
        .map((spelling) => [spelling, meaning as Meaning] as const),
    ),
  );
  return (word) => meanings.get(word) ?? meanings.get(wordKey(word) || fold(word));
}

const LINE_TAG = /<br\s*\/?>|<\/(div|li)>/gi;
const PARAGRAPH_TAG = /<\/(p|blockquote|h[1-6])>/gi;
// Only tags that editors write, so that "<3" and "<çok güzel>" stay.
const STYLE_TAG =
  /<\/?(a|b|i|u|s|p|em|strong|del|div|span|ul|ol|li|img|blockquote|spoiler|h[1-6])(\s+[\w-]+=[^<>]*)?>/gi;

export function withoutHtml(text: string): string {
  if (!/[<&]/.test(text)) return text;
  const plain = text.replace(LINE_TAG, '\n').replace(PARAGRAPH_TAG, '\n\n').replace(STYLE_TAG, '');
  const decoded = plain.includes('&')
    ? decode(plain, { scope: 'strict' }).replace(INVISIBLE, '')
    : plain;
  return decoded.replace(/\n{3,}/g, '\n\n').trim();
}

/** The longest start of a text that fits, without halving a character. */
export const clip = (text: string, max: number): string =>
  text.length <= max ? text : text.slice(0, max).replace(/[\ud800-\udbff]$/, '');
