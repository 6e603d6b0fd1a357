import {
  BOOKS_PER_BOX,
  divideIntoBoxes,
  nextBoxNumber,
  packIntoBox,
  packIntoNewBoxes,
} from '@rafta/logic/moving';
import { locateRowsIn } from '@rafta/logic/shelving';
import { uniq } from 'es-toolkit';
import Package from 'lucide-react-native/icons/package';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BusyButton } from '@/components/controls/BusyButton';
import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import { Stepper } from '@/components/controls/Stepper';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { TopBar } from '@/components/layout/TopBar';
import { SettingsGroup } from '@/components/lists/SettingsGroup';
import { SettingsItem } from '@/components/lists/SettingsItem';
import { MissingFurniture } from '@/features/library/furniture/MissingFurniture';
import { usePiece, type PieceParams } from '@/features/library/furniture/usePiece';
import { RowChecklist } from '@/features/library/moving/RowChecklist';
import { useMayChange } from '@/entities/selection/useMayChange';
import type { ScreenProps } from '@/lib/navigation';
import { useLibrary } from '@/state/records';
import { saveWithUndo } from '@/state/undo';

const { usual, ...BOX_RANGE } = BOOKS_PER_BOX;

export function PackScreen({ route, navigation }: ScreenProps<PieceParams>): ReactElement {
  const { t } = useTranslation(['moving', 'shelf']);
  const library = useLibrary();
  const mayChange = useMayChange();
  const { name, rows, nameRow } = usePiece({
    entity: route.params.furniture,
    id: route.params.furnitureId,
  });
  const [uncheckedIds, setUncheckedIds] = useState<string[]>([]);
  const [booksPerBox, setBooksPerBox] = useState<number>(usual);
  const [boxId, setBoxId] = useState<string>();
  if (!name) return <MissingFurniture />;

  const header = <TopBar title={t('pack.title')} meta={[{ name }]} onBack={navigation.goBack} />;
  const packable = rows.filter(
    ({ kind, shelf }) => kind !== 'box' && library.count('book', shelf.id) > 0,
  );
  const roomId = packable[0]?.room.id;
  if (!roomId) {
    return (
      <Screen header={header}>
        <EmptyState icon={Package} title={t('pack.emptyTitle')} message={t('pack.empty')} />
      </Screen>
    );
  }

  const chosen = packable.filter(({ shelf }) => !uncheckedIds.includes(shelf.id));
  const boxes = locateRowsIn(library, { entity: 'room', id: roomId }).filter(
    ({ kind }) => kind === 'box',
  );
  const box = boxes.find(({ shelf }) => shelf.id === boxId);
  const loads = divideIntoBoxes(library, chosen, box ? Infinity : booksPerBox);
  const books = loads.flat();
  const firstNumber = nextBoxNumber(library);
  const nameOf = (number: number): string => t('shelf:create.boxName', { number });

  const pack = async (): Promise<void> => {
    if (!books.every(({ book }) => mayChange([book.id]))) return;
    const saved = await saveWithUndo(t('pack.done'), (latest) =>
      box
        ? packIntoBox(latest, chosen, box.shelf.id)
        : packIntoNewBoxes(latest, chosen, { booksPerBox, nameOf }),
    );
    if (!saved) return;
    if (box) navigation.goBack();
    else
      navigation.replace('Labels', {
        furniture: 'room',
        furnitureId: roomId,
        lastBoxes: loads.length,
      });
  };

  const submit = (
    <BusyButton
      label={t('pack.submit', { count: books.length })}
      disabled={books.length === 0}
      onPress={pack}
    />
  );
  return (
    <Screen header={header} footer={submit}>
      <RowChecklist
        title={t('pack.shelves')}
        rows={packable}
        nameRow={nameRow}
        uncheckedIds={uncheckedIds}
        onChange={setUncheckedIds}
      />
      <Section title={t('pack.into')}>
        {boxes.length > 0 && (
          <ChipRow bleed label={t('pack.into')}>
            <Chip label={t('pack.newBoxes')} selected={!box} onPress={() => setBoxId(undefined)} />
            {boxes.map(({ shelf, bookcase }) => (
              <Chip
                key={shelf.id}
                label={bookcase.name}
                count={library.count('book', shelf.id)}
                selected={shelf.id === boxId}
                onPress={() => setBoxId(shelf.id)}
              />
            ))}
          </ChipRow>
        )}
        {!box && (
          <Stepper
            label={t('pack.booksPerBox')}
            value={booksPerBox}
            onChange={setBooksPerBox}
            {...BOX_RANGE}
          />
        )}
        <SettingsGroup note={t('pack.note')}>
          {loads.map((load, nth) => (
            <SettingsItem
              key={nth}
              icon={Package}
              label={box?.bookcase.name ?? nameOf(firstNumber + nth)}
              description={uniq([load[0], load.at(-1)])
                .map((each) => each?.book.title)
                .join(' – ')}
              value={t('shelf:books', { count: load.length })}
            />
          ))}
        </SettingsGroup>
      </Section>
    </Screen>
  );
}
