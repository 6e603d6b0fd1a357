import type { Book } from '@rafta/types';

/**
 * Only printed books that are at home stand on shelves or in Unplaced. Takes a stored record's
 * fields too, which lack both until they are set.
 */
export const isShelvable = ({
  format = 'print',
  ownership = 'owned',
}: Partial<Pick<Book, 'format' | 'ownership'>>): boolean =>
  format === 'print' && (ownership === 'owned' || ownership === 'borrowed');
