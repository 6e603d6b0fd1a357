import {
  describeColumns,
  MATCHABLE_FIELDS,
  withColumn,
  type ColumnDescription,
  type Table,
} from '@rafta/formats/importing';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { Checkbox } from '@/components/controls/Checkbox';
import { MenuSheet } from '@/components/sheets/MenuSheet';
import { Screen } from '@/components/layout/Screen';
import { SettingsGroup } from '@/components/lists/SettingsGroup';
import { SettingsItem } from '@/components/lists/SettingsItem';
import { Text } from '@/components/text/Text';
import { TopBar } from '@/components/layout/TopBar';
import { useFieldName } from './useFieldName';

export type Matching = Pick<Table, 'columns' | 'headerIndex'>;

interface Props {
  table: Table;
  /** Where the header was found, whether or not the reader agrees that it is one. */
  foundHeaderIndex: number;
  onChange: (matching: Matching) => void;
  onDone: () => void;
  onCancel: () => void;
  children: ReactNode;
}

const NO_HEADER = -1;

export function ColumnMatcher(props: Props): ReactElement {
  const { table, foundHeaderIndex, onChange, onDone, onCancel, children } = props;
  const { t } = useTranslation(['importing', 'common']);
  const fieldName = useFieldName();
  const [editing, setEditing] = useState<ColumnDescription>();
  const { columns, headerIndex } = table;
  const hasTitle = columns.includes('title');
  const nameOf = ({ header, position }: ColumnDescription): string =>
    header || t('columns.unnamed', { number: position + 1 });

  return (
    <Screen
      header={<TopBar title={t('columns.title')} onBack={hasTitle ? onDone : onCancel} />}
      footer={
        <>
          {!hasTitle && (
            <Text variant="small" tone="muted" align="center">
              {t('columns.needTitle')}
            </Text>
          )}
          <Button label={t('common:continue')} disabled={!hasTitle} onPress={onDone} />
        </>
      }
    >
      <Text tone="muted">{t('columns.message')}</Text>
      {children}
      <Checkbox
        label={t('columns.firstRowIsBook')}
        checked={headerIndex === NO_HEADER}
        onChange={(isBook) =>
          onChange({ columns, headerIndex: isBook ? NO_HEADER : foundHeaderIndex })
        }
      />
      <SettingsGroup title={t('columns.group')}>
        {describeColumns(table).map((column) => (
          <SettingsItem
            key={column.position}
            label={nameOf(column)}
            description={column.examples}
            trailing={
              <Text variant="smallStrong" tone={column.field ? 'accent' : 'muted'}>
                {fieldName(column.field)}
              </Text>
            }
            onPress={() => setEditing(column)}
          />
        ))}
      </SettingsGroup>
      <MenuSheet
        visible={editing !== undefined}
        title={editing && nameOf(editing)}
        message={editing?.examples}
        onClose={() => setEditing(undefined)}
        items={[null, ...MATCHABLE_FIELDS].map((field) => ({
          label: fieldName(field),
          selected: field === editing?.field,
          onPress: () =>
            editing &&
            onChange({ headerIndex, columns: withColumn(columns, editing.position, field) }),
        }))}
      />
    </Screen>
  );
}
