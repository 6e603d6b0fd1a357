import type { Library } from '@rafta/logic/sync';
import { useLibrary } from '@/state/records';

/** The library, anew whenever furniture or a book changes. */
export const useShelving = (): Library => useLibrary('room', 'bookcase', 'shelf', 'book');
