import { isUntitled } from '@rafta/logic/catalogue';
import type { ImprintLine } from '@rafta/logic/imprint';
import { normalIsbn } from '@rafta/logic/isbn';
import type { Book } from '@rafta/types';
import { difference } from 'es-toolkit';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { LongList } from '@/components/lists/LongList';
import { SettingsItem } from '@/components/lists/SettingsItem';
import { Caption } from '@/components/text/Meta';
import { Text } from '@/components/text/Text';
import { haptics } from '@/device/haptics';
import { currentLibrary, useLibrary } from '@/state/records';
import { useTheme } from '@/theme';
import { AddTarget } from '../AddTarget';
import { ListHeader } from '../ListHeader';
import type { AddFlow } from '../useAddFlow';
import { ButtonRow } from './ButtonRow';
import { ScannedRow } from './ScannedRow';
import { Scanner } from './Scanner';
import { SingleScan } from './SingleScan';
import { useShelfScan } from './useShelfScan';

/** The books of this visit, then earlier scans for as long as they lack a title. */
const GROUPS = ['scanned', 'untitled'] as const;

const untitledIds = (): string[] =>
  currentLibrary()
    .rows('book')
    .filter(isUntitled)
    .map(({ id }) => id);

export function ScanTab({ flow }: { flow: AddFlow }): ReactElement {
  const { t } = useTranslation('scan');
  const { space } = useTheme();
  const { keepScanning, run, scans, scannedPage = [] } = flow;
  const scannedIds = scans.map(({ bookId }) => bookId);
  const library = useLibrary();
  const shelve = useShelfScan(flow);
  /** The last barcode: its ISBN, or null where it is none. */
  const [last, setLast] = useState<string | null>();
  const [leftOver] = useState(untitledIds);
  const latestFirst = (ids: readonly string[]): Book[] =>
    ids.flatMap((id) => library.row('book', id) ?? []).reverse();
  const groups = {
    scanned: latestFirst(scannedIds),
    untitled: latestFirst(difference(leftOver, scannedIds)).filter(isUntitled),
  };
  const items = GROUPS.flatMap((group) =>
    groups[group].length > 0 ? [group, ...groups[group]] : [],
  );

  async function receive(codes: string[]): Promise<void> {
    // A shop's sticker often sits beside the book's own barcode.
    const isbns = codes.flatMap((code) => normalIsbn(code) ?? []);
    if (isbns.length === 0) {
      haptics.error();
      return setLast(null);
    }
    setLast(keepScanning ? undefined : isbns[0]);
    if (!keepScanning) return haptics.tick();
    for (const isbn of isbns) await shelve(isbn);
  }

  function keepPage(lines: ImprintLine[]): void {
    // The last book's result would pass for this one's.
    setLast((code) => (code ? undefined : code));
    flow.set({ scannedPage: lines });
  }

  function fillForm(): Promise<number> {
    flow.enterByHand({});
    return flow.filler.fillFrom(scannedPage);
  }

  function switchMode(on: boolean): void {
    setLast(undefined);
    flow.set({ keepScanning: on });
  }

  const head = (
    <ListHeader>
      <Scanner
        mode={keepScanning ? 'shelf' : 'single'}
        onCodes={receive}
        onPage={keepPage}
        withoutIsbn={
          scannedPage.length > 1 ? { label: t('fillForm'), onPress: fillForm } : undefined
        }
        onDestination={flow.chooseDestination}
      />
      {last === null && <NotAnIsbn flow={flow} />}
      {last && <SingleScan key={last} isbn={last} flow={flow} />}
      <AddTarget flow={flow}>
        <SettingsItem
          icon={Repeat}
          label={t(flow.destination ? 'keepOnShelf' : 'keep')}
          toggle={{ checked: keepScanning, onChange: switchMode }}
        />
      </AddTarget>
      {last === undefined && groups.scanned.length === 0 && (
        <Text variant="small" tone="muted" align="center">
          {t(keepScanning ? 'hint.shelf' : 'hint.single')}
        </Text>
      )}
    </ListHeader>
  );
  return (
    <LongList
      data={items}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <Caption role="heading" aria-level={2} style={{ paddingTop: space.md }}>
            {t(item, { count: groups[item].length })}
          </Caption>
        ) : (
          <ScannedRow book={item} run={run} scan={scans.find(({ bookId }) => bookId === item.id)} />
        )
      }
      ListHeaderComponent={head}
    />
  );
}

function NotAnIsbn({ flow }: { flow: AddFlow }): ReactElement {
  const { t } = useTranslation(['scan', 'add']);
  return (
    <>
      <Notice tone="warning" title={t('notIsbn.title')} message={t('notIsbn.message')} />
      <ButtonRow>
        <Button
          compact
          variant="muted"
          label={t('notIsbn.search')}
          onPress={() => flow.set({ tab: 'search' })}
        />
        <Button
          compact
          variant="muted"
          label={t('add:byHand')}
          onPress={() => flow.enterByHand({})}
        />
      </ButtonRow>
    </>
  );
}
