import { FILTER_FIELDS, type PageField } from '@rafta/logic/collection';
import type { Book } from '@rafta/types';
import { countBy } from 'es-toolkit';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import { useNavigation } from '@/lib/navigation';
import { useLibrary } from '@/state/records';

interface Props {
  field: PageField;
  name: string;
  books: readonly Book[];
}

/** The bookcases that hold a page's books, the fullest first. Each opens with them lit. */
export function BookcaseChips({ field, name, books }: Props): ReactElement | null {
  const { t } = useTranslation('names');
  const navigation = useNavigation();
  const library = useLibrary();
  const counts = countBy(
    books,
    ({ shelfId }) => library.row('shelf', shelfId ?? '')?.bookcaseId ?? '',
  );
  const bookcases = Object.entries(counts)
    .sort((a, b) => b[1] - a[1])
    .flatMap(([id]) => library.row('bookcase', id) ?? []);
  const lit = field === 'translators' ? { query: name } : { [FILTER_FIELDS[field]]: name };
  if (bookcases.length === 0) return null;
  return (
    <ChipRow bleed label={t('showOnShelves')}>
      {bookcases.map(({ id, name: label }) => (
        <Chip
          key={id}
          icon={MapPin}
          label={label}
          count={counts[id]}
          onPress={() => navigation.push('Bookcase', { bookcaseId: id, ...lit })}
        />
      ))}
    </ChipRow>
  );
}
