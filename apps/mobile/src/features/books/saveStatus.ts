import { changeStatus } from '@rafta/logic/books';
import type { BookStatus } from '@rafta/types';
import dayjs from 'dayjs';
import { save } from '../../state/save';

export function saveStatus(bookId: string, status: BookStatus): Promise<boolean> {
  return save((library) => changeStatus(library, bookId, status, dayjs().format('YYYY-MM-DD')));
}
