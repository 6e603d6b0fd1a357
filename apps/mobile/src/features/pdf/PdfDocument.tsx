import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { Field } from '@/components/forms/Field';
import type { PdfError } from '@/device/PdfView';
import { LoadFailed } from '@/entities/LoadFailed';
import { showError } from '@/state/showError';
import { restorePreviousPdf } from './pdfFiles';
import { PdfReader, type PdfReaderProps } from './PdfReader';
import { PdfUnavailable } from './PdfUnavailable';

/** One file: open for reading, or with the reason why it will not open. */
export function PdfDocument(reader: PdfReaderProps): ReactElement {
  const [{ error, password }, setAttempt] = useState<{ error?: PdfError; password?: string }>({});
  if (error === 'noViewer') return <LoadFailed />;
  if (error) {
    return (
      <PdfUnavailable book={reader.book} reason={error}>
        {error === 'locked' && (
          <PasswordForm
            refused={password !== undefined}
            onSubmit={(typed) => setAttempt({ password: typed })}
          />
        )}
      </PdfUnavailable>
    );
  }
  return (
    <PdfReader
      {...reader}
      password={password}
      onError={(reason) => {
        setAttempt({ error: reason, password });
        if (reason === 'damaged') restorePreviousPdf(reader.book.id).catch(showError);
      }}
    />
  );
}

interface Props {
  /** The last password was wrong. */
  refused: boolean;
  onSubmit: (password: string) => void;
}

function PasswordForm({ refused, onSubmit }: Props): ReactElement {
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
