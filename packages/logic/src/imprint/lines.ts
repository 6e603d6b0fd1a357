import { fold } from '../text';
import { pageRows, type DeskewedLine, type FoundLine } from '../writing';
import { LABELS, type Label } from './vocabulary';

export type ImprintLine = Pick<DeskewedLine, 'text' | 'y' | 'height' | 'confidence'>;

/** One thing that a page says: a line or a part of one, without its label. */
export interface Statement extends ImprintLine {
  /** `text` folded letter for letter, so that a position in one holds in the other. */
  folded: string;
  label?: Label;
}

export const foldInPlace = (text: string): string =>
  text.replace(/[^ -@a-z]/g, (letter) => fold(letter)[0] ?? "'");

const LABEL_PATTERNS = Object.entries(LABELS).map(
  ([label, words]) => [label as Label, new RegExp(`^${words}(?![a-z'])[ .:;/-]*`)] as const,
);

export function statementOf(line: ImprintLine): Statement {
  const folded = foldInPlace(line.text);
  for (const [label, pattern] of LABEL_PATTERNS) {
    const end = pattern.exec(folded)?.[0].length;
    if (end) return { ...line, label, text: line.text.slice(end), folded: folded.slice(end) };
  }
  return { ...line, folded };
}

/** The printed form of a pattern's first group. */
export function capture({ text, folded }: Statement, pattern: RegExp): string | undefined {
  const match = pattern.exec(folded);
  if (!match?.[1]) return undefined;
  const start = match.index + match[0].lastIndexOf(match[1]);
  return text.slice(start, start + match[1].length);
}

export const DISPLAY_SIZE = 1.4;

export const standsOut = (line: ImprintLine, among: readonly ImprintLine[]): boolean =>
  among.every((other) => other === line || line.height >= DISPLAY_SIZE * other.height);

/** Below this, a line is the grain of a table or the edge of a page. */
const LEGIBLE = 0.35;
const MAX_LINES = 150;
const MAX_LINE_LENGTH = 300;

/** Labels with no value before the next label. */
function emptyLabels(lines: ImprintLine[]): number {
  const statements = lines.map(statementOf);
  return statements.filter(({ text }, at) => !text && statements[at + 1]?.label).length;
}

/** A page's lines in order. Labels that stand in a column of their own are joined to their values. */
export function imprintLines(found: readonly FoundLine[]): ImprintLine[] {
  const { byColumn, across } = pageRows(
    found.filter(({ confidence = 1 }) => confidence >= LEGIBLE),
  );
  return (emptyLabels(byColumn) > emptyLabels(across) + 1 ? across : byColumn)
    .slice(0, MAX_LINES)
    .map((line) => ({ ...line, text: line.text.slice(0, MAX_LINE_LENGTH) }));
}

/** Engines read a bullet as any of these. A number after one belongs to the words before it. */
const BULLET = / [•·|*»«+] (?!\d+(?: |$))/;
const OPEN_LIST = /(?:,|&| ve| and| -)$/;

export function statementsOf(lines: readonly ImprintLine[]): Statement[] {
  const statements: Statement[] = [];
  for (const line of lines) {
    for (const part of line.text.split(BULLET)) {
      const text = part
        .replace(/^[|:•·*_ ]+|[| ]+$/g, '')
        .replace(/^(?:\(?[O@®€]\)?|\(\)) (?=.*\d{4})/, '© ');
      const next = statementOf({ ...line, text });
      const last = statements.at(-1);
      const awaitsValue = last?.label && (!last.text || OPEN_LIST.test(last.folded));
      if (awaitsValue && (!next.label || /^by\b/i.test(text))) {
        const joined = `${last.text} ${next.text}`.trim();
        Object.assign(last, next, { label: last.label, text: joined, folded: foldInPlace(joined) });
      } else statements.push(next);
    }
  }
  return statements.filter(({ text }) => text);
}

/** A statement with the one after it, for a sentence that runs over the end of a line. */
export function withNext(statements: readonly Statement[], statement: Statement): Statement {
  const next = statements[statements.indexOf(statement) + 1];
  if (!next || next.label) return statement;
  const joint = /\b(?:by|as|title|in|of|the|and)[: ]*$/.test(statement.folded) ? ' ' : ', ';
  const [text, folded] = [
    statement.text + joint + next.text,
    statement.folded + joint + next.folded,
  ];
  return { ...statement, text, folded };
}
