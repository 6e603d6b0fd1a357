import type { AppLanguage, Fields } from '@rafta/types';
import { TEXT_CODECS, type FieldType, type FieldTypeValues, type TextCodec } from './fieldTypes';

export interface BookField<Type extends FieldType = FieldType> {
  type: Type;
  /** Its line in the form, lowest first. Fields with the same number stand side by side. */
  form: number;
  /** Its line under "About" on the book's page, lowest first. Without one it is not listed. */
  about?: number;
  /** How much a match counts, from 1 to 31. Without this it is not searched. */
  search?: { weight: number; firstWordWeight?: number };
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

/** The form line of the cover picker, which saves a picture and so has no row. */
export const COVER_FORM_LINE = 60;

// In the order of an export's columns. Add rows at the end, so that no released column moves.
const ROWS = {
  title: {
    type: 'text',
    form: 10,
    search: { weight: 12, firstWordWeight: 14 },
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
    search: { weight: 10 },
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
    form: 80,
    about: 10,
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
    about: 20,
    column: { en: 'Publisher', tr: 'Yayınevi', aliases: 'Yayınevi adı, Yayıncı, Yayın, Yayınları' },
  },
  year: {
    type: 'year',
    form: 50,
    column: {
      en: 'Year',
      tr: 'Basım yılı',
      aliases:
        'Published, Year published, Publication year, Pub year, Date published, Publication date, Yıl, Yılı, Basım yeri ve yılı, Baskı yılı, Yayın yılı, Yayım yılı, Basım tarihi, Yayın tarihi',
    },
  },
  language: {
    type: 'language',
    form: 70,
    about: 40,
    column: { en: 'Language', tr: 'Dil', aliases: 'Languages, Dili, Yayın dili' },
  },
  pageCount: {
    type: 'count',
    form: 50,
    column: {
      en: 'Pages',
      tr: 'Sayfa sayısı',
      aliases:
        'Page count, Number of pages, No of pages, # of pages, Total pages, Sayfa, Sayfa say, Toplam sayfa, Sayfa adedi',
    },
  },
  topics: { type: 'topics', form: 90, about: 50 },
  tags: {
    type: 'tags',
    form: 100,
    about: 60,
    search: { weight: 7 },
    column: {
      en: 'Tags',
      tr: 'Etiketler',
      aliases: 'Tag, Genre, Genres, Category, Etiket, Tür, Türü, Kitap türü, Kategori, Konu',
    },
  },
} satisfies { [Name in keyof StoredBook]?: BookField<TypeHolding<StoredBook[Name]>> };

export type BookFieldName = keyof typeof ROWS;
export type BookDetails = Pick<StoredBook, BookFieldName>;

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

/** The fields on each line of the form, or of the book's page, from the top. */
export function fieldLines(place: 'form' | 'about'): { line: number; names: BookFieldName[] }[] {
  const lineOf = (name: BookFieldName): number | undefined => BOOK_FIELDS[name][place];
  return [...new Set(BOOK_FIELD_NAMES.flatMap((name) => lineOf(name) ?? []))]
    .sort((a, b) => a - b)
    .map((line) => ({ line, names: BOOK_FIELD_NAMES.filter((name) => lineOf(name) === line) }));
}

/** A field as a reader would type it. Empty when it has no value. */
export function fieldText(book: Partial<BookDetails>, name: BookFieldName): string {
  const codec: TextCodec<unknown> = TEXT_CODECS[ROWS[name].type];
  return book[name] === undefined ? '' : codec.print(book[name]);
}
