import type { ColumnDescription, Table } from '@rafta/formats/importing';
import Columns3 from 'lucide-react-native/icons/columns-3';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { Checkbox } from '@/components/controls/Checkbox';
import { SettingsGroup } from '@/components/lists/SettingsGroup';
import { SettingsItem } from '@/components/lists/SettingsItem';
import { Sheet } from '@/components/sheets/Sheet';

interface Props {
  columns: Table['columns'];
  spare: readonly ColumnDescription[];
  onChange: (columns: Table['columns']) => void;
  onMatch: () => void;
}

/** Names every filled column that would be left behind, and offers to keep it in a note. */
export function ColumnItems({ columns, spare, onChange, onMatch }: Props): ReactElement {
  const { t } = useTranslation(['importing', 'common']);
  const [isChoosing, setIsChoosing] = useState(false);
  const isKept = ({ position }: ColumnDescription): boolean => columns[position] === 'kept';
  const nameOf = ({ header, position }: ColumnDescription): string =>
    header || t('columns.unnamed', { number: position + 1 });
  const kept = spare.filter(isKept).map(nameOf).join(', ');
  const leftOut = spare
    .filter((column) => !isKept(column))
    .map(nameOf)
    .join(', ');

  function keep(chosen: readonly ColumnDescription[], keeps: boolean): void {
    const next = [...columns];
    for (const { position } of chosen) next[position] = keeps ? 'kept' : null;
    onChange(next);
  }

  return (
    <>
      <SettingsGroup>
        <SettingsItem
          icon={Columns3}
          label={t('columns.group')}
          description={leftOut ? t('columns.unused', { names: leftOut }) : t('columns.allUsed')}
          onPress={onMatch}
        />
        {spare.length > 0 && (
          <SettingsItem
            icon={StickyNote}
            label={t(kept ? 'columns.kept' : 'columns.keep')}
            description={kept}
            onPress={() => setIsChoosing(true)}
          />
        )}
      </SettingsGroup>
      <Sheet
        visible={isChoosing}
        title={t('columns.keep')}
        message={t('columns.keepMessage')}
        onClose={() => setIsChoosing(false)}
        footer={
          <>
            <Button label={t('common:done')} onPress={() => setIsChoosing(false)} />
            <Button
              label={t(leftOut ? 'columns.keepAll' : 'columns.keepNone')}
              variant="bare"
              onPress={() => keep(spare, leftOut !== '')}
            />
          </>
        }
      >
        <View>
          {spare.map((column) => (
            <Checkbox
              key={column.position}
              label={nameOf(column)}
              description={column.examples}
              checked={isKept(column)}
              onChange={(keeps) => keep([column], keeps)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
