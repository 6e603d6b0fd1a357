import { typedNumber } from '@rafta/logic/books';
import { inRange } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PromptSheet } from '@/components/sheets/PromptSheet';
import type { PdfSheetProps } from './usePdfPosition';

const parsePage = (text: string): number => typedNumber(text) ?? NaN;

export function JumpSheet({
  position: { page, pages, goTo },
  visible,
  onClose,
}: PdfSheetProps): ReactElement {
  const { t } = useTranslation('pdf');
  return (
    <PromptSheet
      visible={visible}
      onClose={onClose}
      title={t('jump.title')}
      label={t('jump.field')}
      submitLabel={t('jump.action')}
      inputMode="numeric"
      initialValue={String(page)}
      validate={(text) =>
        inRange(parsePage(text), 1, pages + 1) ? undefined : t('jump.range', { pages })
      }
      onSubmit={(text) => {
        onClose();
        goTo(parsePage(text));
      }}
    />
  );
}
