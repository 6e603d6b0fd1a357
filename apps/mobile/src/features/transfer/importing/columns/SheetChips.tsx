import type { Sheet } from '@rafta/formats/importing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import { Section } from '@/components/layout/Section';

interface Props {
  sheets: readonly Sheet[];
  chosen: Sheet;
  onChoose: (sheet: Sheet) => void;
}

/** A workbook is imported one sheet at a time. */
export function SheetChips({ sheets, chosen, onChoose }: Props): ReactElement | null {
  const { t } = useTranslation('importing');
  if (sheets.length < 2) return null;
  return (
    <Section title={t('columns.sheet')}>
      <ChipRow wrap label={t('columns.sheet')}>
        {sheets.map((sheet) => (
          <Chip
            key={sheet.name}
            label={sheet.name}
            selected={sheet === chosen}
            onPress={() => onChoose(sheet)}
          />
        ))}
      </ChipRow>
    </Section>
  );
}
