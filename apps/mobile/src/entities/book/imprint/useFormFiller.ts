import { bookFormValues, type BookFormValues } from '@rafta/logic/books';
import {
  asInputs,
  doubtfulInputs,
  IMPRINT_FIELDS,
  inputsToFill,
  knownNames,
  readImprint,
  readLineAs,
  untouchedFields,
  type Filled,
  type ImprintField,
  type ImprintLine,
  type KnownNames,
} from '@rafta/logic/imprint';
import { uniqBy } from 'es-toolkit';
import { useState } from 'react';
import { runTask } from '@/lib/scheduler';
import { currentLibrary } from '@/state/records';
import type { BookForm } from '../form/useBookForm';

interface Pages {
  /** Of every page that was read for this book, the latest first. */
  lines: ImprintLine[];
  filled: Filled;
  known?: KnownNames;
}

const NO_PAGES: Pages = { lines: [], filled: {} };

/** Puts what photographed pages say into a book's form. */
export interface FormFiller extends Pages {
  form: BookForm;
  doubtful: Partial<BookFormValues>;
  /** Gives the number of details that the page held. */
  fillFrom(page: ImprintLine[]): Promise<number>;
  /** What a line would put into a field. */
  offer(field: ImprintField, line: ImprintLine): Filled;
  fill(inputs: Filled): void;
  /** Forgets the pages, and empties the fields that still hold their values. */
  clear(): void;
}

export function useFormFiller(form: BookForm): FormFiller {
  const [pages, setPages] = useState(NO_PAGES);

  function fill(inputs: Filled): void {
    for (const field of IMPRINT_FIELDS) {
      const input = inputs[field];
      if (!input) continue;
      form.setValue(field, input.value, { shouldDirty: true });
      form.clearErrors(field);
    }
    setPages((before) => ({ ...before, filled: { ...before.filled, ...inputs } }));
  }

  return {
    ...pages,
    form,
    doubtful: doubtfulInputs(pages.filled),
    fill,
    async fillFrom(page) {
      const known = await runTask(knownNames(currentLibrary().rows('book')));
      const imprint = readImprint(page, new Date().getFullYear(), known);
      fill(inputsToFill(form.getValues(), pages.filled, imprint));
      setPages((before) => ({
        ...before,
        known,
        lines: uniqBy([...page, ...before.lines], ({ text }) => text),
      }));
      return Object.keys(imprint).length;
    },
    offer: (field, line) => asInputs(readLineAs(field, line, pages.lines, pages.known)),
    clear() {
      const blank = bookFormValues();
      for (const field of untouchedFields(form.getValues(), pages.filled))
        form.setValue(field, blank[field], { shouldDirty: true });
      setPages(NO_PAGES);
    },
  };
}
