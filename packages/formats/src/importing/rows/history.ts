import { isOpen } from '@rafta/logic/reading';
import type { BookStatus } from '@rafta/types';
import { statusNamed, type StatedStatus } from '../cells/words';
import type { Field } from '../formats/format';
import type { ImportedRead } from './entry';
import type { RowCells } from './RowCells';

interface History {
  status: BookStatus;
  reads: ImportedRead[];
  /** The book was given up on an unknown day, which a read cannot say. */
  isStopUndated: boolean;
}

const MAX_READS = 100;
// The comma in "March 5, 2024" is not a separator.
const BETWEEN_READS = /[;\n]|,(?= ?\d+[-/.])/;
const BETWEEN_YEARS = /[;,\n]/;
const START_TO_FINISH = /[|→–]| - /;

/** In an exported table, it stands before the day on which a read was given up. */
export const GIVEN_UP_MARK = '✗ ';

const givenUp = (startedOn: string | null, gaveUpOn: string | null): ImportedRead => ({
  startedOn,
  finishedOn: null,
  finished: false,
  gaveUpOn,
});

function eachRead(row: RowCells, field: Field): readonly string[] {
  const cells = row.all(field);
  if (cells.length === 0 || !cells.some((cell) => BETWEEN_YEARS.test(cell))) return cells;
  return cells
    .flatMap((cell) => cell.split(/^\d{4}[^:]*$/.test(cell) ? BETWEEN_YEARS : BETWEEN_READS))
    .slice(0, MAX_READS)
    .map((text) => text.trim());
}

function datesIn(row: RowCells, field: Field): readonly string[] {
  const texts = eachRead(row, field);
  return texts.length === 0 ? texts : texts.flatMap((text) => row.date(text) ?? []).sort();
}

/** "start → finish", or a finish alone. A finish of "?" is one whose date is unknown. */
function readSpan(row: RowCells, text: string): ImportedRead[] {
  const dashParts = /^(\d{4})?-(\d{4})?$/.test(text) || !/\d-\d\d?(-|$)/.test(text);
  const ends = text.split(START_TO_FINISH.test(text) || !dashParts ? START_TO_FINISH : '-');
  const [start = '', finish = ''] = (ends.length > 1 ? ends : ['', text]).map((end) => end.trim());
  if (finish.startsWith(GIVEN_UP_MARK)) {
    return [givenUp(row.date(start), row.date(finish.slice(GIVEN_UP_MARK.length)))];
  }
  const [startedOn, finishedOn] = [row.date(start), row.date(finish)];
  return startedOn || finish ? [{ startedOn, finishedOn, finished: finish !== '' }] : [];
}

/** Dates known only to the month or year compare by what both know. */
const isNoLater = (date: string, other: string): boolean => date.slice(0, other.length) <= other;

/** A column of dates read may hold a start as well. */
function readFinish(row: RowCells, text: string): ImportedRead {
  const ends = START_TO_FINISH.test(text) ? text.split(START_TO_FINISH) : [];
  const isSpan = ends.length === 2 && /\d{4}|\d[/.]\d+[/.]\d/.test(ends[0] ?? '');
  const span = isSpan ? readSpan(row, text)[0] : undefined;
  return span ?? { startedOn: null, finishedOn: row.date(text), finished: true };
}

function datedReads(
  row: RowCells,
  finishes: readonly string[],
  stated: StatedStatus | undefined,
): ImportedRead[] {
  const spans: ImportedRead[] = [];
  for (const text of eachRead(row, 'reads')) spans.push(...readSpan(row, text));
  if (spans.length > 0) return spans;

  // A finish whose date cannot be read still says that the book was finished.
  const reads = finishes
    .filter((text) => /[1-9]/.test(text) || row.date(text))
    .map((text) => readFinish(row, text));
  for (const start of datesIn(row, 'startedOn')) {
    const ended = reads.find(
      ({ startedOn, finishedOn }) => !startedOn && isNoLater(start, finishedOn ?? start),
    );
    if (ended) ended.startedOn = start;
    else if (stated === 'finished' && reads.length > 0) row.flag('startAfterFinish', start);
    else reads.push({ startedOn: start, finishedOn: null, finished: false });
  }
  return reads;
}

const lastDayOf = (read: ImportedRead): string => read.finishedOn ?? read.startedOn ?? '';

function statusFromDates(row: RowCells, reads: ImportedRead[], isRated: boolean): BookStatus {
  const stoppedOn = datesIn(row, 'stoppedOn').at(-1);
  if (stoppedOn && reads.every((read) => lastDayOf(read) <= stoppedOn)) return 'paused';
  if (reads.some(isOpen)) return 'reading';
  if (reads.at(-1)?.gaveUpOn) return 'paused';
  const wasRead =
    reads.length > 0 ||
    row.count('readCount', MAX_READS) !== null ||
    (isRated && row.conventions.format.ratedMeansRead);
  return wasRead ? 'finished' : 'want';
}

/** The day on which a book was given up is no finish, unless the file has a column for that day. */
function abandonLatest(row: RowCells, reads: ImportedRead[]): ImportedRead[] {
  if (row.conventions.positions.has('stoppedOn') || reads.some(({ finished }) => !finished))
    return reads;
  const earlier = [...reads].sort((a, b) => (lastDayOf(a) < lastDayOf(b) ? -1 : 1));
  const latest = earlier.pop();
  if (!latest || !lastDayOf(latest)) return earlier;
  return [...earlier, givenUp(latest.startedOn, latest.finishedOn)];
}

function addStops(row: RowCells, reads: ImportedRead[]): void {
  for (const day of datesIn(row, 'stoppedOn')) {
    const begun = reads.find((read) => isOpen(read) && isNoLater(read.startedOn ?? day, day));
    if (begun) begun.gaveUpOn = day;
    else reads.unshift(givenUp(null, day));
  }
}

const undated = (finished: boolean): ImportedRead => ({
  startedOn: null,
  finishedOn: null,
  finished,
});

/** A row's status and reads. Reads that the file counts but does not date stay undated. */
export function readHistory(
  row: RowCells,
  labelled: StatedStatus | undefined,
  isRated: boolean,
): History {
  const ends = eachRead(row, 'finishedOn');
  // People write "DNF" or "devam ediyor" where the date would go.
  const remark = ends[0] && !/\d/.test(ends[0]) ? statusNamed(ends[0]) : undefined;
  const stated = labelled ?? remark;
  const dated = datedReads(row, remark ? ends.slice(1) : ends, stated);
  const reads = stated === 'abandoned' ? abandonLatest(row, dated) : dated;
  const status =
    stated === 'abandoned' ? 'paused' : (stated ?? statusFromDates(row, reads, isRated));
  addStops(row, reads);

  // Apps count a read from its start, so the count includes one that has not ended.
  const counted = row.count('readCount', MAX_READS) ?? 1;
  const finishes = status === 'finished' ? counted : counted - 1;
  if (status === 'finished') for (const read of reads) read.finished = !read.gaveUpOn;
  for (let known = reads.filter(({ finished }) => finished).length; known < finishes; known++) {
    reads.unshift(undated(true));
  }
  if (status === 'reading' && !reads.some(isOpen)) reads.push(undated(false));
  const isStopUndated = stated === 'abandoned' && !reads.some(({ gaveUpOn }) => gaveUpOn);
  return { status, reads, isStopUndated };
}
