import { zodResolver } from '@hookform/resolvers/zod';
import { requestCode } from '@rafta/types/endpoints/account';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { FormField } from '@/components/forms/FormField';
import { useBusy } from '@/components/controls/useBusy';
import { mailCode, useMailedCode } from '@/features/account/signIn/mailedCode';
import { SignInStep } from '@/features/account/signIn/SignInStep';
import { useFormat } from '@/i18n/useFormat';
import type { ScreenProps } from '@/lib/navigation';
import { useSession } from '@/state/session';

export function EmailScreen({ navigation }: ScreenProps): ReactElement {
  const { t } = useTranslation('signIn');
  const { errorMessage } = useFormat();
  const mailedTo = useMailedCode((mailed) => mailed.email);
  const lastUsed = useSession((session) => session.expired?.email);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(requestCode.body, { error: () => t('email.invalid') }),
    values: { email: mailedTo || (lastUsed ?? '') },
  });
  const [sending, send] = useBusy(
    handleSubmit(({ email }) =>
      mailCode(email).then(
        () => navigation.navigate('Code'),
        (error: unknown) => setError('email', { message: errorMessage(error) }),
      ),
    ),
  );

  return (
    <SignInStep
      title={t('email.title')}
      text={t('email.text')}
      onBack={navigation.goBack}
      footer={<Button label={t('email.send')} loading={sending} onPress={send} />}
    >
      <FormField
        control={control}
        name="email"
        label={t('email.label')}
        autoFocus
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        submitBehavior="submit"
        onSubmitEditing={send}
      />
    </SignInStep>
  );
}
