import type { ShelfLocation } from '@rafta/logic/shelving';
import { xor } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Checkbox } from '@/components/controls/Checkbox';
import { Section } from '@/components/layout/Section';
import { useLibrary } from '@/state/records';

interface Props {
  title: string;
  rows: readonly ShelfLocation[];
  nameRow: (place: ShelfLocation) => string;
  uncheckedIds: readonly string[];
  onChange: (uncheckedIds: string[]) => void;
}

export function RowChecklist({
  title,
  rows,
  nameRow,
  uncheckedIds,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation(['moving', 'shelf']);
  const library = useLibrary();
  const action =
    uncheckedIds.length > 0
      ? { label: t('all'), onPress: (): void => onChange([]) }
      : { label: t('none'), onPress: (): void => onChange(rows.map(({ shelf }) => shelf.id)) };
  return (
    <Section title={title} action={rows.length > 1 ? action : undefined}>
      <View>
        {rows.map((place) => (
          <Checkbox
            key={place.shelf.id}
            label={nameRow(place)}
            description={t('shelf:books', { count: library.count('book', place.shelf.id) })}
            checked={!uncheckedIds.includes(place.shelf.id)}
            onChange={() => onChange(xor(uncheckedIds, [place.shelf.id]))}
          />
        ))}
      </View>
    </Section>
  );
}
