import type { Preview } from '@rafta/formats/importing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';

export type RowGroup = keyof Preview['groups'];

interface Props {
  preview: Preview;
  group: RowGroup;
  onChange: (group: RowGroup) => void;
}

const GROUPS: RowGroup[] = ['all', 'problems', 'fresh', 'here'];

export function RowGroupChips({ preview: { groups }, group, onChange }: Props): ReactElement {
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
