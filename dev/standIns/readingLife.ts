import { libraryOf } from '@rafta/logic/sync';
import { demoLibrary } from '../demo/demoLibrary';
import { readingHistory } from '../demo/readingHistory';
import { pushEdits } from '../harness/pushEdits';
import type { StandIn } from './standIn';

export const readingLife: StandIn = {
  seed(_client, reader) {
    const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
    const books = libraryOf(demoLibrary()).rows('book');
    return pushEdits(reader, readingHistory(books, Date.now(), timeZone));
  },
};
