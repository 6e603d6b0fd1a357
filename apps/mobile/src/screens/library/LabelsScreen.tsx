import { labelLink } from '@rafta/logic/moving';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BusyButton } from '@/components/controls/BusyButton';
import { IconButton } from '@/components/controls/IconButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { SettingsGroup } from '@/components/lists/SettingsGroup';
import { SettingsItem } from '@/components/lists/SettingsItem';
import { sharePdf } from '@/device/sharePdf';
import { shelfName } from '@/entities/shelf/placeNames';
import { MissingFurniture } from '@/features/library/furniture/MissingFurniture';
import { usePiece, type PieceParams } from '@/features/library/furniture/usePiece';
import { RowChecklist } from '@/features/library/moving/RowChecklist';
import type { ScreenProps } from '@/lib/navigation';
import { createYielder } from '@/lib/scheduler';
import { showToast } from '@/state/toasts';

interface Params extends PieceParams {
  /** Ticks only this many at the room's end: the boxes that have just been packed. */
  lastBoxes?: number;
}

export function LabelsScreen({ route, navigation }: ScreenProps<Params>): ReactElement {
  const { furniture, furnitureId, lastBoxes } = route.params;
  const { t } = useTranslation('labels');
  const { t: shelfWords } = useTranslation('shelf');
  const { name, rows, nameRow } = usePiece({ entity: furniture, id: furnitureId });
  const [uncheckedIds, setUncheckedIds] = useState(
    lastBoxes ? rows.slice(0, -lastBoxes).map(({ shelf }) => shelf.id) : [],
  );
  const [printsNames, setPrintsNames] = useState(true);
  if (!name) return <MissingFurniture />;

  const labels = rows
    .filter(({ shelf }) => !uncheckedIds.includes(shelf.id))
    .map((place) => ({
      link: labelLink(place.shelf.id),
      name: printsNames ? shelfName(shelfWords, place) : '',
      detail: printsNames && place.bookcase.kind === 'shelves' ? place.bookcase.name : '',
    }));
  const print = (): Promise<void> =>
    sharePdf(t('file'), ({ labelSheet }, options) =>
      labelSheet(labels, options, createYielder(new AbortController().signal)),
    ).catch(() => showToast(t('failed'), { tone: 'danger' }));

  const scan = (
    <IconButton
      icon={ScanQrCode}
      label={t('scan')}
      onPress={() => navigation.navigate('ScanLabel')}
    />
  );
  const header = (
    <TopBar title={t('title')} meta={[{ name }]} onBack={navigation.goBack} actions={scan} />
  );
  if (rows.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState icon={QrCode} title={t('emptyTitle')} message={t('empty')} />
      </Screen>
    );
  }
  const footer = (
    <BusyButton
      label={t('make', { count: labels.length })}
      disabled={labels.length === 0}
      onPress={print}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <SettingsGroup note={t('paper')}>
        <SettingsItem
          icon={QrCode}
          label={t('names')}
          description={t('namesHint')}
          toggle={{ checked: printsNames, onChange: setPrintsNames }}
        />
      </SettingsGroup>
      <RowChecklist
        title={t('places')}
        rows={[...rows].sort((a, b) => Number(b.kind === 'box') - Number(a.kind === 'box'))}
        nameRow={nameRow}
        uncheckedIds={uncheckedIds}
        onChange={setUncheckedIds}
      />
    </Screen>
  );
}
