import { typedPassage, type PassageKind } from '@rafta/logic/writing';
import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { PassageEditor } from '@/features/writing/PassageEditor';
import { useOpenedDraft } from '@/features/writing/useOpenedDraft';
import type { ScreenProps } from '@/lib/navigation';

interface Params {
  bookId: string;
  entity: PassageKind;
  /** Absent for a new one. */
  id?: string;
  /** Offered as a new one's page. */
  page?: number;
  from?: 'photo';
}

export function EditPassageScreen({ route }: ScreenProps<Params>): ReactElement {
  const { entity, bookId, id, page = null, from } = route.params;
  const opened = useOpenedDraft({ entity, bookId, id }, (library) =>
    typedPassage(id ? library.row(entity, id) : { text: '', page }),
  );
  return opened ? <PassageEditor {...opened} fromPhoto={from === 'photo'} /> : <Screen />;
}
