import { newId } from '@rafta/logic/ids';
import { linkIn } from '@rafta/logic/add';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PromptSheet } from '@/components/sheets/PromptSheet';
import { saveShare } from './receiveWishes';

const LINK_PATTERN = /:\/\/|^(javascript|data|tel|mailto):/i;

export function NewWishSheet({
  visible,
  onClose,
}: {
  visible: boolean;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('wishes');

  function problemWith(text: string): string | undefined {
    if (!text) return t('error.empty');
    return LINK_PATTERN.test(text) && !linkIn(text) ? t('error.url') : undefined;
  }
  return (
    <PromptSheet
      visible={visible}
      onClose={onClose}
      title={t('new.title')}
      label={t('new.label')}
      hint={t('new.hint')}
      autoCapitalize="none"
      validate={problemWith}
      onSubmit={async (text) =>
        (await saveShare({ id: newId(), text, receivedAt: Date.now() })) && onClose()
      }
    />
  );
}
