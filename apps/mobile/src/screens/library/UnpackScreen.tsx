import { packedRows, trashEmptiedBoxes, unpack } from '@rafta/logic/moving';
import { groupBy, partition, sumBy } from 'es-toolkit';
import PackageOpen from 'lucide-react-native/icons/package-open';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BusyButton } from '@/components/controls/BusyButton';
import { Switch } from '@/components/controls/Switch';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Notice } from '@/components/feedback/Notice';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { MissingFurniture } from '@/features/library/furniture/MissingFurniture';
import { usePiece, type PieceParams } from '@/features/library/furniture/usePiece';
import { PackedRows, type Destinations } from '@/features/library/moving/PackedRows';
import { useMayChange } from '@/entities/selection/useMayChange';
import type { ScreenProps } from '@/lib/navigation';
import { useLibrary } from '@/state/records';
import { saveWithUndo } from '@/state/undo';

export function UnpackScreen({ route, navigation }: ScreenProps<PieceParams>): ReactElement {
  const { furniture, furnitureId } = route.params;
  const { t } = useTranslation('moving');
  const library = useLibrary();
  const mayChange = useMayChange();
  const { name, rows: places } = usePiece({ entity: furniture, id: furnitureId });
  const [destinations, setDestinations] = useState<Destinations>({});
  const [removesBoxes, setRemovesBoxes] = useState(true);
  if (!name) return <MissingFurniture />;

  const header = <TopBar title={t('unpack.title')} meta={[{ name }]} onBack={navigation.goBack} />;
  const boxes = places.filter(({ kind }) => kind === 'box');
  const rows = packedRows(library, boxes).map((row) => ({
    ...row,
    shelfId: library.row('shelf', destinations[row.key] ?? '')?.id ?? row.shelfId,
  }));
  if (rows.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState icon={PackageOpen} title={t('unpack.emptyTitle')} message={t('unpack.empty')} />
      </Screen>
    );
  }

  const [going, staying] = partition(rows, ({ shelfId }) => shelfId !== null);
  const books = going.flatMap((row) => row.books);
  const submit = async (): Promise<void> => {
    if (!books.every(({ id }) => mayChange([id]))) return;
    const saved = await saveWithUndo(t('unpack.done'), (latest) => [
      ...unpack(latest, going),
      ...(removesBoxes ? trashEmptiedBoxes(latest, books) : []),
    ]);
    if (!saved) return;
    const bookcaseId = library.row('shelf', going[0]?.shelfId ?? '')?.bookcaseId;
    // A box's own screen would have nothing left to show.
    if (furniture !== 'room' && bookcaseId) navigation.popTo('Bookcase', { bookcaseId });
    else navigation.goBack();
  };

  const footer = (
    <BusyButton
      label={t('unpack.submit', { count: books.length })}
      disabled={books.length === 0}
      onPress={submit}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      {Object.entries(groupBy(rows, ({ from }) => from?.bookcaseId ?? '')).map(([key, group]) => (
        <PackedRows
          key={key}
          rows={group}
          roomId={boxes[0]?.room.id}
          onChoose={(chosen) => setDestinations((before) => ({ ...before, ...chosen }))}
        />
      ))}
      {staying.length > 0 && (
        <Notice
          tone="warning"
          message={t('unpack.staying', { count: sumBy(staying, (row) => row.books.length) })}
        />
      )}
      <Switch label={t('unpack.removeBoxes')} checked={removesBoxes} onChange={setRemovesBoxes} />
    </Screen>
  );
}
