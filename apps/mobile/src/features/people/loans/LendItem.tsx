import { isMine } from '@rafta/logic/plans';
import { isShelvable } from '@rafta/logic/shelving';
import HandHelping from 'lucide-react-native/icons/hand-helping';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '@/components/layout/Divider';
import { SettingsItem } from '@/components/lists/SettingsItem';
import { useExplainLock } from '@/entities/plan/useExplainLock';
import { useFormat } from '@/i18n/useFormat';
import { useNavigation } from '@/lib/navigation';
import { useCount } from '@/state/records';
import type { BookPartProps } from '@/entities/book/bookPart';
import { ShareBookItem } from '../circles/ShareBookItem';
import { LendSheet } from './LendSheet';
import { useOpenLoan } from '@/entities/loan/useOpenLoan';

/** The rows of a book's screen that concern other people. */
export function LendItem({ book, locked }: BookPartProps): ReactElement {
  const { t } = useTranslation('loans');
  const { formatNumber } = useFormat();
  const { push } = useNavigation();
  const explainLock = useExplainLock();
  const isOut = useOpenLoan(book.id) !== undefined;
  const pastLoans = useCount('loan', book.id) - Number(isOut);
  const [lending, setLending] = useState(false);
  return (
    <>
      {!isOut && isShelvable(book) && (
        <>
          <SettingsItem
            icon={HandHelping}
            label={t('form.lend')}
            onPress={() => (locked ? explainLock(book.id) : setLending(true))}
          />
          <Divider />
        </>
      )}
      {pastLoans > 0 && (
        <>
          <SettingsItem
            icon={ScrollText}
            label={t('history')}
            value={formatNumber(pastLoans)}
            onPress={() => push('Loans', { bookId: book.id })}
          />
          <Divider />
        </>
      )}
      {isShelvable(book) && isMine(book) && <ShareBookItem book={book} />}
      <LendSheet book={book} visible={lending} onClose={() => setLending(false)} />
    </>
  );
}
