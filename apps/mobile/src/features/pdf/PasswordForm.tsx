import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { Field } from '@/components/forms/Field';

interface Props {
  /** The last password was wrong. */
  refused: boolean;
  onSubmit: (password: string) => void;
}

export function PasswordForm({ refused, onSubmit }: Props): ReactElement {
  const { t } = useTranslation('pdf');
  const [password, setPassword] = useState('');
  return (
    <>
      <Field
        autoFocus
        secureTextEntry
        autoCapitalize="none"
        autoComplete="off"
        label={t('locked.password')}
        value={password}
        error={refused && password === '' ? t('locked.wrong') : undefined}
        onChangeText={setPassword}
        onSubmitEditing={() => onSubmit(password)}
      />
      <Button label={t('locked.unlock')} disabled={!password} onPress={() => onSubmit(password)} />
    </>
  );
}
