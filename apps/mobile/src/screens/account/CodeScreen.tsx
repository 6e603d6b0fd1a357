import { CODE_LENGTH, LIMITS } from '@rafta/types';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { haptics } from '@/device/haptics';
import { CodeInput } from '@/features/account/signIn/CodeInput';
import { signInWithCode, useMailedCode } from '@/features/account/signIn/mailedCode';
import { ResendButton } from '@/features/account/signIn/ResendButton';
import { SignInStep } from '@/features/account/signIn/SignInStep';
import { errorCode } from '@/i18n/errors';
import { useFormat } from '@/i18n/useFormat';
import type { ScreenProps } from '@/lib/navigation';

export function CodeScreen({ navigation }: ScreenProps): ReactElement {
  const { t } = useTranslation(['signIn', 'common']);
  const { errorMessage } = useFormat();
  const email = useMailedCode((mailed) => mailed.email);
  const [code, setCode] = useState('');
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: signInWithCode,
    onError: (failure) => {
      haptics.error();
      if (errorCode(failure) === 'code_wrong') setCode('');
    },
  });

  // A link can lead here when no code was asked for.
  useEffect(() => {
    void useMailedCode.loaded.then(() => {
      if (!useMailedCode.getState().email) navigation.popTo('Email');
    });
  }, [navigation]);

  function enter(typed: string): void {
    if (isPending) return;
    setCode(typed);
    if (typed.length === CODE_LENGTH) mutate(typed);
    else reset();
  }

  return (
    <SignInStep
      title={t('code.title')}
      text={t('code.text', { email, length: CODE_LENGTH, minutes: LIMITS.codeMinutes })}
      onBack={navigation.goBack}
      footer={
        <>
          <Button
            label={t('common:continue')}
            disabled={code.length < CODE_LENGTH}
            loading={isPending}
            onPress={() => enter(code)}
          />
          <ResendButton onSent={() => enter('')} />
        </>
      }
    >
      <CodeInput value={code} error={error ? errorMessage(error) : undefined} onChange={enter} />
    </SignInStep>
  );
}
