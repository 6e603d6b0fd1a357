import { compareShelf, needsMove } from '@rafta/logic/checking';
import { locateShelf, type ShelfLocation } from '@rafta/logic/shelving';
import Camera from 'lucide-react-native/icons/camera';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BusyButton } from '@/components/controls/BusyButton';
import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { usePhotoChooser } from '@/components/sheets/usePhotoChooser';
import { Text } from '@/components/text/Text';
import { MissingRecord } from '@/entities/MissingRecord';
import { shelfPath } from '@/entities/shelf/placeNames';
import { applyCheck } from '@/features/add/shelfCheck/applyCheck';
import { CheckResults } from '@/features/add/shelfCheck/CheckResults';
import {
  addPart,
  discardCheck,
  sightingsOf,
  updateCheck,
  useCheck,
} from '@/features/add/shelfCheck/checks';
import { ReadingStatus, useIsReading } from '@/features/add/shelfPhoto/ReadingStatus';
import { useNavigation, type ScreenProps } from '@/lib/navigation';
import { useIsLocked } from '@/state/plan';
import { useLibrary } from '@/state/records';

export function CheckShelfScreen({ route }: ScreenProps<{ shelfId: string }>): ReactElement {
  const { t } = useTranslation('library');
  const place = locateShelf(useLibrary(), route.params.shelfId);
  if (place) return <ShelfCheck place={place} />;
  return <MissingRecord icon={SearchX} title={t('empty.goneTitle')} message={t('empty.gone')} />;
}

function ShelfCheck({ place }: { place: ShelfLocation }): ReactElement {
  const shelfId = place.shelf.id;
  const { t } = useTranslation('shelfCheck');
  const { t: shelf } = useTranslation('shelf');
  const navigation = useNavigation();
  const check = useCheck(shelfId);
  const isReading = useIsReading(shelfId);
  const isLocked = useIsLocked();
  const library = useLibrary();
  const [isDiscarding, setDiscarding] = useState(false);
  const chooser = usePhotoChooser({
    title: t('takePhoto'),
    onPhoto: (photo) => addPart(shelfId, photo),
  });
  const comparison = compareShelf(library, shelfId, sightingsOf(check));
  const { findings } = comparison;
  const count = findings.filter((one) => needsMove(one) && !isLocked(one.bookId ?? '')).length;
  const hasBegun = check.isScanning || check.parts.length > 0 || findings.length > 0;

  function takePhoto(): void {
    // The scanner has to let go of the camera.
    updateCheck(shelfId, () => ({ isScanning: false }));
    chooser.open();
  }

  async function apply(): Promise<void> {
    if (await applyCheck(shelfId)) navigation.popTo('Bookcase', { bookcaseId: place.bookcase.id });
  }

  const header = (
    <TopBar
      title={shelf(`check.${place.kind}`)}
      meta={[{ name: shelfPath(shelf, place) }]}
      onBack={navigation.goBack}
      actions={
        hasBegun && (
          <IconButton
            icon={RotateCcw}
            label={t('restart.action')}
            onPress={() => setDiscarding(true)}
          />
        )
      }
    />
  );
  const footer = findings.length > 0 && (
    <BusyButton
      label={count > 0 ? t('apply', { count }) : t('finish')}
      disabled={isReading}
      onPress={apply}
    />
  );
  return (
    <Screen header={header} footer={footer} width={hasBegun ? 'full' : 'readable'}>
      {hasBegun ? (
        <CheckResults shelfId={shelfId} {...comparison} onPhoto={takePhoto} />
      ) : (
        <ReadingStatus readingKey={shelfId} />
      )}
      {!hasBegun && !isReading && (
        <>
          <EmptyState
            icon={Camera}
            title={t('start.title')}
            message={t(`start.${place.kind}`)}
            action={{ label: t('takePhoto'), icon: Camera, onPress: takePhoto }}
          >
            <Button
              variant="bare"
              icon={ScanBarcode}
              label={t('scan.start')}
              onPress={() => updateCheck(shelfId, () => ({ isScanning: true }))}
            />
          </EmptyState>
          <Text variant="small" tone="muted" align="center">
            {t('start.privacy')}
          </Text>
        </>
      )}
      {chooser.sheet}
      <ConfirmSheet
        destructive
        visible={isDiscarding}
        onClose={() => setDiscarding(false)}
        title={t('restart.title')}
        message={t('restart.message')}
        confirmLabel={t('restart.action')}
        onConfirm={() => {
          setDiscarding(false);
          discardCheck(shelfId);
        }}
      />
    </Screen>
  );
}
