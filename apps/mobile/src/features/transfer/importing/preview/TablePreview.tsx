import {
  chosenBooks,
  EVERYTHING_NEW,
  isChosen,
  type ImportedBook,
  type Preview,
  type Table,
} from '@rafta/formats/importing';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import { Figures } from '@/components/display/Figures';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { LongList } from '@/components/lists/LongList';
import { useNeedsPro } from '@/entities/plan/useNeedsPro';
import { useFormat } from '@/i18n/useFormat';
import { useNavigation } from '@/lib/navigation';
import { useBookRoom } from '@/state/plan';
import { makeStyles } from '@/theme';
import { importBooks } from '../job/importBooks';
import { PlanNotice } from './PlanNotice';
import { EntryRow } from './EntryRow';
import { ColumnsItem, ImportOptions } from './ImportOptions';

interface Props {
  fileName: string;
  table: Table;
  preview: Preview;
  /** False while a question about the file is open. */
  ready: boolean;
  onMatchColumns: () => void;
  onBack: () => void;
  /** The questions about the file. */
  children: ReactNode;
}

export function TablePreview(props: Props): ReactElement {
  const { fileName, table, preview, ready, onMatchColumns, onBack, children } = props;
  const { t } = useTranslation('importing');
  const styles = useStyles();
  const [choice, setChoice] = useState(EVERYTHING_NEW);
  const [group, setGroup] = useState<RowGroup>('all');
  const wanted = chosenBooks(preview, choice);
  const fitting = Math.min(wanted.length, useBookRoom());
  const shownGroup = preview.groups[group].length > 0 ? group : 'all';
  // An app's name keeps its own capitals: Turkish ones would make it "LİBİB".
  const source = table.format.app?.toUpperCase() ?? t('preview.ownSheet');
  const meta = [{ name: source }, t('rows', { count: preview.rowCount })];

  return (
    <Screen
      scroll={false}
      width="readable"
      header={<TopBar title={fileName} meta={meta} onBack={onBack} />}
      footer={<ImportButton books={wanted} fitting={fitting} ready={ready} />}
    >
      <LongList
        data={preview.groups[shownGroup]}
        extraData={choice}
        ListHeaderComponent={
          <View style={styles.summary}>
            <PreviewFigures preview={preview} />
            {children}
            <PlanNotice arriving={fitting} withheld={wanted.length - fitting} />
            <ImportOptions preview={preview} choice={choice} onChange={setChoice}>
              <ColumnsItem table={table} onPress={onMatchColumns} />
            </ImportOptions>
            <RowGroupChips preview={preview} group={shownGroup} onChange={setGroup} />
          </View>
        }
        renderItem={({ item }) => (
          <EntryRow
            entry={item}
            existingBookId={preview.alreadyHere.get(item)}
            chosen={isChosen(preview, choice, item)}
            onChange={(chosen) =>
              setChoice({ ...choice, byRow: new Map(choice.byRow).set(item.row, chosen) })
            }
          />
        )}
      />
    </Screen>
  );
}

interface ImportButtonProps {
  books: readonly ImportedBook[];
  /** How many of them the plan has room for. */
  fitting: number;
  ready: boolean;
}

function ImportButton({ books, fitting, ready }: ImportButtonProps): ReactElement {
  const { t } = useTranslation('importing');
  const { navigate } = useNavigation();
  if (useNeedsPro() && books.length > 0) {
    return <Button label={t('plan.seePro')} onPress={() => navigate('Paywall')} />;
  }
  return (
    <Button
      label={fitting > 0 ? t('preview.confirm', { count: fitting }) : t('preview.nothing')}
      disabled={!ready || fitting === 0}
      onPress={() => importBooks(books.slice(0, fitting))}
    />
  );
}

function PreviewFigures({ preview }: { preview: Preview }): ReactElement {
  const { t } = useTranslation('importing');
  const { formatNumber } = useFormat();
  const { all, fresh, here } = preview.groups;
  const skipped = all.length - fresh.length - here.length;
  return (
    <Figures
      items={[
        { label: t('preview.fresh'), value: formatNumber(fresh.length) },
        { label: t('preview.here'), value: formatNumber(here.length) },
        { label: t('preview.skipped'), value: formatNumber(skipped) },
      ]}
    />
  );
}

type RowGroup = keyof Preview['groups'];

interface RowGroupChipsProps {
  preview: Preview;
  group: RowGroup;
  onChange: (group: RowGroup) => void;
}

const GROUPS: RowGroup[] = ['all', 'problems', 'fresh', 'here'];

function RowGroupChips({ preview: { groups }, group, onChange }: RowGroupChipsProps): ReactElement {
  const { t } = useTranslation('importing');
  return (
    <ChipRow bleed label={t('preview.show')}>
      {GROUPS.filter((name) => groups[name].length > 0).map((name) => (
        <Chip
          key={name}
          label={t(`preview.${name}`)}
          count={groups[name].length}
          selected={name === group}
          onPress={() => onChange(name)}
        />
      ))}
    </ChipRow>
  );
}

const useStyles = makeStyles(({ space }) => ({
  summary: { gap: space.lg, paddingTop: space.sm },
}));
