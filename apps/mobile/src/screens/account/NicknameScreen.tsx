import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { useBusy } from '@/components/controls/useBusy';
import { Notice } from '@/components/feedback/Notice';
import { FormField } from '@/components/forms/FormField';
import { saveNickname, signUpResolver } from '@/features/account/nickname';
import { RulesConsent } from '@/features/account/signIn/RulesConsent';
import { SignInStep } from '@/features/account/signIn/SignInStep';
import { useFormat } from '@/i18n/useFormat';
import { useEntitlement } from '@/state/plan';
import { showError } from '@/state/showError';
import { signOut } from '@/state/signIn';

export function NicknameScreen(): ReactElement {
  const { t } = useTranslation(['signIn', 'plan']);
  const { errorMessage } = useFormat();
  const { plan } = useEntitlement();
  const { control, handleSubmit, setError } = useForm({
    resolver: signUpResolver,
    defaultValues: { nickname: '', accepted: false },
  });
  const [saving, finish] = useBusy(
    handleSubmit(({ nickname }) =>
      saveNickname(nickname).catch((error: unknown) =>
        setError('nickname', { message: errorMessage(error) }, { shouldFocus: true }),
      ),
    ),
  );

  return (
    <SignInStep
      title={t('nickname.title')}
      text={t('nickname.text')}
      onBack={() => void signOut().catch(showError)}
      footer={<Button label={t('nickname.finish')} loading={saving} onPress={finish} />}
    >
      <FormField
        control={control}
        name="nickname"
        label={t('nickname.label')}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <Controller
        control={control}
        name="accepted"
        render={({ field, fieldState: { error } }) => (
          <RulesConsent accepted={field.value} error={error?.message} onChange={field.onChange} />
        )}
      />
      {plan === 'trial' && (
        <Notice
          tone="accent"
          icon={Gift}
          title={t('plan:trialTerms.title')}
          message={t('plan:trialTerms.text')}
        />
      )}
    </SignInStep>
  );
}
