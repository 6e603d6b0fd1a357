import type { PassageKind } from '@rafta/logic/writing';
import { space } from '@rafta/tokens';
import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/controls/IconButton';
import { Screen } from '@/components/layout/Screen';
import { SearchField } from '@/components/forms/SearchField';
import { Segmented } from '@/components/controls/Segmented';
import { TopBar } from '@/components/layout/TopBar';
import { BookPickerSheet } from '@/entities/book/BookPickerSheet';
import { PassageList } from '@/features/writing/PassageList';
import { useAddPassage } from '@/features/writing/AddQuoteItem';
import { usePassages } from '@/features/writing/usePassages';
import type { ScreenProps } from '@/lib/navigation';
import { useRow } from '@/state/records';
import { useLayout } from '@/theme';

const KINDS = ['quote', 'note'] as const;

interface Params {
  /** Shows one book's quotes or notes, in place of all the reader's quotes. */
  bookId?: string;
  entity?: PassageKind;
}

export function QuotesScreen({ navigation, route }: ScreenProps<Params | undefined>): ReactElement {
  const { t } = useTranslation('writing');
  const { fitsTwoColumns, gutter } = useLayout();
  const entity = route.params?.entity === 'note' ? 'note' : 'quote';
  const book = useRow('book', route.params?.bookId);
  const [typed, setTyped] = useState('');
  const [choosing, setChoosing] = useState(false);
  const query = useDeferredValue(typed.trim());
  const passages = usePassages(entity, query, book?.id);
  const addTo = useAddPassage(entity);
  const add = (): void => (book ? addTo(book.id) : setChoosing(true));

  return (
    <Screen
      scroll={false}
      header={
        <TopBar
          title={book?.title ?? t(`${entity}.tab`)}
          meta={t(`${entity}.count`, { count: passages.shown.length })}
          onBack={navigation.goBack}
          actions={
            <IconButton variant="solid" icon={Plus} label={t(`${entity}.new`)} onPress={add} />
          }
        />
      }
    >
      <View
        style={[
          styles.filters,
          fitsTwoColumns && styles.row,
          { paddingHorizontal: gutter, columnGap: gutter },
        ]}
      >
        <View style={fitsTwoColumns && styles.share}>
          <Segmented
            options={KINDS.map((value) => ({ value, label: t(`${value}.tab`) }))}
            value={entity}
            onChange={(chosen) => navigation.setParams({ entity: chosen })}
          />
        </View>
        <View style={fitsTwoColumns && styles.share}>
          <SearchField label={t(`${entity}.search`)} value={typed} onChangeText={setTyped} />
        </View>
      </View>
      <PassageList {...passages} entity={entity} query={query} withBook={!book} onAdd={add} />
      <BookPickerSheet
        visible={choosing}
        onClose={() => setChoosing(false)}
        onPick={({ id }) => {
          setChoosing(false);
          addTo(id);
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { rowGap: space.md, paddingBottom: space.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  share: { flex: 1 },
});
