import { range, xor } from 'es-toolkit';
import type { PageLine } from './readingOrder';

/** The second tap takes in all the lines between the two. Any other adds or drops one. */
export function tapLine(chosen: readonly number[], line: number): number[] {
  const [only] = chosen;
  if (chosen.length > 1 || only === undefined || only === line) return xor(chosen, [line]);
  return range(Math.min(only, line), Math.max(only, line) + 1);
}

const BROKEN_WORD = /\p{L}[-\u00ad\u2010¬]$/u;
const CLOSED_DASH = /\S[-\u2010–—]$/;

// Turkish breaks a name from its suffix at the apostrophe, with no hyphen: "İstanbul’" / "da".
const NAME_AND_APOSTROPHE = /(\p{Lu}\p{L}*|\d)['’]$/u;
const CASE_SUFFIX =
  /^(n?[dt][ae](n|ki|y[dm]\p{L}+)?|[yn]?[aeıiuü]|n?[ıiuü]n|y?l[ae]|y?[dt][ıiuü]r?)(?!\p{L})/u;

function runOn(text: string, { text: next, opensParagraph }: PageLine): string {
  const inCapitals = /\p{Lu}{2}.$/u.test(text) && /^\p{Lu}{2}/u.test(next);
  if (BROKEN_WORD.test(text) && (/^\p{Ll}/u.test(next) || inCapitals)) {
    return text.slice(0, -1) + next;
  }
  if (opensParagraph) return `${text}\n${next}`;
  const name = text.replace(/-$/, '');
  if (NAME_AND_APOSTROPHE.test(name) && CASE_SUFFIX.test(next)) return name + next;
  return CLOSED_DASH.test(text) ? text + next : `${text} ${next}`;
}

/** The chosen lines as running text, with broken words made whole and an ellipsis at each skip. */
export function joinLines(lines: readonly PageLine[], chosen: readonly number[]): string {
  return lines.reduce((text, line, at) => {
    if (!chosen.includes(at)) return text;
    if (text === '') return line.text;
    return chosen.includes(at - 1) ? runOn(text, line) : `${text} … ${line.text}`;
  }, '');
}
