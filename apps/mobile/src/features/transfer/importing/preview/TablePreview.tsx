import {
  chosenBooks,
  EVERYTHING_NEW,
  isChosen,
  type Preview,
  type Table,
} from '@rafta/formats/importing';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { useBookRoom } from '@/state/plan';
import { makeStyles } from '@/theme';
import { LongList } from '@/components/lists/LongList';
import { ColumnsItem } from '../columns/ColumnsItem';
import { PlanNotice } from '../PlanNotice';
import { EntryRow } from './EntryRow';
import { ImportButton } from './ImportButton';
import { PreviewFigures } from './PreviewFigures';
import { RowGroupChips, type RowGroup } from './RowGroupChips';
import { WhatToBring } from './WhatToBring';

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
            <WhatToBring preview={preview} choice={choice} onChange={setChoice}>
              <ColumnsItem table={table} onPress={onMatchColumns} />
            </WhatToBring>
            <RowGroupChips preview={preview} group={shownGroup} onChange={setGroup} />
          </View>
        }
        renderItem={({ item }) => (
          <EntryRow
            entry={item}
            heldBookId={preview.alreadyHere.get(item)}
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

const useStyles = makeStyles(({ space }) => ({
  summary: { gap: space.lg, paddingTop: space.sm },
}));
