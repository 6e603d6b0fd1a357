import BookOpenText from 'lucide-react-native/icons/book-open-text';
import Camera from 'lucide-react-native/icons/camera';
import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import Sparkles from 'lucide-react-native/icons/sparkles';

export const KINDS = {
  recommend: { icon: Sparkles, route: 'Recommend' },
  summary: { icon: BookOpenText, route: 'Summary' },
  ask: { icon: MessageSquareQuote, route: 'AskNotes' },
  shelf_photo: { icon: Camera, route: 'ShelfPhoto' },
} as const;
