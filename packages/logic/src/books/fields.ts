import { RECORD_KINDS, type AppLanguage, type Fields } from '@rafta/types';
import { TEXT_CODECS, type FieldType, type FieldTypeValues, type TextCodec } from './fieldTypes';

/** The parts of the form that stay folded until they are opened. */
export const FIELD_GROUPS = ['edition', 'copy', 'acquisition', 'labels'] as const;
export type FieldGroup = (typeof FIELD_GROUPS)[number];

type Companion = 'printedYear' | 'pagination' | 'currency';

export interface BookField<Type extends FieldType = FieldType> {
  type: Type;
  /** A second stored field that the same input fills. */
  companion?: Companion;
  /** Without one it is in the short form. */
  group?: FieldGroup;
  /** Its line in the form, lowest first. Fields with the same number stand side by side. */
  form: number;
  /** The form offers it only for a book that the reader does not have. */
  onceGone?: true;
  /** Its line under "Details" on the book's page, lowest first. */
  about?: number;
  /** Its line under "This copy" on the book's page. */
  aboutCopy?: number;
  /** Typing in it suggests what the reader's other books hold. */
  suggests?: true;
  /** The next volume of a set starts with the same value. */
  sameInSet?: true;
  /**
   * How much a match counts, from 1 to 31. Without this it is not searched. The words of an `indexed`
   * field are found first during a start.
   */
  search?: { weight: number; firstWordWeight?: number; indexed?: true };
  /** Its header in an exported table, by language. Without this it has no column. */
  column?: Record<AppLanguage, string> & {
    /** Other headers that an import knows it by, with commas between them. */
    aliases?: string;
    /** For names: the roles that mark a person in another column as one of these. */
    roles?: string;
  };
}

type StoredBook = Fields<'book'>;

type TypeHolding<Value> = {
  [Type in FieldType]: [Value] extends [FieldTypeValues[Type]] ? Type : never;
}[FieldType];

// In the order of an export's columns. Add rows at the end, so that no released column moves.
const ROWS = {
  title: {
    type: 'text',
    form: 10,
    search: { weight: 12, firstWordWeight: 14, indexed: true },
    column: {
      en: 'Title',
      tr: 'Kitap adı',
      aliases:
        'Book, Books, Book title, Book name, Kitap, Kitaplar, Kitabın adı, Kitap ismi, Kitabın ismi, Kitap başlığı, Eser, Eser adı, Eser ismi, Eserin adı, Başlık',
    },
  },
  authors: {
    type: 'names',
    form: 20,
    suggests: true,
    sameInSet: true,
    search: { weight: 10, indexed: true },
    column: {
      en: 'Authors',
      tr: 'Yazar',
      aliases:
        'Author, Author name, Author first name, Author first, First name, Writer, Yazarı, Yazarlar, Yazar adı, Yazarın adı, Yazar ismi, Yazar adı soyadı, Yazarın adı soyadı, Kitabın yazarı, Müellif',
      roles: 'author, co-author, joint author, yazar',
    },
  },
  translators: {
    type: 'names',
    group: 'edition',
    form: 110,
    about: 10,
    suggests: true,
    sameInSet: true,
    search: { weight: 6 },
    column: {
      en: 'Translators',
      tr: 'Çevirmen',
      aliases: 'Translator, Translated by, Çevirmeni, Çevirmenler, Çeviren, Çeviri, Mütercim',
      roles: 'translator, translation, trans, çevirmen, çeviren, çev',
    },
  },
  isbn: {
    type: 'isbn',
    form: 30,
    about: 30,
    search: { weight: 10 },
    column: {
      en: 'ISBN',
      tr: 'ISBN',
      aliases: 'ISBN10, ISBN13, ISBN no, ISBN numarası, EAN, Barcode, Barkod, Barkod no',
    },
  },
  publisher: {
    type: 'text',
    form: 40,
    suggests: true,
    sameInSet: true,
    search: { weight: 4 },
    column: { en: 'Publisher', tr: 'Yayınevi', aliases: 'Yayınevi adı, Yayıncı, Yayın, Yayınları' },
  },
  year: {
    type: 'year',
    companion: 'printedYear',
    form: 50,
    about: 24,
    column: {
      en: 'Year',
      tr: 'Basım yılı',
      aliases:
        'Published, Year published, Publication year, Pub year, Date published, Publication date, Publish date, Published date, Publish year, Published year, Release date, Release year, Yıl, Yılı, Basım yeri ve yılı, Baskı yılı, Yayın yılı, Yayım yılı, Basım tarihi, Yayın tarihi',
    },
  },
  language: {
    type: 'language',
    group: 'edition',
    form: 140,
    about: 40,
    sameInSet: true,
    column: { en: 'Language', tr: 'Dil', aliases: 'Languages, Dili, Yayın dili' },
  },
  pageCount: {
    type: 'pages',
    companion: 'pagination',
    form: 50,
    about: 26,
    column: {
      en: 'Pages',
      tr: 'Sayfa sayısı',
      aliases:
        'Page count, Number of pages, Num pages, No of pages, # of pages, Total pages, Sayfa, Sayfa say, Toplam sayfa, Sayfa adedi',
    },
  },
  tags: {
    type: 'tags',
    group: 'labels',
    form: 410,
    about: 60,
    suggests: true,
    sameInSet: true,
    search: { weight: 7 },
    column: {
      en: 'Tags',
      tr: 'Etiketler',
      aliases: 'Tag, Genre, Genres, Category, Etiket, Tür, Türü, Kitap türü, Kategori, Konu',
    },
  },
  topics: {
    type: 'topics',
    group: 'labels',
    form: 400,
    about: 50,
    sameInSet: true,
    column: { en: 'Topics', tr: 'Konular' },
  },
  series: {
    type: 'series',
    group: 'edition',
    form: 100,
    suggests: true,
    search: { weight: 8 },
    column: {
      en: 'Series',
      tr: 'Seri',
      aliases: 'Series name, Series title, Seri adı, Serisi, Dizi, Dizi adı',
    },
  },
  originalTitle: {
    type: 'text',
    group: 'edition',
    form: 120,
    about: 5,
    search: { weight: 9 },
    column: {
      en: 'Original title',
      tr: 'Özgün adı',
      aliases: 'Orijinal adı, Orijinal ismi, Özgün ad',
    },
  },
  edition: {
    type: 'text',
    group: 'edition',
    form: 130,
    about: 20,
    sameInSet: true,
    column: {
      en: 'Edition',
      tr: 'Baskı',
      aliases: 'Printing, Baskı no, Baskı sayısı, Kaçıncı baskı',
    },
  },
  format: {
    type: 'choice',
    group: 'copy',
    form: 200,
    aboutCopy: 10,
    sameInSet: true,
    column: { en: 'Format', tr: 'Biçim' },
  },
  ownership: {
    type: 'choice',
    group: 'copy',
    form: 210,
    aboutCopy: 20,
    sameInSet: true,
    column: { en: 'Ownership', tr: 'Sahiplik' },
  },
  binding: {
    type: 'choice',
    group: 'copy',
    form: 220,
    aboutCopy: 30,
    sameInSet: true,
    column: { en: 'Binding', tr: 'Cilt türü', aliases: 'Cover type, Cilt tipi, Kapak türü' },
  },
  condition: {
    type: 'choice',
    group: 'copy',
    form: 230,
    aboutCopy: 40,
    sameInSet: true,
    column: { en: 'Condition', tr: 'Kondisyon', aliases: 'Fiziksel durum' },
  },
  signed: {
    type: 'flag',
    group: 'copy',
    form: 240,
    aboutCopy: 50,
    column: { en: 'Signed', tr: 'İmzalı', aliases: 'Autographed, İmzalı mı' },
  },
  acquiredOn: {
    type: 'date',
    group: 'acquisition',
    form: 300,
    aboutCopy: 60,
    sameInSet: true,
    column: {
      en: 'Date acquired',
      tr: 'Edinme tarihi',
      aliases:
        'Acquired, Acquired on, Purchase date, Date purchased, Alış tarihi, Alım tarihi, Alındığı tarih, Satın alma tarihi',
    },
  },
  acquiredFrom: {
    type: 'text',
    group: 'acquisition',
    form: 310,
    aboutCopy: 70,
    suggests: true,
    sameInSet: true,
    column: {
      en: 'Acquired from',
      tr: 'Edinildiği yer',
      aliases:
        'Bought from, Purchased from, Purchase place, Alındığı yer, Nereden alındı, Kimden alındı',
    },
  },
  price: {
    type: 'money',
    companion: 'currency',
    group: 'acquisition',
    form: 320,
    aboutCopy: 80,
    column: {
      en: 'Price',
      tr: 'Fiyat',
      aliases: 'Price paid, Purchase price, Cost, Fiyatı, Alış fiyatı',
    },
  },
  copyNote: {
    type: 'paragraph',
    group: 'copy',
    form: 250,
    aboutCopy: 90,
    column: { en: 'Copy note', tr: 'Nüsha notu' },
  },
  reference: {
    type: 'flag',
    group: 'labels',
    form: 420,
    about: 70,
    sameInSet: true,
    column: { en: 'Reference book', tr: 'Başvuru kitabı' },
  },
  partedOn: {
    type: 'date',
    group: 'copy',
    form: 212,
    onceGone: true,
    column: { en: 'Date parted with', tr: 'Elden çıkış tarihi' },
  },
  partedTo: {
    type: 'text',
    group: 'copy',
    form: 214,
    onceGone: true,
    suggests: true,
    column: { en: 'Went to', tr: 'Kime gitti' },
  },
} satisfies { [Name in keyof StoredBook]?: BookField<TypeHolding<StoredBook[Name]>> };

export type BookFieldName = keyof typeof ROWS;
export type BookDetails = Pick<StoredBook, BookFieldName | Companion>;

/** The names of the fields whose row has this shape, such as `{ type: 'names' }`. */
export type BookFieldWith<Shape> = {
  [Name in BookFieldName]: (typeof ROWS)[Name] extends Shape ? Name : never;
}[BookFieldName];
export type BookColumn = BookFieldWith<{ column: object }>;

/** The details that describe a book. The form, its page, search, import and export read this. */
export const BOOK_FIELDS: { [Name in BookFieldName]: (typeof ROWS)[Name] & BookField } = ROWS;

export const BOOK_FIELD_NAMES = Object.keys(ROWS) as BookFieldName[];

export const isBookColumn = (name: string): name is BookColumn =>
  (ROWS as Partial<Record<string, BookField>>)[name]?.column !== undefined;

export const BOOK_COLUMNS = BOOK_FIELD_NAMES.filter(isBookColumn);

/** `BOOK_COLUMNS`, with other columns inserted after those named. */
export const bookColumnsWith = <Other>(
  after: Partial<Record<BookColumn, readonly Other[]>>,
): (BookColumn | Other)[] => BOOK_COLUMNS.flatMap((name) => [name, ...(after[name] ?? [])]);

export interface FieldLine {
  line: number;
  names: BookFieldName[];
}

/** The fields on each line of the form, or of the book's page, from the top. */
export function fieldLines(place: 'form' | 'about' | 'aboutCopy'): FieldLine[] {
  const lineOf = (name: BookFieldName): number | undefined => BOOK_FIELDS[name][place];
  return [...new Set(BOOK_FIELD_NAMES.flatMap((name) => lineOf(name) ?? []))]
    .sort((a, b) => a - b)
    .map((line) => ({ line, names: BOOK_FIELD_NAMES.filter((name) => lineOf(name) === line) }));
}

/** A field as a reader would type it. Empty when it has no value. */
export function fieldText(book: Partial<BookDetails>, name: BookFieldName): string {
  const { type, companion }: BookField = ROWS[name];
  const codec: TextCodec<unknown> = TEXT_CODECS[type];
  return book[name] === undefined ? '' : codec.print(book[name], companion && book[companion]);
}

/** A field together with its companion, if it has one. */
export function withCompanion<Name extends string>(name: Name): (Name | Companion)[] {
  const companion = (ROWS as Partial<Record<string, BookField>>)[name]?.companion;
  return companion ? [name, companion] : [name];
}

/** Whether a field says more than its default does. */
export const hasDetail = (book: Partial<BookDetails>, name: BookFieldName): boolean =>
  book[name] !== undefined && fieldText(book, name) !== fieldText(RECORD_KINDS.book.defaults, name);
