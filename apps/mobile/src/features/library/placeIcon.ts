import { isShelvable } from '@rafta/logic/shelving';
import type { Book } from '@rafta/types';
import type { LucideIcon } from 'lucide-react-native';
import BookDashed from 'lucide-react-native/icons/book-dashed';
import Headphones from 'lucide-react-native/icons/headphones';
import Inbox from 'lucide-react-native/icons/inbox';
import MapPin from 'lucide-react-native/icons/map-pin';
import Tablet from 'lucide-react-native/icons/tablet';

const OFF_SHELF = { print: BookDashed, ebook: Tablet, audiobook: Headphones };

export function placeIcon(book: Book): LucideIcon {
  if (!isShelvable(book)) return OFF_SHELF[book.format];
  return book.shelfId ? MapPin : Inbox;
}
