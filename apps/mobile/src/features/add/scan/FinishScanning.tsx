import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { useAnnouncement } from '@/components/feedback/useAnnouncement';
import { useLibrary } from '@/state/records';
import { saveMove } from '@/state/undo';
import { placeWaitingScans } from '../scanRun';
import type { AddFlow } from '../useAddFlow';
import { useShowPlacement } from '../useShowPlacement';
import { ShelfPickerSheet } from '@/entities/shelf/ShelfPickerSheet';

/** Shows the scanned books on their shelf, after asking which it is if none was chosen. */
export function FinishScanning({ flow }: { flow: AddFlow }): ReactElement {
  const { t } = useTranslation(['scan', 'common']);
  const library = useLibrary();
  const showPlacement = useShowPlacement(null);
  const [asking, setAsking] = useState(false);
  const ids = flow.scans.map(({ bookId }) => bookId).filter((id) => library.row('book', id));
  const lastId = ids.at(-1) ?? '';
  useAnnouncement(library.row('book', lastId)?.title);

  async function place(shelfId: string | null): Promise<void> {
    if (await saveMove((latest) => placeWaitingScans(latest, flow.run, shelfId)))
      showPlacement(lastId);
  }
  return (
    <>
      <Button
        label={t('common:done')}
        onPress={() =>
          lastId && flow.destination === undefined ? setAsking(true) : showPlacement(lastId)
        }
      />
      <ShelfPickerSheet
        visible={asking}
        onClose={() => setAsking(false)}
        title={t('whichShelf')}
        onPick={place}
      />
    </>
  );
}
