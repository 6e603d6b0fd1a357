import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { Screen } from '@/components/layout/Screen';
import { errorMessage } from '@/i18n/errors';
import { ConsentSheet } from './ConsentSheet';
import type { Draft, DraftOf } from './draft';
import { QuotaSpent } from './QuotaSpent';
import { TaskBar } from './TaskBar';
import type { Consultation } from './useConsultation';
import { useLibrarian } from './useLibrarian';
import { Waiting } from './Waiting';
import { WhenAvailable } from './WhenAvailable';

interface Props<Kind extends Draft['kind']> {
  consultation: Consultation<Kind>;
  /** What the form amounts to, once it is complete. */
  draft: DraftOf<Kind> | null;
  /** Why it cannot be sent as it is. */
  problem?: string;
  /** Takes the place of the form and its button, where there is nothing to send yet. */
  instead?: ReactNode;
  children: ReactNode;
}

/** Takes a form through consent and waiting. After a failure or a cancel it is as it was left. */
export function RequestFrame<Kind extends Draft['kind']>(props: Props<Kind>): ReactElement {
  const { consultation, draft, problem, instead, children } = props;
  const { kind, waiting, failure } = consultation;
  const { t } = useTranslation(['librarian', 'common']);
  const librarian = useLibrarian();
  const [reviewed, setReviewed] = useState<DraftOf<Kind> | null>(null);

  function footer(): ReactNode {
    if (waiting) {
      return <Button variant="muted" label={t('common:cancel')} onPress={consultation.cancel} />;
    }
    if (!librarian.isSuccess || !librarian.data.recipient || instead) return null;
    if (librarian.data.remaining === 0) return <QuotaSpent quota={librarian.data} />;
    const trouble = problem ?? (failure ? errorMessage(failure) : undefined);
    return (
      <>
        {trouble ? <Notice tone="danger" message={trouble} /> : null}
        <Button
          label={t('review')}
          disabled={!draft || Boolean(problem)}
          onPress={() => setReviewed(draft)}
        />
      </>
    );
  }

  return (
    <Screen header={<TaskBar kind={kind} />} footer={footer()}>
      {waiting ? (
        <Waiting kind={kind} />
      ) : (
        <WhenAvailable librarian={librarian}>{() => instead || children}</WhenAvailable>
      )}
      <ConsentSheet
        draft={reviewed}
        recipient={librarian.data?.recipient ?? ''}
        onClose={() => setReviewed(null)}
        onAgree={(consented) => void consultation.send(consented)}
      />
    </Screen>
  );
}
