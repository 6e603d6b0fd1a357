import { bookFormValues, type BookDetails } from '@rafta/logic/books';
import { isbnsOn, type ImprintLine } from '@rafta/logic/imprint';
import type { NewBook } from '@rafta/logic/shelving';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useStore } from 'zustand';
import { useNavigation } from '@/lib/navigation';
import { useBookForm, type BookForm } from '@/entities/book/form/useBookForm';
import { useFormFiller, type FormFiller } from '@/entities/book/imprint/useFormFiller';
import type { CoverChoice } from '@/entities/cover/saveCover';
import { useDiscardGuard } from '@/components/sheets/useDiscardGuard';
import type { Destination } from '@/entities/shelf/DestinationRow';
import { useRow } from '@/state/records';
import { saveMove } from '@/state/undo';
import { completeLater } from './laterDetails';
import { ownedBy, saveNewBook } from './saveNewBook';
import { createScanRun, placeWaitingScans, type Scan, type ScanRun } from './scanRun';
import { useNeedsPro } from '@/entities/plan/useNeedsPro';
import { useShowPlacement } from './useShowPlacement';

export const ADD_TABS = ['search', 'scan', 'manual'] as const;
type AddTab = (typeof ADD_TABS)[number];

export interface AddOptions {
  shelfId?: string;
  tab?: AddTab;
  query?: string;
  /** Returns to the screen that asked for a book, once it is added. */
  after?: 'back';
}

interface Choices {
  tab: AddTab;
  destination: Destination;
  /** The housemate in whose name books are added. */
  ownerId: string | null;
  query: string;
  keepScanning: boolean;
  cover: CoverChoice;
  /** The ISBN that no catalogue knew, which brought the reader to the form. */
  unknownIsbn?: string;
  /** The form was filled from the volume before. */
  continuesSet?: boolean;
  /** Counts up, so that a photo still being read for one book never fills the next. */
  booksEntered: number;
  /** The page that the scanner last read. It fills the form if no catalogue knows its ISBN. */
  scannedPage?: ImprintLine[];
}

/** What the three tabs share, and what outlives a change of tab. */
export interface AddFlow extends Choices {
  form: BookForm;
  filler: FormFiller;
  needsPro: boolean;
  run: ScanRun;
  scans: Scan[];
  set(change: Partial<Choices> | ((choices: Choices) => Partial<Choices>)): void;
  /** Books scanned while no shelf was chosen go there too. */
  chooseDestination(shelfId: string | null): Promise<void>;
  /** Adds a found book. With a shelf chosen the reader stays, to add the next. */
  addFound(book: NewBook): Promise<void>;
  enterByHand(known: { title?: string; isbn?: string }): void;
  /** Empties the form, but for what the next volume of a set starts with. */
  startNext(volume: Partial<BookDetails> | null): void;
  leaveToPlace(bookId: string): void;
}

export function useAddFlow(params: AddOptions | undefined): AddFlow {
  const navigation = useNavigation();
  const form = useBookForm(bookFormValues());
  const filler = useFormFiller(form);
  const [choices, setChoices] = useState<Choices>({
    tab: ADD_TABS.find((tab) => tab === params?.tab) ?? 'search',
    destination: params?.shelfId,
    ownerId: null,
    query: params?.query ?? '',
    keepScanning: false,
    cover: undefined,
    booksEntered: 0,
  });
  const [run] = useState(createScanRun);
  const { scans } = useStore(run);
  const ownerId = useRow('housemate', choices.ownerId)?.id ?? null;
  const needsPro = useNeedsPro() && ownerId === null;
  const isDirty = useFormState(form).isDirty || choices.cover !== undefined;
  const leave = useDiscardGuard(isDirty);
  const goesBack = params?.after === 'back';
  const showOnShelf = useShowPlacement(choices.destination);
  const showPlacement = goesBack ? navigation.goBack : showOnShelf;
  const set: AddFlow['set'] = (change) =>
    setChoices((before) => ({
      ...before,
      ...(typeof change === 'function' ? change(before) : change),
    }));

  return {
    ...choices,
    ownerId,
    form,
    filler,
    needsPro,
    run,
    scans,
    set,
    async chooseDestination(destination) {
      set({ destination });
      if (choices.destination === undefined && scans.length > 0)
        await saveMove((library) => placeWaitingScans(library, run, destination));
    },
    async addFound(book) {
      if (needsPro) return navigation.navigate('Paywall');
      const bookId = await saveNewBook(ownedBy(ownerId, book), choices.destination ?? null);
      if (!bookId) return;
      await completeLater(bookId);
      if (goesBack || choices.destination === undefined) showPlacement(bookId);
    },
    enterByHand(known) {
      const isAnotherBook = known.isbn && ![known.isbn, ''].includes(form.getValues('isbn'));
      if (isAnotherBook) filler.clear();
      if (!isDirty) form.reset(bookFormValues(known));
      else if (known.isbn) form.setValue('isbn', known.isbn);
      set({ tab: 'manual', unknownIsbn: known.isbn, continuesSet: false });
      const page = choices.scannedPage ?? [];
      if (isbnsOn(page).includes(known.isbn ?? '')) void filler.fillFrom(page);
    },
    startNext(volume) {
      filler.clear();
      set({ booksEntered: choices.booksEntered + 1 });
      set({ cover: undefined, unknownIsbn: undefined, continuesSet: volume !== null });
      form.setFocus('title');
      // The next book on a shelf is usually in the same language.
      const known = volume ?? { language: form.getValues('language') };
      form.reset(bookFormValues(known), { keepFieldsRef: true });
    },
    leaveToPlace: (bookId) => leave(() => showPlacement(bookId)),
  };
}
