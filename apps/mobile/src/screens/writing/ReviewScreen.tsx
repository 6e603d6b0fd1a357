import { NO_REVIEW, reviewOf } from '@rafta/logic/writing';
import { pick } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { ReviewEditor } from '@/features/writing/ReviewEditor';
import { useOpenedDraft } from '@/features/writing/useOpenedDraft';
import type { ScreenProps } from '@/lib/navigation';

export function ReviewScreen({ route }: ScreenProps<{ bookId: string }>): ReactElement {
  const { bookId } = route.params;
  const opened = useOpenedDraft({ entity: 'review', bookId }, (library) =>
    pick(reviewOf(library, bookId) ?? NO_REVIEW, ['feeling', 'stars', 'text']),
  );
  return opened ? <ReviewEditor {...opened} /> : <Screen />;
}
