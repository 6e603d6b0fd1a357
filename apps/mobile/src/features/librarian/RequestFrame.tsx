import type { LibrarianKind } from '@rafta/types/endpoints/librarian';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Notice } from '@/components/feedback/Notice';
import { useAnnouncement } from '@/components/feedback/useAnnouncement';
import { Screen } from '@/components/layout/Screen';
import { useFormat } from '@/i18n/useFormat';
import { useTheme } from '@/theme';
import { ConsentSheet } from './ConsentSheet';
import type { Payload, PayloadOf } from './payload';
import { KINDS } from './kinds';
import { QuotaSpent } from './QuotaCard';
import { LibrarianTopBar } from './LibrarianTopBar';
import type { LibrarianCall } from './useLibrarianCall';
import { useLibrarian } from './useLibrarian';
import { AvailabilityGate } from './AvailabilityGate';

interface Props<Kind extends Payload['kind']> {
  librarianCall: LibrarianCall<Kind>;
  /** Null until the form is complete. */
  payload: PayloadOf<Kind> | null;
  /** Unticks in the form what was unticked on the consent sheet, so that no retry sends it. */
  onUntick?: (ids: string[]) => void;
  /** Why it cannot be sent as it is. */
  problem?: string;
  /** Takes the place of the form and its button, where there is nothing to send yet. */
  instead?: ReactNode;
  children: ReactNode;
}

/** Takes a form through consent and waiting. A failure or a cancel keeps what was entered. */
export function RequestFrame<Kind extends Payload['kind']>(props: Props<Kind>): ReactElement {
  const { errorMessage } = useFormat();
  const { librarianCall, payload, onUntick, problem, instead, children } = props;
  const { kind, waiting, failure } = librarianCall;
  const { t } = useTranslation(['librarian', 'common']);
  const librarian = useLibrarian();
  const [reviewed, setReviewed] = useState<PayloadOf<Kind> | null>(null);

  function footer(): ReactNode {
    if (waiting) {
      return <Button variant="muted" label={t('common:cancel')} onPress={librarianCall.cancel} />;
    }
    if (!librarian.isSuccess || !librarian.data.recipient || instead) return null;
    if (librarian.data.remaining === 0) return <QuotaSpent quota={librarian.data} />;
    const message = problem ?? (failure ? errorMessage(failure) : undefined);
    return (
      <>
        {message ? <Notice tone="danger" message={message} /> : null}
        <Button
          label={t('review')}
          disabled={!payload || Boolean(problem)}
          onPress={() => setReviewed(payload)}
        />
      </>
    );
  }

  return (
    <Screen header={<LibrarianTopBar kind={kind} />} footer={footer()}>
      {waiting ? (
        <Waiting kind={kind} />
      ) : (
        <AvailabilityGate librarian={librarian}>{() => instead || children}</AvailabilityGate>
      )}
      <ConsentSheet
        payload={reviewed}
        recipient={librarian.data?.recipient ?? ''}
        onClose={(unticked) => {
          setReviewed(null);
          onUntick?.(unticked);
        }}
        onAgree={(consented) => void librarianCall.send(consented)}
      />
    </Screen>
  );
}

function Waiting({ kind }: { kind: LibrarianKind }): ReactElement {
  const { t } = useTranslation('librarian');
  const { accent } = useTheme();
  const doing = t(`${kind}.waiting`);
  useAnnouncement(doing);
  return (
    <EmptyState icon={KINDS[kind].icon} title={doing} message={t('patience')}>
      <ActivityIndicator aria-label={doing} color={accent.text} />
    </EmptyState>
  );
}
