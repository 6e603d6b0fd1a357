import { describeColumns, type Choice, type Preview, type Table } from '@rafta/formats/importing';
import { BOOK_STATUSES } from '@rafta/types';
import { xor } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import Columns3 from 'lucide-react-native/icons/columns-3';
import House from 'lucide-react-native/icons/house';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import { Section } from '@/components/layout/Section';
import { SettingsGroup } from '@/components/lists/SettingsGroup';
import { SettingsItem } from '@/components/lists/SettingsItem';

interface Props {
  preview: Preview;
  choice: Choice;
  onChange: (choice: Choice) => void;
  /** One more row for its group. */
  children: ReactNode;
}

/** Other apps also list wishes and borrowed books, which a home's catalogue may leave out. */
export function ImportOptions({ preview, choice, onChange, children }: Props): ReactElement {
  const { t } = useTranslation(['importing', 'book']);
  const { freshByStatus, freshOwned, groups } = preview;
  const statuses = BOOK_STATUSES.filter((status) => freshByStatus[status]);
  return (
    <Section title={t('preview.bring')}>
      {statuses.length > 0 && (
        <ChipRow wrap label={t('book:statusLabel')}>
          {statuses.map((status) => (
            <Chip
              key={status}
              role="checkbox"
              tone={status}
              icon={choice.statuses.includes(status) ? Check : Plus}
              label={t(`book:status.${status}`)}
              count={freshByStatus[status]}
              selected={choice.statuses.includes(status)}
              onPress={() => onChange({ ...choice, statuses: xor(choice.statuses, [status]) })}
            />
          ))}
        </ChipRow>
      )}
      <SettingsGroup>
        {freshOwned > 0 && freshOwned < groups.fresh.length && (
          <SettingsItem
            icon={House}
            label={t('preview.ownedOnly')}
            description={t('preview.owned', { count: freshOwned })}
            toggle={{
              checked: choice.ownedOnly,
              onChange: (ownedOnly) => onChange({ ...choice, ownedOnly }),
            }}
          />
        )}
        {children}
      </SettingsGroup>
    </Section>
  );
}

const MAX_NAMED_COLUMNS = 4;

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
    if (unused.length <= MAX_NAMED_COLUMNS && unused.every(Boolean)) {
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
