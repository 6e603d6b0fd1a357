import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { PromptSheet } from '../../components/PromptSheet';
import { errorMessage } from '../../i18n/errors';
import { nicknameProblem, saveNickname } from './nickname';

interface Props {
  visible: boolean;
  nickname: string;
  onClose: () => void;
}

export function NicknameSheet({ visible, nickname, onClose }: Props): ReactElement {
  const { t } = useTranslation(['account', 'signIn']);
  const [failure, setFailure] = useState<unknown>(null);

  function close(): void {
    setFailure(null);
    onClose();
  }

  return (
    <PromptSheet
      visible={visible}
      onClose={close}
      title={t('changeNickname')}
      message={t('signIn:nickname.text')}
      label={t('signIn:nickname.label')}
      autoCapitalize="none"
      initialValue={nickname}
      validate={nicknameProblem}
      onSubmit={(typed) => saveNickname(typed).then(close, setFailure)}
    >
      {failure ? <Notice tone="danger" message={errorMessage(failure)} /> : null}
    </PromptSheet>
  );
}
