import {
  needsMove,
  unseenAt,
  type Finding,
  type FindingKind,
  type ShelfComparison,
} from '@rafta/logic/checking';
import { countBy } from 'es-toolkit';
import Camera from 'lucide-react-native/icons/camera';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { Pill } from '@/components/display/Pill';
import { Notice } from '@/components/feedback/Notice';
import { Cluster } from '@/components/layout/Cluster';
import { Column, Columns } from '@/components/layout/Columns';
import { Section } from '@/components/layout/Section';
import { SettingsGroup } from '@/components/lists/SettingsGroup';
import { SettingsItem } from '@/components/lists/SettingsItem';
import { Text } from '@/components/text/Text';
import { useIsLocked } from '@/state/plan';
import { useSyncStatus } from '@/state/syncStatus';
import { ReadingStatus, useIsReading } from '../shelfPhoto/ReadingStatus';
import { AbsentRow } from './AbsentRow';
import { CheckedPart } from './CheckedPart';
import { CheckScanner } from './CheckScanner';
import { updateCheck, useCheck } from './checks';
import { FINDING_LOOKS } from './findingLooks';
import { FindingMenu } from './FindingMenu';
import { FindingRow } from './FindingRow';

const ROWS_PER_PAGE = 12;

interface Props extends ShelfComparison {
  shelfId: string;
  onPhoto: () => void;
}

export function CheckResults({ shelfId, onPhoto, ...comparison }: Props): ReactElement {
  const { findings, notSeen, lent } = comparison;
  const { t } = useTranslation(['shelfCheck', 'verdict']);
  const hasPulled = useSyncStatus((status) => status.hasPulled);
  const { parts, isScanning } = useCheck(shelfId);
  const isReading = useIsReading(shelfId);
  const isLocked = useIsLocked();
  const [menu, setMenu] = useState<{ finding: Finding; visible: boolean }>();
  const open = (finding: Finding): void => setMenu({ finding, visible: true });
  const ofKind = (kind: FindingKind): Finding[] => findings.filter((one) => one.kind === kind);
  const rowOf = (finding: Finding): ReactElement => (
    <FindingRow
      key={finding.key}
      shelfId={shelfId}
      finding={finding}
      onPress={() => open(finding)}
    />
  );
  const moving = findings.filter(needsMove);
  const lockedCount = moving.filter(({ bookId }) => bookId && isLocked(bookId)).length;
  const lastScanned = findings.filter(({ appearances, text }) => text && !appearances[0]).at(-1);
  const counts = countBy(findings, ({ kind }) => kind);
  const kinds = (Object.keys(FINDING_LOOKS) as FindingKind[]).filter((kind) => kind in counts);

  return (
    <Columns>
      <Column>
        {isScanning && (
          <View>
            <CheckScanner shelfId={shelfId} />
            <View aria-live="polite">{lastScanned && rowOf(lastScanned)}</View>
          </View>
        )}
        {isScanning && !lastScanned && (
          <Text variant="small" tone="muted" align="center">
            {t(parts[0] ? 'scan.besidePhoto' : 'scan.hint')}
          </Text>
        )}
        {parts.map((part, index) => (
          <CheckedPart
            key={part.id}
            {...{ shelfId, part, findings }}
            number={index + 1}
            onOpen={open}
          />
        ))}
        <ReadingStatus readingKey={shelfId} />
        {kinds.length > 0 && (
          <Cluster>
            {kinds.map((kind) => (
              <Pill
                key={kind}
                {...FINDING_LOOKS[kind]}
                label={t('counted', { name: t(`kind.${kind}`), count: counts[kind] })}
              />
            ))}
          </Cluster>
        )}
        <Cluster>
          <Button
            compact
            variant="muted"
            icon={Camera}
            label={t(parts[0] ? 'nextPart' : 'takePhoto')}
            disabled={isReading}
            onPress={onPhoto}
          />
          <Button
            compact
            variant="muted"
            icon={ScanBarcode}
            label={t(isScanning ? 'scan.stop' : 'scan.start')}
            onPress={() => updateCheck(shelfId, () => ({ isScanning: !isScanning }))}
          />
        </Cluster>
        {parts.length > 0 && <SpineChoices shelfId={shelfId} findings={findings} />}
      </Column>
      <Column>
        {!hasPulled && <Notice message={t('verdict:incomplete')} />}
        {lockedCount > 0 && <Notice tone="warning" message={t('locked', { count: lockedCount })} />}
        <Group title={t('group.toMove')} items={moving} draw={rowOf} />
        <Group
          title={t('kind.unknown')}
          note={t('group.unknownNote')}
          items={ofKind('unknown')}
          draw={rowOf}
        />
        <Group
          title={t('group.notSeen')}
          note={t(parts[0] ? 'group.unreadNote' : 'group.notSeenNote')}
          items={[...notSeen, ...lent]}
          draw={(book) => <AbsentRow key={book.id} shelfId={shelfId} book={book} />}
        />
        <Group
          title={t('kind.otherRow')}
          note={t('group.otherRowNote')}
          items={ofKind('otherRow')}
          draw={rowOf}
        />
        <Group title={t('kind.inPlace')} items={ofKind('inPlace')} draw={rowOf} />
      </Column>
      {menu && (
        <FindingMenu
          shelfId={shelfId}
          {...menu}
          likely={unseenAt(comparison, menu.finding.key)}
          onClose={() => setMenu({ ...menu, visible: false })}
        />
      )}
    </Columns>
  );
}

interface GroupProps<Item> {
  title: string;
  note?: string;
  items: readonly Item[];
  draw: (item: Item) => ReactElement;
}

function Group<Item>({ title, note, items, draw }: GroupProps<Item>): ReactElement | null {
  const { t } = useTranslation(['shelfCheck', 'common']);
  const [shown, setShown] = useState(ROWS_PER_PAGE);
  if (items.length === 0) return null;
  return (
    <Section title={t('counted', { name: title, count: items.length })}>
      <View>
        {note ? (
          <Text variant="small" tone="muted">
            {note}
          </Text>
        ) : null}
        {items.slice(0, shown).map(draw)}
      </View>
      {items.length > shown && (
        <Button
          variant="bare"
          label={t('common:showMore')}
          onPress={() => setShown(shown + 2 * ROWS_PER_PAGE)}
        />
      )}
    </Section>
  );
}

function SpineChoices({ shelfId, findings }: Pick<Props, 'shelfId' | 'findings'>): ReactElement {
  const { t } = useTranslation('shelfCheck');
  const { keepsSpines, replacesSpines } = useCheck(shelfId);
  const count = findings.filter(
    ({ book, appearances }) => book?.spineShape && appearances[0],
  ).length;
  return (
    <SettingsGroup>
      <SettingsItem
        label={t('spines.keep')}
        description={t('spines.hint')}
        toggle={{
          checked: keepsSpines,
          onChange: (checked) => updateCheck(shelfId, () => ({ keepsSpines: checked })),
        }}
      />
      {keepsSpines && count > 0 && (
        <SettingsItem
          label={t('spines.replace', { count })}
          toggle={{
            checked: replacesSpines,
            onChange: (checked) => updateCheck(shelfId, () => ({ replacesSpines: checked })),
          }}
        />
      )}
    </SettingsGroup>
  );
}
