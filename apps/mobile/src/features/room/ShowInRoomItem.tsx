import type { FC } from 'react';
import type { BookPartProps } from '../books/detail/bookPart';

export const ShowInRoomItem: FC<BookPartProps> = () => null;
