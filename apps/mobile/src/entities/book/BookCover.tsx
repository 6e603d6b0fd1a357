import { hueOf } from '@rafta/logic/shelving';
import type { Book } from '@rafta/types';
import type { ComponentProps, ReactElement } from 'react';
import { Cover } from '@/entities/cover/Cover';
import { useCoverUri } from '@/entities/cover/useCoverUri';

interface Props extends Omit<ComponentProps<typeof Cover>, 'title' | 'byline' | 'hue' | 'uri'> {
  book: Pick<Book, 'title' | 'authors' | 'coverUrl'> & { id?: string };
}

export function BookCover({ book, ...cover }: Props): ReactElement {
  const uri = useCoverUri(book);
  return (
    <Cover title={book.title} byline={book.authors[0]} hue={hueOf(book)} uri={uri} {...cover} />
  );
}
