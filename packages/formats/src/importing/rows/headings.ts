import { monthNamed } from '../cells/dates';
import type { Entry } from './entry';

const YEAR = /\b20\d\d(-\d\d)?\b/;

/** "OCAK", "March 2024" or "2024". */
export function namesPeriod(title: string): boolean {
  const month = title.replace(YEAR, '');
  return month === '' || monthNamed(month) !== undefined;
}

/** Rows that hold only a month or a year are headings. A single one is a title, such as "Eylül". */
export function flagHeadings(candidates: readonly Entry[]): void {
  if (candidates.length < 2) return;
  for (const { book, problems } of candidates) {
    problems.push({ cause: 'heading', value: book?.details.title ?? '' });
  }
}

export const isHeading = ({ problems }: Entry): boolean => problems.at(-1)?.cause === 'heading';
