import {
  previewTable,
  type BlankPlaces,
  type DateOrder,
  type Sheet,
  type Table,
} from '@rafta/formats/importing';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTask } from '@/lib/scheduler';
import { currentLocks } from '@/state/plan';
import { wholeLibrary } from '../wholeLibrary';
import { ColumnMatcher, type Matching } from './preview/ColumnMatcher';
import { FileRefused } from './FileRefused';
import { DateQuestion, EncodingQuestion, PlaceQuestion, SheetChips } from './FileQuestions';
import { TablePreview } from './preview/TablePreview';
import { ReadingFile } from './ReadingFile';
import type { ChosenFile, ReadFile } from './useChosenFile';

interface Props {
  file: ReadFile;
  sheets: [Sheet, ...Sheet[]];
  chosen: ChosenFile;
}

/** Holds the reader's answers about how a table is to be read, and reads it again after each. */
export function TableImport({ file, sheets, chosen }: Props): ReactElement {
  const [sheetName, setSheetName] = useState(sheets[0].name);
  const [matching, setMatching] = useState<Matching>();
  const [isMatching, setIsMatching] = useState(false);
  const [dates, setDates] = useState<{ sample: string; order: DateOrder }>();
  const [places, setPlaces] = useState<{ sample: string; answer: BlankPlaces }>();
  const sheet = sheets.find(({ name }) => name === sheetName) ?? sheets[0];
  const table = useMemo((): Table => ({ ...sheet.table, ...matching }), [sheet, matching]);
  const order = dates?.order;
  const blankPlaces = places?.answer;
  const buildPreview = useCallback(
    async () =>
      previewTable(await wholeLibrary(), table, {
        dateOrder: order,
        blankPlaces,
        isLocked: currentLocks(),
      }),
    [table, order, blankPlaces],
  );
  const { value: preview, error, pending } = useTask(buildPreview);

  if (error) return <FileRefused error={error} chosen={chosen} />;
  if (!preview) return <ReadingFile onCancel={chosen.close} />;

  const fileQuestions = (
    <>
      <SheetChips
        sheets={sheets}
        chosen={sheet}
        onChoose={({ name }) => {
          setSheetName(name);
          setMatching(undefined);
          setDates(undefined);
          setPlaces(undefined);
        }}
      />
      <EncodingQuestion
        file={file}
        sample={preview.garbled}
        onAnswer={(encoding) => chosen.readAs(file, encoding)}
      />
    </>
  );
  if (isMatching || !table.columns.includes('title')) {
    return (
      <ColumnMatcher
        table={table}
        foundHeaderIndex={sheet.table.headerIndex}
        onChange={(next) => {
          setIsMatching(true);
          setMatching(next);
        }}
        onDone={() => setIsMatching(false)}
        onCancel={chosen.close}
      >
        {fileQuestions}
      </ColumnMatcher>
    );
  }

  const sample = dates?.sample ?? preview.ambiguousDate;
  const unplaced = places?.sample ?? preview.ambiguousPlace;
  const hasOpenQuestion = Boolean(
    preview.ambiguousDate || preview.ambiguousPlace || (preview.garbled && !file.encoding),
  );
  return (
    <TablePreview
      key={sheet.name}
      fileName={file.name}
      table={table}
      preview={preview}
      ready={!pending && !hasOpenQuestion}
      onMatchColumns={() => setIsMatching(true)}
      onChangeColumns={(columns) => setMatching({ columns, headerIndex: table.headerIndex })}
      onBack={chosen.close}
    >
      {fileQuestions}
      {sample ? (
        <DateQuestion
          sample={sample}
          order={order}
          onChoose={(next) => setDates({ sample, order: next })}
        />
      ) : null}
      {unplaced ? (
        <PlaceQuestion
          sample={unplaced}
          answer={blankPlaces}
          onAnswer={(answer) => setPlaces({ sample: unplaced, answer })}
        />
      ) : null}
    </TablePreview>
  );
}
