import type { FC } from 'react';
import type { BookPartProps } from '../books/detail/bookPart';

export const PdfItem: FC<BookPartProps> = () => null;
