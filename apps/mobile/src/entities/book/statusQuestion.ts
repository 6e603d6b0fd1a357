import { statusQuestion, type StatusAnswer, type StatusQuestion } from '@rafta/logic/reading';
import type { Book, BookStatus } from '@rafta/types';
import { create } from 'zustand';
import { currentLibrary } from '@/state/records';
import { currentToday } from '@/state/today';

interface Asked {
  book: Book;
  status: BookStatus;
  question: StatusQuestion;
  /** Where a correction takes the book back to. */
  page: number;
  onAnswer: (answer: StatusAnswer, page: number) => unknown;
}

/** `asked` stays while its sheet slides away. */
export const useStatusQuestion = create<{ asked?: Asked; visible: boolean }>(() => ({
  visible: false,
}));

/** Asks what this change of status means, if it could mean two things. Tells whether it asked. */
export function askAboutStatus(
  book: Book,
  status: BookStatus,
  onAnswer: Asked['onAnswer'],
): boolean {
  const found = statusQuestion(currentLibrary(), book, status, currentToday().zone);
  if (found)
    useStatusQuestion.setState({ asked: { ...found, book, status, onAnswer }, visible: true });
  return found !== null;
}
