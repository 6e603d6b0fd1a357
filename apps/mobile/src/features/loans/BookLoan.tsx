import type { FC } from 'react';
import type { BookPartProps } from '../books/detail/bookPart';

export const BookLoan: FC<BookPartProps> = () => null;
