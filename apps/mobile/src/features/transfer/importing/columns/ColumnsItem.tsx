import { describeColumns, type Table } from '@rafta/formats/importing';
import Columns3 from 'lucide-react-native/icons/columns-3';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsItem } from '@/components/lists/SettingsItem';

const MOST_NAMED = 4;

/** Says which columns are left behind, so that none is lost unnoticed. */
export function ColumnsItem({
  table,
  onPress,
}: {
  table: Table;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation('importing');
  const columns = describeColumns(table);
  const unused = columns.filter(({ field }) => !field).map(({ header }) => header);

  function summary(): string {
    if (unused.length === 0) return t('columns.allUsed');
    if (unused.length <= MOST_NAMED && unused.every(Boolean)) {
      return t('columns.unused', { names: unused.join(', ') });
    }
    return t('columns.someUsed', { used: columns.length - unused.length, total: columns.length });
  }

  return (
    <SettingsItem
      icon={Columns3}
      label={t('columns.group')}
      description={summary()}
      onPress={onPress}
    />
  );
}
