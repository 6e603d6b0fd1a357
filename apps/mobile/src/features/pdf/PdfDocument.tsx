import type { Book } from '@rafta/types';
import { useState, type ReactElement } from 'react';
import type { PdfError } from '@/device/PdfView';
import { PasswordForm } from './PasswordForm';
import { PdfReader } from './PdfReader';
import { PdfUnavailable } from './PdfUnavailable';

/** One file: open for reading, or with the reason why it will not open. */
export function PdfDocument({ book, uri }: { book: Book; uri: string }): ReactElement {
  const [{ fault, password }, setAttempt] = useState<{ fault?: PdfError; password?: string }>({});
  if (fault) {
    return (
      <PdfUnavailable book={book} reason={fault}>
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
      book={book}
      uri={uri}
      password={password}
      onError={(met) => setAttempt({ fault: met, password })}
    />
  );
}
