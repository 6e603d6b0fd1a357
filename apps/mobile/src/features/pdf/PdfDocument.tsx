import type { Book } from '@rafta/types';
import { useState, type ReactElement } from 'react';
import type { PdfFault } from '@/device/pdfShapes';
import { PasswordForm } from './PasswordForm';
import { PdfReader } from './PdfReader';
import { PdfUnavailable } from './PdfUnavailable';

/** One file: open for reading, or with the reason why it will not open. */
export function PdfDocument({ book, uri }: { book: Book; uri: string }): ReactElement {
  const [{ fault, password }, setAttempt] = useState<{ fault?: PdfFault; password?: string }>({});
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
      onFault={(met) => setAttempt({ fault: met, password })}
    />
  );
}
