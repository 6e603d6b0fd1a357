import {
  chosenRows,
  DEFAULT_CHOICE,
  withinRoom,
  type ChosenRow,
  type Preview,
  type Table,
} from '@rafta/formats/importing';
import { sumBy } from 'es-toolkit';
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
import { ColumnItems } from './ColumnItems';
import { ImportOptions } from './ImportOptions';
import { MergeOptions } from './MergeOptions';

interface Props {
  fileName: string;
  table: Table;
  preview: Preview;
  /** False while a question about the file is open. */
  ready: boolean;
  onMatchColumns: () => void;
  onChangeColumns: (columns: Table['columns']) => void;
  onBack: () => void;
  /** The questions about the file. */
  children: ReactNode;
}

export function TablePreview(props: Props): ReactElement {
  const { fileName, table, preview, ready, onMatchColumns, onChangeColumns, onBack, children } =
    props;
  const { t } = useTranslation('importing');
  const styles = useStyles();
  const [choice, setChoice] = useState(DEFAULT_CHOICE);
  const [group, setGroup] = useState<RowGroup>('all');
  const room = useBookRoom();
  const wanted = chosenRows(preview, choice);
  const fitting = withinRoom(wanted, room);
  const withheld = wanted.length - fitting.length;
  const shownGroup = preview.groups[group].length > 0 ? group : 'all';
  // An app's name keeps its own capitals: Turkish ones would make it "LİBİB".
  const source = table.format.app?.toUpperCase() ?? t('preview.ownSheet');
  const meta = [{ name: source }, t('rows', { count: preview.rowCount })];

  return (
    <Screen
      scroll={false}
      width="readable"
      header={<TopBar title={fileName} meta={meta} onBack={onBack} />}
      footer={<ImportButton preview={preview} rows={fitting} withheld={withheld} ready={ready} />}
    >
      <LongList
        data={preview.groups[shownGroup]}
        extraData={choice}
        ListHeaderComponent={
          <View style={styles.summary}>
            <PreviewFigures preview={preview} />
            {children}
            <PlanNotice arriving={countNew(fitting)} withheld={withheld} />
            <ImportOptions preview={preview} choice={choice} onChange={setChoice} />
            <MergeOptions preview={preview} choice={choice} onChange={setChoice} />
            <ColumnItems
              columns={table.columns}
              spare={preview.spareColumns}
              onChange={onChangeColumns}
              onMatch={onMatchColumns}
            />
            <RowGroupChips preview={preview} group={shownGroup} onChange={setGroup} />
          </View>
        }
        renderItem={({ item }) => (
          <EntryRow entry={item} preview={preview} choice={choice} onChange={setChoice} />
        )}
      />
    </Screen>
  );
}

const countNew = (rows: readonly ChosenRow[]): number =>
  sumBy(rows, ({ completes }) => Number(!completes));

interface ImportButtonProps {
  preview: Preview;
  rows: readonly ChosenRow[];
  /** New books that the plan has no room for. */
  withheld: number;
  ready: boolean;
}

function ImportButton({ preview, rows, withheld, ready }: ImportButtonProps): ReactElement {
  const { t } = useTranslation('importing');
  const { navigate } = useNavigation();
  if (useNeedsPro() && withheld > 0 && rows.length === 0) {
    return <Button label={t('plan.seePro')} onPress={() => navigate('Paywall')} />;
  }
  const count = countNew(rows);
  const completed = rows.length - count;
  function label(): string {
    if (completed === 0) return count > 0 ? t('preview.confirm', { count }) : t('preview.nothing');
    return count > 0
      ? t('merge.confirmBoth', { count, completed })
      : t('merge.confirm', { count: completed });
  }
  return (
    <Button
      label={label()}
      disabled={!ready || rows.length === 0}
      onPress={() => importBooks(preview, rows)}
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

const GROUPS: RowGroup[] = ['all', 'problems', 'differing', 'fresh', 'gaining', 'here'];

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
