import { useState, type ReactElement } from 'react';
import type { PdfError } from '@/device/PdfView';
import { PasswordForm } from './PasswordForm';
import { PdfReader, type PdfReaderProps } from './PdfReader';
import { PdfUnavailable } from './PdfUnavailable';

/** One file: open for reading, or with the reason why it will not open. */
export function PdfDocument(reader: PdfReaderProps): ReactElement {
  const [{ fault, password }, setAttempt] = useState<{ fault?: PdfError; password?: string }>({});
  if (fault) {
    return (
      <PdfUnavailable book={reader.book} reason={fault}>
        {fault === 'locked' && (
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
      onError={(met) => setAttempt({ fault: met, password })}
    />
  );
}
