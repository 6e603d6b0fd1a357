import type { FC } from 'react';
import type { BookPartProps } from '../books/detail/bookPart';

export const LendItem: FC<BookPartProps> = () => null;
