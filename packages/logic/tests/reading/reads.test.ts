import { describe, expect, it } from 'vitest';
import { periodOf, todayAt } from '../../src/dates';
import {
  changeStatus,
  datePartsOf,
  deleteRead,
  readFormSchema,
  readsOf,
  summaryYears,
  totalsIn,
  yearSummary,
} from '../../src/reading';
import { BOOK, ISTANBUL, on, put, sitting, withBook } from './support';

const mark = (library, status, date) => library.edit(changeStatus(library, BOOK, status, on(date)));
const reads = (library) => readsOf(library, library.row('book', BOOK), ISTANBUL);
const dates = (library) =>
  reads(library).map(({ startedOn, finishedOn }) => [startedOn, finishedOn]);
const finishedIn = (finishedOn, bookId = BOOK) =>
  put('read', { bookId, finished: true, finishedOn });
const finishes = (library, period) => totalsIn(library, periodOf(period), ISTANBUL).finishes.length;

describe('reading again', () => {
  it('keeps the earlier read, and counts one book, two reads and both sets of pages', () => {
    const library = withBook([sitting('2027-03-02T20:00+03:00', 60, { toPage: 50 })]);
    mark(library, 'reading', '2027-03-01');
    mark(library, 'finished', '2027-03-03');
    mark(library, 'reading', '2027-03-04');
    expect(library.row('book', BOOK).currentPage).toBe(0);
    mark(library, 'finished', '2027-03-05');
    expect(dates(library)).toEqual([
      ['2027-03-01', '2027-03-03'],
      ['2027-03-04', '2027-03-05'],
    ]);
    const summary = yearSummary(library, '2027', ISTANBUL);
    expect([summary.books.length, summary.finishes.length, summary.pages]).toEqual([1, 2, 400]);
  });

  it('keeps the undated read of a book that was only marked finished', () => {
    const library = withBook([], { status: 'finished' });
    mark(library, 'reading', '2027-03-04');
    expect(reads(library)).toMatchObject([
      { finished: true, finishedOn: null },
      { finished: false },
    ]);
    expect(finishes(library, '2027')).toBe(0);
  });

  it('works after a read was deleted', () => {
    const library = withBook();
    mark(library, 'finished', '2027-03-03');
    library.edit(deleteRead(library, reads(library)[0]));
    expect(library.row('book', BOOK)).toMatchObject({ status: 'want', currentPage: 0 });
    mark(library, 'finished', '2027-03-05');
    expect(dates(library)).toEqual([[null, '2027-03-05']]);
  });
});

describe('one read stays one', () => {
  it('through pauses', () => {
    const library = withBook();
    ['reading', 'paused', 'reading', 'finished', 'paused', 'finished'].forEach((status, day) =>
      mark(library, status, `2027-03-0${day + 1}`),
    );
    expect(dates(library)).toEqual([['2027-03-01', '2027-03-04']]);
  });

  it('when two devices finish the book while apart', () => {
    const library = withBook();
    library.edit(
      ['2027-03-03', '2027-03-04'].flatMap((date) =>
        changeStatus(library, BOOK, 'finished', on(date)),
      ),
    );
    expect(finishes(library, '2027')).toBe(1);
  });
});

describe('a finish date', () => {
  const submit = (startedOn, finishedOn) =>
    readFormSchema('2027-01-07').safeParse({
      startedOn: datePartsOf(startedOn, '2027-01-07'),
      finishedOn: datePartsOf(finishedOn, '2027-01-07'),
    });

  it.each(['2027-01-01', '2026-12', '2014', null])('comes back from its form as %s', (date) => {
    expect(submit(null, date).data).toEqual({ startedOn: null, finishedOn: date });
  });

  it.each([
    ['2026-05-09', '2026', undefined],
    ['2026-05-09', '2026-04', 'order'],
    [null, '2027-02', 'future'],
    [null, '0014', 'year'],
    ['2026', 'soon', 'year'],
  ])('from %s to %s has the problem %s', (start, end, problem) => {
    expect(submit(start, end).error?.issues[0].message).toBe(problem);
  });

  it('is the local one just after midnight', () => {
    const library = withBook();
    library.edit(
      changeStatus(library, BOOK, 'finished', todayAt(Date.parse('2026-12-31T21:30Z'), ISTANBUL)),
    );
    expect([finishes(library, '2026'), finishes(library, '2027')]).toEqual([0, 1]);
  });

  it('known to the year counts in that year and in no month', () => {
    const library = withBook([finishedIn('2014')]);
    expect(['2014', '2014-01', '2014-12'].map((period) => finishes(library, period))).toEqual([
      1, 0, 0,
    ]);
  });

  it('is not moved by a later quote or session', () => {
    const later = [
      put('quote', { bookId: BOOK, text: 'Bir satır', createdAt: '2027-02-01T10:00:00Z' }),
      sitting('2027-02-01T20:00Z', 5, { fromPage: 198, toPage: 200 }),
    ];
    const library = withBook([finishedIn('2019'), ...later], { status: 'finished' });
    expect(finishes(library, '2027')).toBe(0);
  });

  it('comes from the session that reached the last page, where no read was written', () => {
    const library = withBook([sitting('2027-02-01T20:00Z', 50, { fromPage: 150, toPage: 200 })], {
      status: 'finished',
    });
    expect(totalsIn(library, periodOf('2027-02'), ISTANBUL)).toMatchObject({
      pages: 200,
      finishes: [{ finishedOn: '2027-02-01' }],
    });
  });
});

describe('the year in reading', () => {
  it('opens on 1 December, and earlier years stay open', () => {
    const library = withBook([finishedIn('2014'), sitting('2027-02-01T20:00Z', 50)]);
    expect(summaryYears(library, on('2027-11-30'))).toEqual(['2014']);
    expect(summaryYears(library, on('2027-12-01'))).toEqual(['2027', '2014']);
  });

  it('holds only that year’s authors, feelings, quotes and streak', () => {
    const other = put('book', {
      title: 'Beş Şehir',
      authors: ['Orhan Veli', 'TANPINAR'],
      translators: ['Ruth Christie'],
    });
    const library = withBook(
      [
        other,
        finishedIn('2027-01-05'),
        finishedIn('2027-06', other.entityId),
        put('review', { bookId: BOOK, feeling: 'moved' }),
        put('review', { bookId: other.entityId }),
        put('quote', { bookId: BOOK, text: 'Eski yıl', createdAt: '2026-12-31T20:30:00Z' }),
        put('quote', { bookId: BOOK, text: 'Yeni yıl', createdAt: '2026-12-31T21:30:00Z' }),
        ...['2026-12-31', '2027-01-01', '2027-01-02'].map((date) => sitting(`${date}T10:00Z`, 30)),
      ],
      { authors: ['Tanpınar'] },
    );
    expect(yearSummary(library, '2027', ISTANBUL)).toMatchObject({
      seconds: 3600,
      bestStreak: 2,
      authors: [
        { name: 'Tanpınar', count: 2 },
        { name: 'Orhan Veli', count: 1 },
      ],
      feelings: [{ name: 'moved', count: 1 }],
      quotes: [{ text: 'Yeni yıl' }],
    });
  });
});
