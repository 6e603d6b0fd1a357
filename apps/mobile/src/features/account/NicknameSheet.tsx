import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ServerPrompt } from '@/components/sheets/ServerPrompt';
import { nicknameProblem, saveNickname } from './nickname';

interface Props {
  visible: boolean;
  nickname: string;
  onClose: () => void;
}

export function NicknameSheet({ visible, nickname, onClose }: Props): ReactElement {
  const { t } = useTranslation(['account', 'signIn']);

  return (
    <ServerPrompt
      visible={visible}
      onClose={onClose}
      title={t('changeNickname')}
      message={t('signIn:nickname.text')}
      label={t('signIn:nickname.label')}
      autoCapitalize="none"
      initialValue={nickname}
      validate={nicknameProblem}
      onSubmit={(typed, onError) => saveNickname(typed).then(onClose, onError)}
    />
  );
}
